import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

interface FormulaProps {
  /** The `columnFraction` of the current search match, which is scrolled to the centre. */
  matchFraction?: number;
  children: ReactNode;
}

/** A calculation, left to right in both languages. It scrolls, as wrapping would break its columns. */
export function Formula({ matchFraction, children }: FormulaProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const widths = useRef({ viewport: 0, content: 0 });

  function revealMatch(measuredWidths: Partial<typeof widths.current> = {}) {
    const { viewport, content } = Object.assign(widths.current, measuredWidths);
    if (matchFraction === undefined) return;
    const matchX = SPACING.lg + matchFraction * (content - 2 * SPACING.lg);
    scrollRef.current?.scrollTo({ x: Math.max(0, matchX - viewport / 2), animated: false });
  }
  useEffect(revealMatch, [matchFraction]);

  return (
    <LanguageScope language="en" style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        onLayout={({ nativeEvent }) => revealMatch({ viewport: nativeEvent.layout.width })}
        onContentSizeChange={content => revealMatch({ content })}
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.content}
      >
        <AppText variant="label" style={styles.text}>
          {children}
        </AppText>
      </ScrollView>
    </LanguageScope>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.card },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  text: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
