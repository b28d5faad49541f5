import { NM_PER_DEGREE } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import type { PlaneVector } from './planeVector';

const RADIANS_PER_HALF_DEGREE = Math.PI / 360;

/** Returns the offset of `position` by mid-latitude sailing, the short way round the Earth. */
export function computeOffsetNm(origin: Position, position: Position): PlaneVector {
  const nmPerDegree = NM_PER_DEGREE;
  const midLatitudeRad = (origin.lat + position.lat) * RADIANS_PER_HALF_DEGREE;
  let eastDeg = position.lon - origin.lon;
  if (eastDeg < -180 || eastDeg >= 180) eastDeg -= 360 * Math.round(eastDeg / 360);
  return {
    east: eastDeg * nmPerDegree * Math.cos(midLatitudeRad),
    north: (position.lat - origin.lat) * nmPerDegree,
  };
}
