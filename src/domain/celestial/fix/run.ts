import { normalizeBearing } from '../../geodesy/angles';
import type { Position } from '../../geodesy/position';
import { computeRhumbDestination } from '../../geodesy/rhumbLine';
import type { Motion } from '../../location/deadReckoning';
import type { OwnFix } from '../../location/ownFix';
import { HOUR_MS } from '../../time';
import { MAX_RUN_MS } from './sightLog';

export const STOPPED: Motion = { courseDeg: 0, speedKn: 0 };
/** A receiver at rest reports speeds up to this. */
const MAX_STOPPED_SPEED_KN = 0.5;

/** Returns the position `elapsedMs` later or, if that is negative, earlier. */
export function runPosition(position: Position, motion: Motion, elapsedMs: number): Position {
  const courseDeg = normalizeBearing(motion.courseDeg + (elapsedMs < 0 ? 180 : 0));
  const distanceNm = (motion.speedKn * Math.abs(elapsedMs)) / HOUR_MS;
  return computeRhumbDestination(position, courseDeg, distanceNm);
}

/** Returns null unless `fix` is trusted, states its motion and is within `MAX_RUN_MS` of `timeMs`. */
export function getFixMotion(fix: OwnFix | null, timeMs: number): Motion | null {
  if (!fix || fix.isSuspect || fix.sogKn === null) return null;
  if (Math.abs(timeMs - fix.timeMs) > MAX_RUN_MS) return null;
  if (fix.sogKn < MAX_STOPPED_SPEED_KN) return STOPPED;
  return fix.cogDeg === null ? null : { courseDeg: fix.cogDeg, speedKn: fix.sogKn };
}

/** Runs the ship's present `fix` back to `timeMs`, because a sight is typed after it is taken. */
export function estimatePositionAt(fix: OwnFix, timeMs: number): Position {
  return runPosition(fix, getFixMotion(fix, timeMs) ?? STOPPED, timeMs - fix.timeMs);
}
