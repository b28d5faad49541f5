import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { AdjustableView } from '../../../../components/common/AdjustableView';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useTextScale } from '../../../../components/common/useTextScale';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { useMeasuredHeight } from '../../../../components/frame/useMeasuredHeight';
import { getItemAt } from '../../../../domain/arrays';
import { computeSkyOutline } from '../../../../domain/celestial/skyOutline';
import type { Port } from '../../../../domain/tides/port';
import { getPredictableRange, type TideDay } from '../../../../domain/tides/tideDay';
import { predictTideHeight } from '../../../../domain/tides/tideWorking';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/time';
import { SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../../../../styles/typography';
import { useTideFormats } from '../../shared/tides/useTideFormats';
import { CursorBadge } from './CursorBadge';
import { CursorMarks } from './CursorMarks';
import { DayLabels } from './DayLabels';
import { DayPicture } from './DayPicture';
import { HeightAxis } from './HeightAxis';
import { layOutExtremeLabels } from './layOutExtremeLabels';
import { createSceneScale, SCENE_DAY_COUNTS, type SceneScale } from './sceneScale';
import { TideHeadline } from './TideHeadline';
import { useTimeScroll } from './useTimeScroll';

const INITIAL_HEADLINE_HEIGHT = 96;

interface DayLayerProps {
  day: TideDay;
  cursorMs: SharedValue<number>;
  scale: SceneScale;
  children: ReactNode;
}

/** Slides one day's children under the cursor, on the UI thread. */
function DayLayer({ day: { startMs, endMs }, cursorMs, scale, children }: DayLayerProps) {
  const { cursorX, unitsPerMs, height } = scale;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cursorX + (startMs - cursorMs.get()) * unitsPerMs }],
  }));
  const width = (endMs - startMs) * unitsPerMs;
  return (
    <Animated.View style={[styles.layer, { width, height }, scrollStyle]}>{children}</Animated.View>
  );
}

type ScrollingDaysProps = Pick<TideSceneProps, 'port' | 'days' | 'dayIndex'> &
  Pick<DayLayerProps, 'cursorMs' | 'scale'>;

/** Memoized, so that a scroll renders it only at midnight. The labels pass over the cursor's line. */
const ScrollingDays = memo(function ScrollingDays({
  port,
  days,
  dayIndex,
  ...layerProps
}: ScrollingDaysProps) {
  const { scale } = layerProps;
  const skies = useMemo(() => days.map(day => computeSkyOutline(port, day)), [port, days]);
  const extremeLabels = useMemo(() => layOutExtremeLabels(days, scale), [days, scale]);
  const firstIndex = dayIndex - SCENE_DAY_COUNTS.before;
  const shownDays = days.slice(firstIndex, dayIndex + SCENE_DAY_COUNTS.after + 1);
  return (
    <>
      {shownDays.map((day, index) => (
        <DayLayer key={day.date} day={day} {...layerProps}>
          <DayPicture
            day={day}
            sky={getItemAt(skies, firstIndex + index)}
            isSouthUp={port.lat < 0}
            scale={scale}
          />
        </DayLayer>
      ))}
      <HeightAxis scale={scale} />
      <CursorMarks days={days} skies={skies} {...layerProps} />
      {shownDays.map(day => (
        <DayLayer key={day.date} day={day} {...layerProps}>
          <DayLabels port={port} day={day} extremeLabels={extremeLabels} {...layerProps} />
        </DayLayer>
      ))}
    </>
  );
});

interface TideSceneProps {
  area: PictureArea;
  port: Port;
  /** Consecutive days, with at least `SCENE_DAY_COUNTS` around `dayIndex`. */
  days: readonly TideDay[];
  /** The index of the day that contains `timeMs`. */
  dayIndex: number;
  timeMs: number;
  nowMs: number;
  onSelectTime(timeMs: number): void;
}

/** The curve under its sky. The days slide beneath a fixed cursor. */
export function TideScene({
  area,
  port,
  days,
  dayIndex,
  timeMs,
  nowMs,
  onSelectTime,
}: TideSceneProps) {
  const { t } = useTranslation('tides');
  const { formatHeight, formatTime, describeExtreme } = useTideFormats(port);
  const backgroundColor = useTheme().colors.page;
  const [headlineHeight = INITIAL_HEADLINE_HEIGHT, measureHeadline] = useMeasuredHeight();
  const labelScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const scale = useMemo(
    () => createSceneScale({ area, days, headlineHeight, labelScale }),
    [area, days, headlineHeight, labelScale],
  );
  const limits = useMemo(() => getPredictableRange(port), [port]);
  const day = getItemAt(days, dayIndex);
  const { cursorMs, shownMs, gesture, touchProps } = useTimeScroll({
    timeMs,
    day,
    limits,
    scale,
    onSelectTime,
  });
  const point = { timeMs: shownMs, heightM: predictTideHeight(port, shownMs) };
  const nextExtreme = days
    .flatMap(({ extremes }) => extremes)
    .find(extreme => extreme.timeMs >= shownMs);
  const timeText = formatTime(shownMs);
  const heightText = formatHeight(point.heightM);
  const { width, height, insets } = area;

  return (
    <>
      <View
        onLayout={measureHeadline}
        style={[styles.headline, { top: insets.top, left: insets.left, right: insets.right }]}
      >
        {nextExtreme && (
          <TideHeadline
            port={port}
            point={point}
            nextExtreme={nextExtreme}
            isPresent={shownMs === nowMs}
          />
        )}
      </View>
      <AdjustableView
        label={[t('curve'), ...day.extremes.map(describeExtreme)].join('. ')}
        value={shownMs}
        valueText={`${timeText}, ${heightText}`}
        min={Math.max(day.startMs - HOUR_MS, limits.startMs)}
        max={Math.min(day.endMs, limits.endMs - MINUTE_MS)}
        step={HOUR_MS}
        onValueChange={onSelectTime}
      >
        <GestureDetector gesture={gesture}>
          {/* On Android, Gesture Handler ignores touches on a view that has no background. */}
          <LeftToRight
            collapsable={false}
            style={[styles.canvas, { width, height, backgroundColor }]}
            {...touchProps}
          >
            <ScrollingDays {...{ port, days, dayIndex, cursorMs, scale }} />
            <CursorBadge
              text={heightText}
              variant="heading"
              centerX={scale.cursorX}
              top={scale.top}
            />
            <CursorBadge
              text={timeText}
              variant="label"
              centerX={scale.cursorX}
              top={scale.axisY + SPACING.xs}
            />
          </LeftToRight>
        </GestureDetector>
      </AdjustableView>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  headline: {
    position: 'absolute',
    zIndex: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'none',
  },
});
