import { createRange, getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import { getTotalDistanceNm, interpolateLeg, type Leg, type RouteInterval } from './legs';

const TARGET_SPACING_NM = 12;
/** No part of a route is judged by a forecast more than half of this away. */
const MAX_SPACING_NM = 60;
/** Covers 9,600 NM, which is the forecast's 10 days at the greatest speed. */
const MAX_SAMPLE_COUNT = 160;

/** The middle of an interval of the route. Its forecast stands for the whole interval. */
export type WeatherSample = Position & RouteInterval;

/**
 * Returns where the samples begin once `runNm` is sailed, which keeps the first `pointCount` ahead of
 * the ship. It moves by whole intervals, so that they keep their positions and cached forecasts.
 */
export function findSamplingStartNm(
  legs: readonly Leg[],
  pointCount: number,
  runNm: number,
): number {
  const excessCount = Math.ceil(getTotalDistanceNm(legs) / MAX_SPACING_NM) - pointCount;
  return Math.max(Math.min(Math.floor(runNm / MAX_SPACING_NM), excessCount), 0) * MAX_SPACING_NM;
}

/**
 * Divides the route from `fromNm` into at most `pointCount` intervals, or into more if those would
 * exceed `MAX_SPACING_NM`. They do not depend on the departure or the speed, so changing those needs
 * no new forecast.
 */
export function listWeatherSamples(
  legs: readonly Leg[],
  pointCount: number,
  fromNm = 0,
): WeatherSample[] {
  if (legs.length === 0) return [];
  const totalNm = getTotalDistanceNm(legs);
  const isAtMaxSpacing = totalNm > pointCount * MAX_SPACING_NM;
  const sampleCount = isAtMaxSpacing
    ? Math.min(Math.ceil((totalNm - fromNm) / MAX_SPACING_NM), MAX_SAMPLE_COUNT)
    : Math.min(Math.floor(totalNm / TARGET_SPACING_NM) + 1, pointCount);
  const spanNm = isAtMaxSpacing ? sampleCount * MAX_SPACING_NM : totalNm;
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
