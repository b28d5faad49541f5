import {
  NM_PER_DEGREE,
  normalizeBearing,
  normalizeSignedAngle,
  toDegrees,
  toRadians,
} from './angles';
import type { Position } from './position';

// Mercator sailing on the sphere on which a minute of arc is one nautical mile. The `geodesy`
// library has no intermediate point of a rhumb line.

/** Below this difference of latitude, Mercator sailing approaches 0/0 and parallel sailing is used. */
const PARALLEL_TOLERANCE_DEG = 1e-7;
const MAX_LATITUDE_DEG = 89.99;

function computeMeridionalPartsDeg(lat: number): number {
  return toDegrees(Math.asinh(Math.tan(toRadians(lat))));
}

function computeDifferences(start: Position, end: Position) {
  const latDeg = end.lat - start.lat;
  return {
    latDeg,
    lonDeg: normalizeSignedAngle(end.lon - start.lon),
    meridionalDeg: computeMeridionalPartsDeg(end.lat) - computeMeridionalPartsDeg(start.lat),
    isParallel: Math.abs(latDeg) < PARALLEL_TOLERANCE_DEG,
  };
}

export interface RhumbLine {
  /** True course. Null if the positions coincide. */
  courseDeg: number | null;
  distanceNm: number;
}

/** Takes the shorter way round the world. */
export function computeRhumbLine(start: Position, end: Position): RhumbLine {
  const { latDeg, lonDeg, meridionalDeg, isParallel } = computeDifferences(start, end);
  const departureDeg =
    lonDeg * (isParallel ? Math.cos(toRadians(start.lat)) : latDeg / meridionalDeg);
  const distanceNm = Math.hypot(latDeg, departureDeg) * NM_PER_DEGREE;
  const courseDeg = normalizeBearing(toDegrees(Math.atan2(departureDeg, latDeg)));
  return { courseDeg: distanceNm === 0 ? null : courseDeg, distanceNm };
}

/** Returns the position at `fraction` of the rhumb line's length. */
export function interpolateRhumbLine(start: Position, end: Position, fraction: number): Position {
  const { latDeg, lonDeg, meridionalDeg, isParallel } = computeDifferences(start, end);
  const lat = start.lat + latDeg * fraction;
  const lonFraction = isParallel
    ? fraction
    : (computeMeridionalPartsDeg(lat) - computeMeridionalPartsDeg(start.lat)) / meridionalDeg;
  return { lat, lon: normalizeSignedAngle(start.lon + lonDeg * lonFraction) };
}

/** Returns the end of a run on a constant true course. A run towards a pole stops short of it. */
export function computeRhumbDestination(
  start: Position,
  courseDeg: number,
  distanceNm: number,
): Position {
  if (distanceNm === 0) return { lat: start.lat, lon: start.lon };
  const distanceDeg = distanceNm / NM_PER_DEGREE;
  const unboundedLat = start.lat + distanceDeg * Math.cos(toRadians(courseDeg));
  const lat = Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, unboundedLat));
  const { latDeg, meridionalDeg, isParallel } = computeDifferences(start, { lat, lon: start.lon });
  const departureDeg = distanceDeg * Math.sin(toRadians(courseDeg));
  const lonDeg =
    departureDeg / (isParallel ? Math.cos(toRadians(start.lat)) : latDeg / meridionalDeg);
  return { lat, lon: normalizeSignedAngle(start.lon + lonDeg) };
}
