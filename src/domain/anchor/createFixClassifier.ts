import type { Position } from '../geodesy/position';
import { detectPositionJump } from '../interference/positionJump';
import type { Fix } from '../location/fix';
import { MINUTE_MS } from '../time';
import { classifyFix, type AnchorCircle, type FixClass } from './anchorWatch';

/** A longer outage counts as this one, which allows an anchored vessel about 17 NM. */
const MAX_ELAPSED_MS = 10 * MINUTE_MS;

interface Observation {
  position: Position;
  monotonicMs: number;
}

function hasJumped({ position, monotonicMs }: Observation, fix: Fix, nowMs: number): boolean {
  const elapsedMs = Math.min(nowMs - monotonicMs, MAX_ELAPSED_MS);
  const previousFix = { ...fix, ...position, timeMs: fix.timeMs - elapsedMs };
  return detectPositionJump(previousFix, fix) !== null;
}

/**
 * Returns `classifyFix` for one watch's fixes in order, which also tells a jump from a drag. A jump
 * only renames a fix that is outside the circle, so it never suppresses an alarm.
 */
export function createFixClassifier() {
  let lastTrusted: Observation | null = null;
  let lastJumped: Observation | null = null;

  function isJumped({ lat, lon }: AnchorCircle, fix: Fix, nowMs: number): boolean {
    // A false position does not become plausible by lasting.
    if (lastJumped && !hasJumped(lastJumped, fix, nowMs)) return true;
    return hasJumped(lastTrusted ?? { position: { lat, lon }, monotonicMs: -Infinity }, fix, nowMs);
  }

  return function classifyNextFix(circle: AnchorCircle, fix: Fix, nowMs: number): FixClass {
    const fixClass = classifyFix(circle, fix);
    if (fixClass === 'weak') return fixClass;
    const observation = { position: fix, monotonicMs: nowMs };
    if (fixClass === 'outside' && isJumped(circle, fix, nowMs)) {
      lastJumped = observation;
      return 'jumped';
    }
    lastTrusted = observation;
    lastJumped = null;
    return fixClass;
  };
}
