import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOwnPosition } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { TONE_COLORS, type Tone } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { useSourceLabel } from './useSourceLabel';

const SourceButton = memo(function SourceButton({ text, tone }: { text: string; tone: Tone }) {
  const styles = useStyles();
  const { t } = useTranslation('ownPosition');
  const navigation = useAppNavigation();
  const backgroundColor = useTheme().colors[TONE_COLORS[tone].foreground];
  return (
    <Touchable
      aria-label={t('sourceButton', { source: text })}
      onPress={() => navigation.navigate('OwnPosition')}
      style={styles.target}
    >
      <View style={[layout.tightRow, styles.pill]}>
        <View style={[styles.dot, { backgroundColor }]} />
        <AppText variant="caption" weight="semibold" isCompact style={layout.shrink}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
});

/** Names the source of a position, and opens the screen on which it is changed. */
export function PositionSourcePill(resolvedPosition: ResolvedPosition) {
  const { text, tone } = useSourceLabel(resolvedPosition);
  return <SourceButton text={text} tone={tone} />;
}

/** A `PositionSourcePill` for own position, whose fixes render no parent. */
export function OwnSourcePill(overrides: Partial<Pick<ResolvedPosition, 'source'>>) {
  return <PositionSourcePill {...useOwnPosition()} {...overrides} />;
}

const useStyles = createThemedStyles(colors => ({
  target: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    borderColor: colors.track,
    backgroundColor: colors.control,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
}));
