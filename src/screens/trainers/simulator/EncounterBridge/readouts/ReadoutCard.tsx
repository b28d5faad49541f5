import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { TONE_COLORS, type Tone } from '../../../../../styles/colors';
import { layout } from '../../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../../styles/metrics';
import { useTheme } from '../../../../../styles/theme';
import type { BridgeState } from '../bridgeStore';
import { LiveText } from './LiveText';

const FONT_SIZES = { small: 15, medium: 22, large: 30 };
/** An upright window of this width gives the cards twice the room. */
const MIN_ENLARGED_WIDTH = 600;
const ENLARGEMENT = 1.5;

interface ReadoutCardProps {
  tone?: Tone;
  isDashed?: boolean;
  children: ReactNode;
}

export function ReadoutCard({ tone, isDashed, children }: ReadoutCardProps) {
  const { colors } = useTheme();
  const borderColor = colors[tone ? TONE_COLORS[tone].foreground : 'border'];
  const backgroundColor = colors[tone ? TONE_COLORS[tone].background : 'card'];
  return (
    <View accessible style={styles.card}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.ground,
          isDashed && styles.dashed,
          { borderColor, backgroundColor },
        ]}
      />
      {children}
    </View>
  );
}

interface ReadingProps {
  label: string;
  size: keyof typeof FONT_SIZES;
  tone?: Tone;
  selectText(state: BridgeState): string;
}

/** A label and its figure. The figure has a fixed size, since the console cannot scroll. */
export function Reading({ label, size, tone, selectText }: ReadingProps) {
  const { width, height } = useWindowDimensions();
  const isEnlarged = width >= MIN_ENLARGED_WIDTH && height > width;
  const fontSize = FONT_SIZES[size] * (isEnlarged ? ENLARGEMENT : 1);
  return (
    <View style={styles.reading}>
      <AppText
        variant={isEnlarged ? 'body' : 'micro'}
        color="onHeaderMuted"
        isCompact
        style={layout.shrink}
      >
        {label}
      </AppText>
      <LiveText
        allowFontScaling={false}
        weight="semibold"
        color={tone && TONE_COLORS[tone].foreground}
        selectText={selectText}
        style={[styles.figure, { fontSize, lineHeight: fontSize * 1.2 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
  },
  ground: { borderWidth: 1, borderRadius: RADIUS.md, opacity: 0.6 },
  dashed: { borderStyle: 'dashed' },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  figure: { flexShrink: 0 },
});
