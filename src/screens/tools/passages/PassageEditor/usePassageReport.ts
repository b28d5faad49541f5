import { useEffect, useMemo, useState } from 'react';
import {
  assessWeather,
  listLegExposures,
  mergeExposures,
} from '../../../../domain/passages/assessWeather';
import { computeLegs, type Leg } from '../../../../domain/passages/legs';
import type { PassagePlan, Waypoint } from '../../../../domain/passages/passage';
import { scheduleLegs } from '../../../../domain/passages/schedule';
import { SECOND_MS } from '../../../../domain/time';
import { usePassageWeather } from '../../../../hooks/feeds/usePassageWeather';
import { useConditionFormats } from '../shared/useConditionFormats';
import { useLandIntervals } from '../shared/useLandIntervals';

/** A route requests forecasts once it has been unchanged for this long. Until then it reads the cache. */
const REQUEST_DELAY_MS = 2 * SECOND_MS;
const NO_LEGS: readonly Leg[] = [];

function useIsBeingEdited(waypoints: readonly Waypoint[]): boolean {
  const [stableWaypoints, setStableWaypoints] = useState(waypoints);
  useEffect(() => {
    if (waypoints === stableWaypoints) return undefined;
    const timer = setTimeout(() => setStableWaypoints(waypoints), REQUEST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [stableWaypoints, waypoints]);
  return waypoints !== stableWaypoints;
}

/** Everything that follows from a route. While `plan` is null, it has no times and no weather. */
export function usePassageReport(
  passageId: string,
  waypoints: readonly Waypoint[],
  plan: PassagePlan | null,
) {
  const legs = useMemo(() => computeLegs(waypoints), [waypoints]);
  const { landIntervals, landProgress } = useLandIntervals(legs);
  const { feed, forecasts } = usePassageWeather(passageId, plan ? legs : NO_LEGS, {
    isCacheOnly: useIsBeingEdited(waypoints),
  });
  const timing = useMemo(() => {
    if (!plan) return { scheduledLegs: [], assessments: [], routeExposures: [] };
    const scheduledLegs = scheduleLegs(legs, plan.speedKn);
    const legExposures = listLegExposures(scheduledLegs, forecasts);
    return {
      scheduledLegs,
      assessments: legExposures.map(exposures => assessWeather(plan, exposures)),
      routeExposures: mergeExposures(legExposures),
    };
  }, [forecasts, legs, plan]);
  const formats = useConditionFormats(timing.assessments, plan);
  return useMemo(
    () => ({ waypoints, plan, legs, landIntervals, landProgress, feed, formats, ...timing }),
    [waypoints, plan, legs, landIntervals, landProgress, feed, formats, timing],
  );
}

export type PassageReport = ReturnType<typeof usePassageReport>;

export function omitWeather(report: PassageReport): PassageReport {
  return { ...report, assessments: [], routeExposures: [] };
}
