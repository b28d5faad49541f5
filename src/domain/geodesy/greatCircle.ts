import LatLon from 'geodesy/latlon-spherical.js';
import { NAUTICAL_MILE_M } from '../units/convertUnits';
import { normalizeBearing } from './angles';
import type { Position } from './position';

const HALF_CIRCUMFERENCE_M = 180 * 60 * NAUTICAL_MILE_M;

/** The radius of the navigator's sphere, on which a minute of arc is one nautical mile. */
export const EARTH_RADIUS_M = HALF_CIRCUMFERENCE_M / Math.PI;

function createLatLon({ lat, lon }: Position): LatLon {
  return new LatLon(lat, lon);
}

/** Returns the haversine distance. */
export function computeDistanceM(start: Position, end: Position): number {
  const distanceM = createLatLon(start).distanceTo(createLatLon(end), EARTH_RADIUS_M);
  // Between antipodes the haversine can round to above 1, for which the library returns NaN.
  return Number.isNaN(distanceM) ? HALF_CIRCUMFERENCE_M : distanceM;
}

export function computeDistanceNm(start: Position, end: Position): number {
  return computeDistanceM(start, end) / NAUTICAL_MILE_M;
}

/** Returns the initial great-circle bearing in [0, 360), or 0 if the positions coincide. */
export function computeBearingDeg(start: Position, end: Position): number {
  const bearingDeg = createLatLon(start).initialBearingTo(createLatLon(end));
  return Number.isNaN(bearingDeg) ? 0 : bearingDeg;
}

/** Returns the position `distanceM` along the great circle that leaves `start` on `bearingDeg`. */
export function computeDestination(
  start: Position,
  bearingDeg: number,
  distanceM: number,
): Position {
  const { lat, lon } = createLatLon(start).destinationPoint(distanceM, bearingDeg, EARTH_RADIUS_M);
  return { lat, lon };
}

interface GreatCircleSailing {
  distanceNm: number;
  /** True courses. Both are 0 if the positions coincide. */
  initialCourseDeg: number;
  finalCourseDeg: number;
}

export function computeGreatCircleSailing(from: Position, to: Position): GreatCircleSailing {
  const distanceNm = computeDistanceNm(from, to);
  return {
    distanceNm,
    initialCourseDeg: computeBearingDeg(from, to),
    finalCourseDeg: distanceNm === 0 ? 0 : normalizeBearing(computeBearingDeg(to, from) + 180),
  };
}
