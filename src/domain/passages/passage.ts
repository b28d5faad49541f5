import { z } from 'zod';
import { positionSchema, type Position } from '../geodesy/position';

export const MIN_WAYPOINT_COUNT = 2;
export const MAX_WAYPOINT_COUNT = 2000;
/** At 3 bytes a character, the largest passage takes 480 kB, which fits one stored value. */
export const MAX_NAME_LENGTH = 64;
/** 11 cm of latitude. */
const COORDINATE_FRACTION_DIGIT_COUNT = 6;
/** Control characters, noncharacters and unpaired surrogates, none of which XML can hold. */
const UNPRINTABLE_CHARACTERS = /[^ -\ud7ff\ue000-\ufffc\u{10000}-\u{10ffff}]+/gu;

/** The numeric fields of a passage, with their inclusive ranges in knots and metres. */
export const PASSAGE_FIELDS = {
  speedKn: { quantity: 'speed', min: 0.5, max: 40 },
  maxWindKn: { quantity: 'speed', min: 1, max: 100 },
  maxWaveM: { quantity: 'depth', min: 0.1, max: 20 },
} as const;

export type PassageField = keyof typeof PASSAGE_FIELDS;

const waypointSchema = positionSchema.extend({ name: z.string() });

export const passageSchema = z.object({
  id: z.string(),
  /** May be empty, as may a waypoint's. */
  name: z.string(),
  departAtMs: z.number(),
  speedKn: z.number().min(PASSAGE_FIELDS.speedKn.min).max(PASSAGE_FIELDS.speedKn.max),
  maxWindKn: z.number().positive(),
  maxWaveM: z.number().positive(),
  /** In sailing order. */
  waypoints: z.array(waypointSchema).min(MIN_WAYPOINT_COUNT).max(MAX_WAYPOINT_COUNT),
  createdAtMs: z.number(),
  updatedAtMs: z.number(),
});

export type Waypoint = z.infer<typeof waypointSchema>;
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
export function createWaypoint({ lat, lon }: Position, name = ''): Waypoint {
  return { name: normalizeName(name), lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}
