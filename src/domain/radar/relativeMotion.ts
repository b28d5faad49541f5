import { MINUTES_PER_HOUR } from '../time';
import { getMagnitude, type PlaneVector } from './planeVector';

/** Below this relative speed, the difference of two velocities is a rounding error. */
const MIN_RELATIVE_SPEED_KN = 1e-6;

export interface ClosestApproach {
  cpaNm: number;
  /** Negative if the range is opening, as on an ARPA. `cpaNm` then lies in the past. */
  tcpaMinutes: number;
}

/** Returns `offsetNm` after `durationMinutes` at `velocityKn`. The duration can be negative. */
export function advanceOffset(
  offsetNm: PlaneVector,
  velocityKn: PlaneVector,
  durationMinutes: number,
): PlaneVector {
  const durationHours = durationMinutes / MINUTES_PER_HOUR;
  return {
    east: offsetNm.east + velocityKn.east * durationHours,
    north: offsetNm.north + velocityKn.north * durationHours,
  };
}

/**
 * `offsetNm` runs from own ship to the target, and `relativeVelocityKn` is the target's velocity
 * minus own ship's. TCPA = −(r · v) / |v|². Without relative motion, the CPA is the present range.
 */
export function computePlaneApproach(
  offsetNm: PlaneVector,
  relativeVelocityKn: PlaneVector,
): ClosestApproach {
  const speedKn = getMagnitude(relativeVelocityKn);
  const dotProduct =
    offsetNm.east * relativeVelocityKn.east + offsetNm.north * relativeVelocityKn.north;
  const isRangeSteady = speedKn < MIN_RELATIVE_SPEED_KN || dotProduct === 0;
  const tcpaMinutes = isRangeSteady ? 0 : (-MINUTES_PER_HOUR * dotProduct) / (speedKn * speedKn);
  const cpaNm = getMagnitude(advanceOffset(offsetNm, relativeVelocityKn, tcpaMinutes));
  return { cpaNm, tcpaMinutes };
}
