import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LanguageScope } from '../../../../components/common/LanguageScope';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

/** A calculation, left to right in both languages. It scrolls, as wrapping would break its columns. */
export function Formula({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <LanguageScope language="en" style={styles.frame}>
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.content}>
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
