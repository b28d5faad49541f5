import { z } from 'zod';
import type { Position } from '../geodesy/position';
import { DAY_MS } from '../time';

export const MIN_WAYPOINT_COUNT = 2;
export const MAX_WAYPOINT_COUNT = 2000;
export const MAX_STAY_MS = 30 * DAY_MS;
/** With Arabic names, the largest passage takes under 500 kB, which fits one stored value. */
export const MAX_NAME_LENGTH = 64;
/** 11 cm of latitude. */
const COORDINATE_FRACTION_DIGIT_COUNT = 6;
const SPEED_FRACTION_DIGIT_COUNT = 3;
/** Control characters, noncharacters and unpaired surrogates, none of which XML can hold. */
const UNPRINTABLE_CHARACTERS = /[^ -\ud7ff\ue000-\ufffc\u{10000}-\u{10ffff}]+/gu;

/** The numeric fields of a passage, with their inclusive ranges in knots and metres. */
export const PASSAGE_FIELDS = {
  speedKn: { quantity: 'speed', min: 0.5, max: 40 },
  maxWindKn: { quantity: 'speed', min: 1, max: 100 },
  maxWaveM: { quantity: 'depth', min: 0.1, max: 20 },
} as const;

export type PassageField = keyof typeof PASSAGE_FIELDS;

export interface WaypointOptions {
  /** The leg that ends here is a great circle, and not a rhumb line. */
  isGreatCircle?: boolean;
  /** The speed on the leg that ends here, if it is not the passage's. */
  speedKn?: number;
  /** The time spent here. It has no effect at the first or the last waypoint. */
  stayMs?: number;
}

export interface Waypoint extends Position, WaypointOptions {
  name: string;
}

function isInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

export function isValidSpeed(speedKn: unknown): speedKn is number {
  return isInRange(speedKn, PASSAGE_FIELDS.speedKn.min, PASSAGE_FIELDS.speedKn.max);
}

export function isValidStay(stayMs: unknown): stayMs is number {
  return isInRange(stayMs, 0, MAX_STAY_MS);
}

function isWaypoint(value: Partial<Record<keyof Waypoint, unknown>> | null): boolean {
  return (
    typeof value?.name === 'string' &&
    isInRange(value.lat, -90, 90) &&
    isInRange(value.lon, -180, 180) &&
    (value.isGreatCircle === undefined || typeof value.isGreatCircle === 'boolean') &&
    (value.speedKn === undefined || isValidSpeed(value.speedKn)) &&
    (value.stayMs === undefined || isValidStay(value.stayMs))
  );
}

/**
 * Start-up validates every stored waypoint, for which an object schema is too slow. The array is
 * frozen here so that the store does not visit each waypoint to freeze it.
 */
export const waypointsSchema = z
  .custom<Waypoint[]>(
    value => Array.isArray(value) && value.length <= MAX_WAYPOINT_COUNT && value.every(isWaypoint),
  )
  .transform(waypoints => Object.freeze(waypoints) as Waypoint[]);

export const passageSchema = z.object({
  id: z.string(),
  /** May be empty, as may a waypoint's. */
  name: z.string(),
  departAtMs: z.number(),
  speedKn: z.number().min(PASSAGE_FIELDS.speedKn.min).max(PASSAGE_FIELDS.speedKn.max),
  maxWindKn: z.number().positive(),
  maxWaveM: z.number().positive(),
  /** In sailing order. */
  waypoints: waypointsSchema.refine(waypoints => waypoints.length >= MIN_WAYPOINT_COUNT),
  createdAtMs: z.number(),
  updatedAtMs: z.number(),
});

export type Passage = z.infer<typeof passageSchema>;
/** What the user enters. */
export type PassagePlan = Omit<Passage, 'id' | 'createdAtMs' | 'updatedAtMs'>;
export type Route = Pick<Passage, 'name' | 'waypoints'>;

export function normalizeName(name: string): string {
  return name.trim().slice(0, MAX_NAME_LENGTH).replace(UNPRINTABLE_CHARACTERS, ' ').trim();
}

function roundCoordinate(angleDeg: number): number {
  // Adding 0 turns −0 into 0.
  return Number(angleDeg.toFixed(COORDINATE_FRACTION_DIGIT_COUNT)) + 0;
}

/** Every stored waypoint is made here, which bounds its size. */
export function createWaypoint(
  { lat, lon }: Position,
  name = '',
  { isGreatCircle, speedKn, stayMs }: WaypointOptions = {},
): Waypoint {
  const waypoint: Waypoint = {
    name: normalizeName(name),
    lat: roundCoordinate(lat),
    lon: roundCoordinate(lon),
  };
  if (isGreatCircle) waypoint.isGreatCircle = true;
  if (speedKn) waypoint.speedKn = Number(speedKn.toFixed(SPEED_FRACTION_DIGIT_COUNT));
  if (stayMs) waypoint.stayMs = Math.round(stayMs);
  return waypoint;
}
