import { createContext, use, useMemo, type ReactNode } from 'react';
import { assessWeather, listLegExposures } from '../../../../domain/passages/assessWeather';
import { getUnderWaySpeedKn, scheduleRemainingLegs } from '../../../../domain/passages/following';
import { computeSailing } from '../../../../domain/passages/legs';
import type { Passage } from '../../../../domain/passages/passage';
import { roundToMinute } from '../../../../domain/passages/schedule';
import { roundDecimal } from '../../../../domain/text/formatNumbers';
import { SECOND_MS } from '../../../../domain/time';
import { usePassageWeather } from '../../../../hooks/feeds/usePassageWeather';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useOwnPositionSelector } from '../../../../hooks/usePosition';
import { selectFollowedLegs } from '../../../../store/passages/passageSelectors';
import type { LegStyle } from '../../../../styles/routeColors';
import { useConditionFormats } from '../shared/useConditionFormats';
import { useLandIntervals } from '../shared/useLandIntervals';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

function getLegStyle(legIndex: number, activeLegIndex: number): LegStyle {
  if (legIndex === activeLegIndex) return 'active';
  return legIndex < activeLegIndex ? 'passed' : 'ahead';
}

function useComputedProgress(passage: Passage) {
  const legs = useActiveSelector(selectFollowedLegs);
  const progress = useActiveSelector(state => state.followedPassage.progress);
  const nowMs = roundToMinute(useNowMs(CLOCK_INTERVAL_MS));
  const { landIntervals } = useLandIntervals(legs);
  const legIndex = progress.legIndex ?? 0;
  const leg = legs[legIndex];
  // Rounded inputs keep most fixes from rescheduling every leg.
  const { distanceNm, presentSpeedKn } = useOwnPositionSelector(({ fix }) => ({
    distanceNm: leg && fix ? roundDecimal(computeSailing(fix, leg.end).distanceNm, 1) : null,
    presentSpeedKn: getUnderWaySpeedKn(roundDecimal(fix?.sogKn ?? 0, 1)),
  }));
  const runNm = leg ? leg.endNm - (distanceNm ?? leg.distanceNm) : Infinity;
  const { feed, forecasts } = usePassageWeather(passage.id, legs, { runNm });
  const stayEndMs = (progress.reachedAtMs ?? 0) + (leg?.start.stayMs ?? 0);
  const departAtMs = presentSpeedKn ? nowMs : Math.max(nowMs, stayEndMs);

  const remainder = useMemo(() => {
    const scheduledLegs =
      distanceNm === null
        ? []
        : scheduleRemainingLegs(legs, {
            legIndex,
            distanceNm,
            plannedSpeedKn: passage.speedKn,
            presentSpeedKn,
          });
    const criteria = { ...passage, departAtMs };
    const assessments = listLegExposures(scheduledLegs, forecasts).map(exposures =>
      assessWeather(criteria, exposures),
    );
    // Both arrays are indexed like `legs`, and are undefined for the legs that are passed.
    return {
      scheduledLegs: legs.map((_, index) => scheduledLegs[index - legIndex]),
      assessments: legs.map((_, index) => assessments[index - legIndex]),
    };
  }, [departAtMs, distanceNm, forecasts, legIndex, legs, passage, presentSpeedKn]);
  const legStyles = useMemo(
    () => legs.map((_, index) => getLegStyle(index, legIndex)),
    [legIndex, legs],
  );
  const formats = useConditionFormats(remainder.assessments, passage);

  return {
    passage,
    legs,
    legIndex,
    /** Undefined after the arrival. */
    leg,
    legStyles,
    landIntervals,
    presentSpeedKn,
    /** The time from which `scheduledLegs` count. */
    departAtMs,
    nowMs,
    feed,
    formats,
    ...remainder,
  };
}

export type PassageProgress = ReturnType<typeof useComputedProgress>;

const ProgressContext = createContext<PassageProgress | null>(null);

/** Computes the progress once for the chart and the sheet, without rendering the frame between them. */
export function ProgressProvider({ passage, children }: { passage: Passage; children: ReactNode }) {
  return <ProgressContext value={useComputedProgress(passage)}>{children}</ProgressContext>;
}

/** The ship's state on the followed passage. Without a fix it has no ETA or weather. */
export function usePassageProgress(): PassageProgress {
  const progress = use(ProgressContext);
  if (!progress) throw new Error('usePassageProgress was called outside ProgressProvider');
  return progress;
}
