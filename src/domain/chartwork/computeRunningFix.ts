import { createVector, type PlaneVector } from '../radar/planeVector';

/** The sine of the angle of cut below which two bearings are parallel. */
const MIN_CUT_SINE = 1e-9;

function computeCrossProduct(left: PlaneVector, right: PlaneVector): number {
  return left.east * right.north - left.north * right.east;
}

/**
 * Returns the distance of one object at each of two bearings. `runNm` is the run over the ground
 * between them. Returns null if no position fits both bearings.
 */
export function computeRunningFix(
  firstBearingDeg: number,
  secondBearingDeg: number,
  runNm: PlaneVector,
) {
  const firstDirection = createVector(firstBearingDeg, 1);
  const secondDirection = createVector(secondBearingDeg, 1);
  const cutSine = computeCrossProduct(firstDirection, secondDirection);
  if (Math.abs(cutSine) < MIN_CUT_SINE) return null;
  const firstDistanceNm = computeCrossProduct(runNm, secondDirection) / cutSine;
  const secondDistanceNm = computeCrossProduct(runNm, firstDirection) / cutSine;
  return firstDistanceNm > 0 && secondDistanceNm > 0 ? { firstDistanceNm, secondDistanceNm } : null;
}
