import { createRange, getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import { interpolateRhumbLine } from '../geodesy/rhumbLine';
import { getTotalDistanceNm, type Leg, type RouteInterval } from './legs';

const TARGET_SPACING_NM = 12;
/** No part of a route is judged by a forecast more than half of this away. */
const MAX_SPACING_NM = 60;

/** The middle of an interval of the route. Its forecast stands for the whole interval. */
export type WeatherSample = Position & RouteInterval;

/**
 * Divides the route into equal intervals. They do not depend on the departure or the speed, so
 * changing those needs no new forecast. The end of a very long route is left without samples.
 */
export function listWeatherSamples(legs: readonly Leg[], maxCount: number): WeatherSample[] {
  const coveredNm = Math.min(getTotalDistanceNm(legs), maxCount * MAX_SPACING_NM);
  const sampleCount = Math.min(Math.floor(coveredNm / TARGET_SPACING_NM) + 1, maxCount);
  let legIndex = 0;
  return createRange(sampleCount).map(index => {
    const startNm = coveredNm * (index / sampleCount);
    const endNm = coveredNm * ((index + 1) / sampleCount);
    const middleNm = (startNm + endNm) / 2;
    while (getItemAt(legs, legIndex).endNm < middleNm) legIndex++;
    const leg = getItemAt(legs, legIndex);
    const fraction = leg.distanceNm === 0 ? 0 : (middleNm - leg.startNm) / leg.distanceNm;
    return { ...interpolateRhumbLine(leg.start, leg.end, fraction), startNm, endNm };
  });
}
