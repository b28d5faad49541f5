import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path, Rect } from 'react-native-svg';
import { createRange, getItemAt, groupItems } from '../../domain/arrays';
import type { SoundEvent, SoundTimeline } from '../../domain/sounds/soundPattern';
import { SECOND_MS } from '../../domain/time';
import { useTranslation } from '../../i18n/useTranslation';
import { INSTRUMENT_COLORS } from '../../styles/soundColors';
import { useTheme } from '../../styles/theme';
import { LeftToRight } from '../common/LeftToRight';
import { useElapsedMs } from '../common/useElapsedMs';
import { useMeasuredWidth } from '../common/useMeasuredWidth';
import { Diagram, type DiagramLabel } from '../diagrams/Diagram';

const WIDTH = 320;
const HEIGHT = 116;
const MARK_TOP = 28;
const MARK_HEIGHT = 34;
const AXIS_Y = 74;
/** A shorter axis would draw one short blast as wide as a prolonged one. */
const MIN_AXIS_SECONDS = 8;
const MAX_TICK_LABEL_COUNT = 12;

interface SoundMarkProps {
  event: SoundEvent;
  unitsPerMs: number;
  color: string;
}

/** Draws a sustained sound as a bar, and each strike as a wedge that decays to the right. */
function SoundMark({ event, unitsPerMs, color }: SoundMarkProps) {
  const { startMs, endMs, strikeTimesMs } = event;
  const width = (endMs - startMs) * unitsPerMs;
  if (strikeTimesMs.length === 0) {
    return (
      <Rect
        x={startMs * unitsPerMs}
        y={MARK_TOP}
        width={width}
        height={MARK_HEIGHT}
        rx={6}
        fill={color}
      />
    );
  }
  const wedge = `l${width / strikeTimesMs.length} ${-MARK_HEIGHT / 2}Z`;
  const wedges = strikeTimesMs.map(
    timeMs => `M${timeMs * unitsPerMs} ${MARK_TOP}v${MARK_HEIGHT}${wedge}`,
  );
  return <Path d={wedges.join('')} fill={color} />;
}

/** Lays out whole seconds from the first sound, with half a second spare for the last label. */
function layOutAxis({ events, durationMs }: SoundTimeline) {
  const originMs = getItemAt(events, 0).startMs;
  const secondCount = Math.max(MIN_AXIS_SECONDS, Math.round((durationMs - originMs) / SECOND_MS));
  const unitsPerMs = WIDTH / (originMs + (secondCount + 0.5) * SECOND_MS);
  const labelStep = Math.ceil(secondCount / MAX_TICK_LABEL_COUNT);
  const ticks = createRange(secondCount + 1).map(second => ({
    x: (originMs + second * SECOND_MS) * unitsPerMs,
    text: second % labelStep === 0 ? String(second) : '',
  }));
  return { unitsPerMs, ticks };
}

interface SignalTimelineProps {
  timeline: SoundTimeline;
  description: string;
  isPlaying: boolean;
}

export function SignalTimeline({ timeline, description, isPlaying }: SignalTimelineProps) {
  const { t } = useTranslation('sounds');
  const { name: themeName, colors } = useTheme();
  const palette = INSTRUMENT_COLORS[themeName];
  const { width, onLayout } = useMeasuredWidth();
  const { unitsPerMs, ticks } = layOutAxis(timeline);
  const elapsedMs = useElapsedMs(isPlaying, timeline.durationMs);
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (elapsedMs.get() * unitsPerMs * width) / WIDTH }],
  }));

  const axisText = { color: colors.onSlateMuted, weight: 'regular' } as const;
  const labels: DiagramLabel[] = [
    ...[...groupItems(timeline.events, event => event.instrument)].map(([instrument, events]) => ({
      x:
        ((getItemAt(events, 0).startMs + getItemAt(events, events.length - 1).endMs) / 2) *
        unitsPerMs,
      y: MARK_TOP - 16,
      text: t(`instrument.${instrument}`),
      color: palette[instrument],
    })),
    ...ticks
      .filter(tick => tick.text !== '')
      .map(tick => ({ ...tick, ...axisText, y: AXIS_Y + 16 })),
    { ...axisText, x: WIDTH / 2, y: HEIGHT - 10, text: t('secondsAxis') },
  ];

  return (
    <LeftToRight onLayout={onLayout}>
      <Diagram width={WIDTH} height={HEIGHT} description={description} labels={labels}>
        <Path
          d={`M0 ${AXIS_Y}H${WIDTH}${ticks.map(tick => `M${tick.x} ${AXIS_Y}v5`).join('')}`}
          stroke={colors.onSlateMuted}
          opacity={0.6}
        />
        {timeline.events.map(event => (
          <SoundMark
            key={event.startMs}
            event={event}
            unitsPerMs={unitsPerMs}
            color={palette[event.instrument]}
          />
        ))}
      </Diagram>
      {isPlaying && (
        <Animated.View
          testID="playhead"
          style={[styles.playhead, { backgroundColor: colors.accent }, playheadStyle]}
        />
      )}
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    left: -1.5,
    top: '18%',
    width: 3,
    height: '50%',
    borderRadius: 2,
  },
});
