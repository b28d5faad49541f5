import { computeDistanceM } from '../geodesy/greatCircle';
import type { Fix } from '../location/fix';
import { HOUR_MS, MINUTE_MS } from '../time';
import { NAUTICAL_MILE_M } from '../units/convertUnits';

const MAX_SPEED_KN = 100;
/** Reflections from a superstructure move a fix by more than its stated accuracy. */
const MULTIPATH_ALLOWANCE_M = 200;
/** A stated accuracy is a 68% radius, so twice that covers nearly every fix. */
const ACCURACY_FACTOR = 2;
/** After a longer gap, the phone may have been on an aircraft. */
const MAX_FIX_GAP_MS = 30 * MINUTE_MS;

interface PositionJump {
  timeMs: number;
  distanceNm: number;
}

/** Returns the greatest distance between two fixes of one position that their errors explain. */
export function computeMaxErrorM(firstFix: Fix, secondFix: Fix): number {
  return MULTIPATH_ALLOWANCE_M + ACCURACY_FACTOR * (firstFix.accuracyM + secondFix.accuracyM);
}

/** Returns null if a vessel could have moved from `previousFix` to `fix`. */
export function detectPositionJump(previousFix: Fix | null, fix: Fix): PositionJump | null {
  if (!previousFix) return null;
  const gapMs = fix.timeMs - previousFix.timeMs;
  // A negative gap means that the clock was changed, so the elapsed time is unknown.
  if (gapMs < 0 || gapMs > MAX_FIX_GAP_MS) return null;

  const maxRunM = (MAX_SPEED_KN * NAUTICAL_MILE_M * gapMs) / HOUR_MS;
  const distanceM = computeDistanceM(previousFix, fix);
  if (distanceM <= maxRunM + computeMaxErrorM(previousFix, fix)) return null;
  return { timeMs: fix.timeMs, distanceNm: distanceM / NAUTICAL_MILE_M };
}
