import { z } from 'zod';
import { getItemAt, groupItems } from '../arrays';
import { normalizeBearing } from '../geodesy/angles';
import { vesselPointSchema } from './projection';

export const FULL_CIRCLE_DEG = 360;

export const LIGHT_COLORS = ['white', 'red', 'green', 'yellow'] as const;

export const lightSchema = vesselPointSchema.extend({
  kind: z.enum([
    'masthead',
    'starboardSidelight',
    'portSidelight',
    'sternlight',
    'towing',
    'allRound',
    'anchor',
    'flashing',
    'fishingSignal',
    'torch',
  ]),
  color: z.enum(LIGHT_COLORS),
  /** The arc runs clockwise from `arcStartDeg` to `arcEndDeg`, measured from the bow. */
  arcStartDeg: z.number().min(0).max(FULL_CIRCLE_DEG),
  arcEndDeg: z.number().min(0).max(FULL_CIRCLE_DEG),
  /** The minimum range. Null for a torch, for which the rules set none. */
  rangeNm: z.number().positive().nullable(),
  /** The light is on for the first half of each period, which starts at `delayMs`. */
  flash: z.object({ periodMs: z.number().positive(), delayMs: z.number() }).optional(),
  isMakingWayOnly: z.boolean().optional(),
  /** Carried by the towed or pushed vessel. */
  isOnTow: z.boolean().optional(),
});

export type Light = z.infer<typeof lightSchema>;
export type LightColor = Light['color'];

export function getArcWidthDeg({ arcStartDeg, arcEndDeg }: Light): number {
  return normalizeBearing(arcEndDeg - arcStartDeg) || FULL_CIRCLE_DEG;
}

/** Both limits belong to the arc, so that both sidelights show at 000°. */
export function isBearingInArc(light: Light, bearingDeg: number): boolean {
  return normalizeBearing(bearingDeg - light.arcStartDeg) <= getArcWidthDeg(light);
}

/** Returns the arc on a scale from 0 to 360, where one that crosses the bow has two spans. */
export function listArcSpans(light: Light): { startDeg: number; endDeg: number }[] {
  const startDeg = normalizeBearing(light.arcStartDeg);
  const endDeg = startDeg + getArcWidthDeg(light);
  if (endDeg <= FULL_CIRCLE_DEG) return [{ startDeg, endDeg }];
  return [
    { startDeg: 0, endDeg: endDeg - FULL_CIRCLE_DEG },
    { startDeg, endDeg: FULL_CIRCLE_DEG },
  ];
}

export function isLightOn({ flash }: Light, elapsedMs: number): boolean {
  if (!flash) return true;
  return (elapsedMs + flash.periodMs - flash.delayMs) % flash.periodMs < flash.periodMs / 2;
}

export interface LightGroup {
  id: string;
  /** The first light of the group. */
  light: Light;
  lightCount: number;
}

/** Groups the lights that differ only in position or phase, such as two masthead lights. */
export function groupLights(lights: readonly Light[]): LightGroup[] {
  const groups = groupItems(lights, light => `${light.kind}:${light.color}:${light.isOnTow}`);
  return [...groups].map(([id, members]) => ({
    id,
    light: getItemAt(members, 0),
    lightCount: members.length,
  }));
}
