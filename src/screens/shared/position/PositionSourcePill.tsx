import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOwnPositionSelector } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { TONE_COLORS } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { summarizeSource, useSourceLabel, type SourceSummary } from './useSourceLabel';

/** Names the source of a position, and opens the screen on which it is changed. */
export const SourcePill = memo(function SourcePill(summary: SourceSummary) {
  const { text, tone } = useSourceLabel(summary);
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

/** Subscribes to own position itself, and renders only when the source changes. */
export function OwnSourcePill(overrides: Partial<Pick<ResolvedPosition, 'source'>>) {
  return (
    <SourcePill {...useOwnPositionSelector(own => summarizeSource({ ...own, ...overrides }))} />
  );
}

const useStyles = createThemedStyles(colors => ({
  // The padding keeps a label of two lines clear of its neighbours.
  target: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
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
