import { NM_PER_DEGREE, normalizeSignedAngle, toRadians } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import type { PlaneVector } from './planeVector';

/** Returns the offset of `position` by mid-latitude sailing, the short way round the Earth. */
export function computeOffsetNm(origin: Position, position: Position): PlaneVector {
  const midLatitudeRad = toRadians((origin.lat + position.lat) / 2);
  return {
    east:
      normalizeSignedAngle(position.lon - origin.lon) * NM_PER_DEGREE * Math.cos(midLatitudeRad),
    north: (position.lat - origin.lat) * NM_PER_DEGREE,
  };
}
