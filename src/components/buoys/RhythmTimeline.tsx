import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { buildRhythmTimeline } from '../../domain/buoys/buildRhythmTimeline';
import type { LightRhythm } from '../../domain/buoys/buoy';
import { SECOND_MS } from '../../domain/time';
import { useTranslation } from '../../i18n/useTranslation';
import { FLASH_COLORS, NIGHT_BACKDROP_COLORS } from '../../styles/markColors';
import { SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { LeftToRight } from '../common/LeftToRight';
import { useMeasuredWidth } from '../common/useMeasuredWidth';

interface PlayheadProps {
  elapsedMs: SharedValue<number>;
  durationMs: number;
  trackWidth: number;
}

function Playhead({ elapsedMs, durationMs, trackWidth }: PlayheadProps) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((elapsedMs.get() % durationMs) / durationMs) * trackWidth }],
  }));
  return <Animated.View style={[styles.playhead, positionStyle]} />;
}

interface RhythmTimelineProps {
  rhythm: LightRhythm;
  /** Moves a playhead along the timeline. */
  elapsedMs?: SharedValue<number>;
}

/** Light and darkness along a time axis, as in a list of lights. */
export function RhythmTimeline({ rhythm, elapsedMs }: RhythmTimelineProps) {
  const styles = useStyles();
  const { t } = useTranslation('buoys');
  const { width, onLayout } = useMeasuredWidth();
  const { durationMs, flashes } = buildRhythmTimeline(rhythm);
  const toPercent = (timeMs: number) => `${(100 * timeMs) / durationMs}%` as const;
  return (
    <LeftToRight aria-hidden testID="rhythm-timeline" style={styles.timeline}>
      <View onLayout={onLayout} style={styles.track}>
        {flashes.map(flash => (
          <View
            key={flash.startMs}
            style={[
              styles.flash,
              {
                left: toPercent(flash.startMs),
                width: toPercent(flash.durationMs),
                backgroundColor: FLASH_COLORS[flash.color],
              },
            ]}
          />
        ))}
        {elapsedMs && <Playhead elapsedMs={elapsedMs} durationMs={durationMs} trackWidth={width} />}
      </View>
      <View style={styles.axis}>
        {[0, durationMs].map(timeMs => (
          <AppText key={timeMs} variant="micro" color="onSlateMuted" isCompact>
            {t('seconds', { seconds: timeMs / SECOND_MS })}
          </AppText>
        ))}
      </View>
    </LeftToRight>
  );
}

const useStyles = createThemedStyles(colors => ({
  timeline: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  track: { height: 14, backgroundColor: NIGHT_BACKDROP_COLORS.horizon },
  flash: { position: 'absolute', top: 0, bottom: 0 },
  playhead: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    left: -1,
    width: 2,
    backgroundColor: colors.accent,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
