import { z } from 'zod';
import { computeDestination, computeDistanceM } from '../geodesy/greatCircle';
import { positionSchema, type Position } from '../geodesy/position';
import type { Fix } from '../location/fix';

export const MAX_USABLE_ACCURACY_M = 50;

const anchorCircleSchema = positionSchema.extend({ radiusM: z.int().positive() });
const alarmCauseSchema = z.enum(['dragging', 'positionLost']);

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

export type FixClass = 'inside' | 'outside' | 'weak';

/** Where the anchor lies from the phone. */
export interface AnchorPlacement {
  headingDeg: number;
  distanceM: number;
}

/** Without a `placement`, the anchor is at `position`. */
export function createAnchorCircle(
  position: Position,
  placement: AnchorPlacement | null,
  radiusM: number,
): AnchorCircle {
  const { lat, lon } = placement
    ? computeDestination(position, placement.headingDeg, placement.distanceM)
    : position;
  return { lat, lon, radiusM };
}

export function isOutsideCircle(circle: AnchorCircle, position: Position): boolean {
  return computeDistanceM(circle, position) > circle.radiusM;
}

export function classifyFix(circle: AnchorCircle, fix: Fix): FixClass {
  if (fix.accuracyM > MAX_USABLE_ACCURACY_M) return 'weak';
  return isOutsideCircle(circle, fix) ? 'outside' : 'inside';
}
