import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AdjustableView } from '../../../../components/common/AdjustableView';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useTextScale } from '../../../../components/common/useTextScale';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import { useMeasuredHeight } from '../../../../components/frame/useMeasuredHeight';
import type { Port } from '../../../../domain/tides/port';
import { getPredictableRange } from '../../../../domain/tides/tideDay';
import { predictTideHeight } from '../../../../domain/tides/tideWorking';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/time';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../../../../styles/typography';
import { useTideFormats } from '../../shared/tides/useTideFormats';
import { useSelectedDay, useSelectedTime } from '../TideSelection';
import { CursorBadge } from './CursorBadge';
import { ShownTimeContext } from './DayLabels';
import { createSceneScale, findDaysInView, getDaysAround } from './sceneScale';
import { ScrollingDays } from './ScrollingDays';
import { TideHeadline } from './TideHeadline';
import { useTimeScroll } from './useTimeScroll';

/** The curve under its sky. The days slide beneath a fixed cursor. */
export function TideScene({ area, port }: { area: PictureArea; port: Port }) {
  const { day, sceneDays: days, selectTime } = useSelectedDay();
  const { timeMs, nowMs } = useSelectedTime();
  const { t } = useTranslation('tides');
  const { formatHeight, formatTime, describeExtreme } = useTideFormats(port);
  const backgroundColor = useTheme().colors.page;
  const [headlineHeight, measureHeadline] = useMeasuredHeight();
  const labelScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const scale = useMemo(
    () => createSceneScale({ area, days, headlineHeight: headlineHeight ?? 0, labelScale }),
    [area, days, headlineHeight, labelScale],
  );
  const limits = useMemo(() => getPredictableRange(port), [port]);
  const { cursorMs, shownMs, hasScrolled, gesture, touchProps } = useTimeScroll({
    timeMs,
    day,
    limits,
    scale,
    onSelectTime: selectTime,
  });
  // A scroll runs ahead of rendering, so it needs the days beyond the screen's edges.
  const drawnIndexes = hasScrolled
    ? getDaysAround(days.indexOf(day))
    : findDaysInView(days, shownMs, scale);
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
        onValueChange={selectTime}
      >
        <GestureDetector gesture={gesture}>
          {/* On Android, Gesture Handler ignores touches on a view that has no background. */}
          <LeftToRight
            collapsable={false}
            style={[styles.canvas, { width, height, backgroundColor }]}
            {...touchProps}
          >
            {headlineHeight !== undefined && (
              <ShownTimeContext value={shownMs}>
                <ScrollingDays {...{ port, days, cursorMs, scale }} {...drawnIndexes} />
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
              </ShownTimeContext>
            )}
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
