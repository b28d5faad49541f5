import { MINUTES_PER_HOUR } from '../time';
import type { PlaneVector } from './planeVector';

/** Below this relative speed, the difference of two velocities is a rounding error. */
const MIN_RELATIVE_SPEED_KN = 1e-6;
const MIN_SPEED_SQUARED = MIN_RELATIVE_SPEED_KN ** 2;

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
  const { east, north } = relativeVelocityKn;
  const speedSquared = east * east + north * north;
  const dotProduct = offsetNm.east * east + offsetNm.north * north;
  const isRangeSteady = speedSquared < MIN_SPEED_SQUARED || dotProduct === 0;
  const tcpaHours = isRangeSteady ? 0 : -dotProduct / speedSquared;
  const cpaEastNm = offsetNm.east + east * tcpaHours;
  const cpaNorthNm = offsetNm.north + north * tcpaHours;
  return {
    cpaNm: Math.sqrt(cpaEastNm * cpaEastNm + cpaNorthNm * cpaNorthNm),
    tcpaMinutes: tcpaHours * MINUTES_PER_HOUR,
  };
}
