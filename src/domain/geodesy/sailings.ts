import {
  ARCMIN_PER_DEGREE,
  normalizeBearing,
  normalizeSignedAngle,
  toDegrees,
  toRadians,
} from './angles';
import { computeDestination, EARTH_RADIUS_M } from './greatCircle';
import type { Position } from './position';

// The sailings of the nautical tables: a minute of latitude is one mile, and meridional parts are
// those of the ellipsoid. rhumbLine.ts uses the sphere of the map's projection instead.

const WGS84_ECCENTRICITY = 0.0818191908426;
/** Below this d.lat, Mercator sailing approaches 0/0 and parallel sailing is used. */
const PARALLEL_TOLERANCE_ARCMIN = 1e-5;

/** Returns d.lat and d.long, north and east positive, the shorter way round the Earth. */
export function computeDifferencesArcmin(from: Position, to: Position) {
  return {
    latArcmin: (to.lat - from.lat) * ARCMIN_PER_DEGREE,
    lonArcmin: normalizeSignedAngle(to.lon - from.lon) * ARCMIN_PER_DEGREE,
  };
}

/** Returns minutes of the equator on WGS 84. They are negative for a southern `latDeg`. */
export function computeMeridionalParts(latDeg: number): number {
  const sine = Math.sin(toRadians(latDeg));
  const partsRad = Math.atanh(sine) - WGS84_ECCENTRICITY * Math.atanh(WGS84_ECCENTRICITY * sine);
  return toDegrees(partsRad) * ARCMIN_PER_DEGREE;
}

/** tan course = d.long / DMP, and distance = d.lat / cos course. */
export function computeMercatorSailing(from: Position, to: Position) {
  const { latArcmin, lonArcmin } = computeDifferencesArcmin(from, to);
  const partsDifference = computeMeridionalParts(to.lat) - computeMeridionalParts(from.lat);
  const isParallel = Math.abs(latArcmin) < PARALLEL_TOLERANCE_ARCMIN;
  const departureNm =
    lonArcmin * (isParallel ? Math.cos(toRadians(from.lat)) : latArcmin / partsDifference);
  return {
    courseDeg: normalizeBearing(toDegrees(Math.atan2(departureNm, latArcmin))),
    distanceNm: Math.hypot(latArcmin, departureNm),
  };
}

/** Applies plane sailing with the mean latitude. On 090° or 270° it is parallel sailing. */
export function computePlaneDestination(
  from: Position,
  courseDeg: number,
  distanceNm: number,
): Position {
  const distanceDeg = distanceNm / ARCMIN_PER_DEGREE;
  const lat = from.lat + distanceDeg * Math.cos(toRadians(courseDeg));
  const departureDeg = distanceDeg * Math.sin(toRadians(courseDeg));
  const lonDeg = departureDeg / Math.cos(toRadians((from.lat + lat) / 2));
  return { lat, lon: normalizeSignedAngle(from.lon + lonDeg) };
}

/** Returns the great circle's vertex nearest to `from`, which can lie astern. */
export function computeVertex(from: Position, initialCourseDeg: number): Position {
  const arcRad = Math.atan(Math.cos(toRadians(initialCourseDeg)) / Math.tan(toRadians(from.lat)));
  return computeDestination(from, initialCourseDeg, arcRad * EARTH_RADIUS_M);
}
