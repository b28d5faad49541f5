import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { AdjustableView } from '../../../../components/common/AdjustableView';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useTextScale } from '../../../../components/common/useTextScale';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import type { Port } from '../../../../domain/tides/port';
import { getPredictableRange, type TideDay } from '../../../../domain/tides/tideDay';
import { predictTideHeight } from '../../../../domain/tides/tideWorking';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/time';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SPACING } from '../../../../styles/metrics';
import { MAX_COMPACT_TEXT_SCALE } from '../../../../styles/typography';
import { useTideFormats } from '../../shared/tides/useTideFormats';
import { useSelectedDay, useSelectedTime } from '../TideSelection';
import { CursorBadge } from './CursorBadge';
import { createSceneScale, findTilesInView } from './sceneScale';
import { ScrollingDays } from './ScrollingDays';
import { TideHeadline, useHeadlineHeight } from './TideHeadline';
import { TimeScrollView } from './TimeScrollView';

/** A scroll runs ahead of rendering, so tiles are drawn for a cursor this far outside its day. */
const SCROLL_MARGIN_MS = 12 * HOUR_MS;

function useCurveDescription(port: Port, day: TideDay): string {
  const { t } = useTranslation('tides');
  const { describeExtreme } = useTideFormats(port);
  return [t('curve'), ...day.extremes.map(describeExtreme)].join('. ');
}

/** The curve under its sky. The days slide beneath a fixed cursor. */
export function TideScene({ area, port }: { area: PictureArea; port: Port }) {
  const { day, sceneDays: days, selectTime } = useSelectedDay();
  const { timeMs, nowMs } = useSelectedTime();
  const description = useCurveDescription(port, day);
  const { formatHeight, formatTime } = useTideFormats(port);
  const labelScale = Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const headlineHeight = useHeadlineHeight(port, labelScale) + SPACING.sm;
  const scale = useMemo(
    () => createSceneScale({ area, days, headlineHeight, labelScale }),
    [area, days, headlineHeight, labelScale],
  );
  const limits = useMemo(() => getPredictableRange(port), [port]);
  const cursorMs = useSharedValue(timeMs);
  const [anchorMs] = useState(timeMs);
  // Undefined until the first scroll, and null between scrolls.
  const [scrolledMs, setScrolledMs] = useState<number | null>();
  const hasScrolled = scrolledMs !== undefined;
  const shownMs = scrolledMs ?? timeMs;
  const restingMs = typeof scrolledMs === 'number' ? null : timeMs;
  const cursorRange = hasScrolled
    ? { startMs: day.startMs - SCROLL_MARGIN_MS, endMs: day.endMs + SCROLL_MARGIN_MS }
    : { startMs: timeMs, endMs: timeMs };
  const { firstIndex, lastIndex } = findTilesInView(cursorRange, anchorMs, scale);
  const point = { timeMs: shownMs, heightM: predictTideHeight(port, shownMs) };
  const nextExtreme = days
    .flatMap(({ extremes }) => extremes)
    .find(extreme => extreme.timeMs >= shownMs);
  const timeText = formatTime(shownMs);
  const heightText = formatHeight(point.heightM);
  const { insets } = area;

  return (
    <>
      <View style={[styles.headline, { top: insets.top, left: insets.left, right: insets.right }]}>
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
        label={description}
        value={shownMs}
        valueText={`${timeText}, ${heightText}`}
        min={Math.max(day.startMs - HOUR_MS, limits.startMs)}
        max={Math.min(day.endMs, limits.endMs - MINUTE_MS)}
        step={HOUR_MS}
        onValueChange={selectTime}
      >
        <TimeScrollView
          {...{ timeMs, cursorMs, day, limits, scale, hasScrolled }}
          onScrollStart={() => setScrolledMs(currentMs => currentMs ?? null)}
          onScrollTime={setScrolledMs}
          onSelectTime={selectTime}
        >
          <ScrollingDays
            {...{ port, days, anchorMs, firstIndex, lastIndex, cursorMs, restingMs, scale }}
            hasScrolled={hasScrolled}
          />
        </TimeScrollView>
        {/* Outside `TimeScrollView`, so that a scroll does not render its gesture detector. */}
        <LeftToRight style={[StyleSheet.absoluteFill, styles.badges]}>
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
      </AdjustableView>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    position: 'absolute',
    zIndex: 1,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  badges: { pointerEvents: 'none' },
});
