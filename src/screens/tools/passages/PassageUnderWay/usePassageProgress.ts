import { useMemo } from 'react';
import type { Fix } from '../../../../domain/location/fix';
import { assessWeather, listLegExposures } from '../../../../domain/passages/assessWeather';
import { getUnderWaySpeedKn, scheduleRemainingLegs } from '../../../../domain/passages/following';
import { computeSailing } from '../../../../domain/passages/legs';
import type { Passage } from '../../../../domain/passages/passage';
import { roundToMinute } from '../../../../domain/passages/schedule';
import { computeTrackOffset } from '../../../../domain/passages/trackOffset';
import { SECOND_MS } from '../../../../domain/time';
import { usePassageWeather } from '../../../../hooks/feeds/usePassageWeather';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useNowMs } from '../../../../hooks/useNowMs';
import { selectFollowedLegs } from '../../../../store/passages/passageSelectors';
import type { LegStyle } from '../../../../styles/routeColors';
import { useLandIntervals } from '../shared/useLandIntervals';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

/** Rounded inputs keep most fixes from rescheduling every leg. */
function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function getLegStyle(legIndex: number, activeLegIndex: number): LegStyle {
  if (legIndex === activeLegIndex) return 'active';
  return legIndex < activeLegIndex ? 'passed' : 'ahead';
}

/** The ship's state on the followed `passage`. Without a fix it has no bearing, ETA or weather. */
export function usePassageProgress(passage: Passage, fix: Fix | null) {
  const legs = useActiveSelector(selectFollowedLegs);
  const progress = useActiveSelector(state => state.followedPassage.progress);
  const nowMs = roundToMinute(useNowMs(CLOCK_INTERVAL_MS));
  const { landIntervals } = useLandIntervals(legs);
  const legIndex = progress.legIndex ?? 0;
  const leg = legs[legIndex];
  const sailing = leg && fix ? computeSailing(fix, leg.end) : null;
  const distanceNm = sailing && roundToTenth(sailing.distanceNm);
  const runNm = leg ? leg.endNm - (distanceNm ?? leg.distanceNm) : Infinity;
  const { feed, forecasts } = usePassageWeather(passage.id, legs, { runNm });
  const presentSpeedKn = getUnderWaySpeedKn(roundToTenth(fix?.sogKn ?? 0));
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

  return {
    passage,
    legs,
    legIndex,
    /** Undefined after the arrival. */
    leg,
    legStyles,
    landIntervals,
    /** From the ship to the next waypoint. */
    sailing,
    crossTrackNm: leg && fix ? computeTrackOffset(leg, fix).crossTrackNm : null,
    presentSpeedKn,
    /** The time from which `scheduledLegs` count. */
    departAtMs,
    nowMs,
    feed,
    ...remainder,
  };
}

export type PassageProgress = ReturnType<typeof usePassageProgress>;
