import { normalizeBearing, toDegrees, toRadians } from '../geodesy/angles';

interface StreamTriangle {
  /** The ground track to make good. */
  trackDeg: number;
  /** Through the water. */
  speedKn: number;
  setDeg: number;
  /** The rate of the stream. */
  driftKn: number;
}

/** Returns the water track, before leeway. Returns null if `trackDeg` cannot be made good. */
export function computeCourseToSteer({ trackDeg, speedKn, setDeg, driftKn }: StreamTriangle) {
  const streamAngleRad = toRadians(setDeg - trackDeg);
  const acrossKn = driftKn * Math.sin(streamAngleRad);
  if (speedKn <= 0 || Math.abs(acrossKn) > speedKn) return null;
  const allowanceRad = Math.asin(acrossKn / speedKn);
  const speedMadeGoodKn = speedKn * Math.cos(allowanceRad) + driftKn * Math.cos(streamAngleRad);
  if (speedMadeGoodKn <= 0) return null;
  return { courseDeg: normalizeBearing(trackDeg - toDegrees(allowanceRad)), speedMadeGoodKn };
}
