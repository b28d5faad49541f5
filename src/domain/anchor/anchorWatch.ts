import { z } from 'zod';
import { computeDestination, computeDistanceM } from '../geodesy/greatCircle';
import { positionSchema, type Position } from '../geodesy/position';
import type { Fix } from '../location/fix';
import { SECOND_MS } from '../time';

export const MAX_USABLE_ACCURACY_M = 50;
/** At 2 knots of sternway, a vessel moves about 5 m in this time. */
const MAX_CURRENT_FIX_AGE_MS = 5 * SECOND_MS;

const anchorCircleSchema = positionSchema.extend({ radiusM: z.int().positive() });
const alarmCauseSchema = z.enum(['dragging', 'positionJumped', 'positionLost', 'serviceEnded']);

export const anchorWatchSchema = anchorCircleSchema.extend({
  id: z.string(),
  state: z.enum(['off', 'armed', 'alarm']),
  /** Null unless `state` is `alarm`. */
  alarmCause: alarmCauseSchema.nullable(),
  startedAtMs: z.number(),
  lastHeartbeatAtMs: z.number(),
});

export type AnchorCircle = z.infer<typeof anchorCircleSchema>;
export type AlarmCause = z.infer<typeof alarmCauseSchema>;
export type AnchorWatch = z.infer<typeof anchorWatchSchema>;

/** `jumped` is outside the circle, and further than the vessel could have moved. */
export type FixClass = 'inside' | 'outside' | 'jumped' | 'weak';

/** Where the anchor lies: from the phone, or by its coordinates. */
export type AnchorPlacement = { headingDeg: number; distanceM: number } | Position;

/** Without a `placement`, the anchor is at `phonePosition`. */
export function locateAnchor(phonePosition: Position, placement: AnchorPlacement | null): Position {
  const { lat, lon } =
    placement && 'headingDeg' in placement
      ? computeDestination(phonePosition, placement.headingDeg, placement.distanceM)
      : (placement ?? phonePosition);
  return { lat, lon };
}

export function isUsableFix(fix: Fix): boolean {
  return fix.accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** Tells whether `fix` is recent enough to position the anchor from. */
export function isCurrentFix(fix: Fix, nowMs: number): boolean {
  // The age is negative after the clock is set back.
  return Math.abs(nowMs - fix.timeMs) <= MAX_CURRENT_FIX_AGE_MS;
}

export function isOutsideCircle(circle: AnchorCircle, position: Position): boolean {
  return computeDistanceM(circle, position) > circle.radiusM;
}

export function classifyFix(circle: AnchorCircle, fix: Fix): Exclude<FixClass, 'jumped'> {
  if (!isUsableFix(fix)) return 'weak';
  return isOutsideCircle(circle, fix) ? 'outside' : 'inside';
}
