import { createRange, getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import { getTotalDistanceNm, interpolateLeg, type Leg, type RouteInterval } from './legs';

const TARGET_SPACING_NM = 12;
/** No part of a route is judged by a forecast more than half of this away. */
const MAX_SPACING_NM = 60;

/** The middle of an interval of the route. Its forecast stands for the whole interval. */
export type WeatherSample = Position & RouteInterval;

/**
 * Returns where the samples begin once `runNm` is sailed: 0 if they cover the whole route. It moves
 * by whole intervals, so that the samples ahead keep their positions and their cached forecasts.
 */
export function findSamplingStartNm(legs: readonly Leg[], maxCount: number, runNm: number): number {
  const uncoveredCount = Math.ceil(getTotalDistanceNm(legs) / MAX_SPACING_NM) - maxCount;
  return Math.max(Math.min(Math.floor(runNm / MAX_SPACING_NM), uncoveredCount), 0) * MAX_SPACING_NM;
}

/**
 * Divides the route from `fromNm` into intervals. They do not depend on the departure or the speed,
 * so changing those needs no new forecast. The end of a very long route is left without samples.
 */
export function listWeatherSamples(
  legs: readonly Leg[],
  maxCount: number,
  fromNm = 0,
): WeatherSample[] {
  if (legs.length === 0) return [];
  const totalNm = getTotalDistanceNm(legs);
  const sampleCount = Math.min(Math.floor(totalNm / TARGET_SPACING_NM) + 1, maxCount);
  const spanNm = Math.min(totalNm, maxCount * MAX_SPACING_NM);
  const getBoundaryNm = (index: number) =>
    Math.min(fromNm + spanNm * (index / sampleCount), totalNm);
  let legIndex = 0;
  return createRange(sampleCount).map(index => {
    const startNm = getBoundaryNm(index);
    const endNm = getBoundaryNm(index + 1);
    const middleNm = (startNm + endNm) / 2;
    while (getItemAt(legs, legIndex).endNm < middleNm) legIndex++;
    const leg = getItemAt(legs, legIndex);
    const fraction = leg.distanceNm === 0 ? 0 : (middleNm - leg.startNm) / leg.distanceNm;
    return { ...interpolateLeg(leg, fraction), startNm, endNm };
  });
}
