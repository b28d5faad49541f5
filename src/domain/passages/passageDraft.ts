import { z } from 'zod';
import { defineNumberField, TEXT_FIELD, type NumberField } from '../forms/fields';
import { HOUR_MS } from '../time';
import { convertUnits } from '../units/convertUnits';
import { DEFAULT_UNITS, type UnitPreferences } from '../units/unitPreferences';
import { unitPreferencesSchema } from '../units/unitPreferencesSchema';
import { importWarningSchema } from './importWarning';
import {
  MIN_WAYPOINT_COUNT,
  normalizeName,
  PASSAGE_FIELDS,
  passageSchema,
  waypointsSchema,
  type PassageField,
  type PassagePlan,
} from './passage';

const FIELD_FRACTION_DIGIT_COUNT = 2;

/** An unsaved edit, which may be invalid. */
export const passageDraftSchema = passageSchema.pick({ name: true, departAtMs: true }).extend({
  waypoints: waypointsSchema,
  /** The text of each numeric field, in `units`. */
  fieldTexts: z.object({ speedKn: z.string(), maxWindKn: z.string(), maxWaveM: z.string() }),
  /** Kept with the texts, so that a change in Settings does not change their meaning. */
  units: unitPreferencesSchema,
  /** Shown until the passage is saved. */
  importWarnings: z.array(importWarningSchema).optional(),
});

export type PassageDraft = z.infer<typeof passageDraftSchema>;

/** Returns a plan without waypoints that departs on the next whole hour. */
export function createEmptyPlan(nowMs: number): PassagePlan {
  const departAtMs = (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS;
  return { name: '', departAtMs, speedKn: 12, maxWindKn: 25, maxWaveM: 2.5, waypoints: [] };
}

export function convertToFieldUnit(
  value: number,
  field: PassageField,
  units: UnitPreferences,
): number {
  const { quantity } = PASSAGE_FIELDS[field];
  const convertedValue = convertUnits(quantity, value, DEFAULT_UNITS[quantity], units[quantity]);
  return Number(convertedValue.toFixed(FIELD_FRACTION_DIGIT_COUNT));
}

export function defineLimitedField(field: PassageField, units: UnitPreferences): NumberField {
  const { quantity, min, max } = PASSAGE_FIELDS[field];
  const limits = {
    min: convertToFieldUnit(min, field, units),
    max: convertToFieldUnit(max, field, units),
  };
  return { ...defineNumberField(limits), unit: units[quantity] };
}

/** The values of the numeric fields are in `units`. `parseDraft` converts them. */
export function definePassageFields(units: UnitPreferences) {
  return {
    name: TEXT_FIELD,
    speedKn: defineLimitedField('speedKn', units),
    maxWindKn: defineLimitedField('maxWindKn', units),
    maxWaveM: defineLimitedField('maxWaveM', units),
  };
}

export function createDraft(plan: PassagePlan, units: UnitPreferences): PassageDraft {
  const { name, departAtMs, waypoints } = plan;
  const formatField = (field: PassageField) =>
    String(convertToFieldUnit(plan[field], field, units));
  const fieldTexts = {
    speedKn: formatField('speedKn'),
    maxWindKn: formatField('maxWindKn'),
    maxWaveM: formatField('maxWaveM'),
  };
  return { name, departAtMs, waypoints, fieldTexts, units };
}

/** Converts a valid typed value to knots or metres. */
export function convertFromFieldUnit(
  typedValue: number,
  field: PassageField,
  units: UnitPreferences,
  savedValue?: number,
): number {
  // The text is rounded, so an unedited field keeps its saved value.
  if (savedValue && typedValue === convertToFieldUnit(savedValue, field, units)) return savedValue;
  const { quantity, min, max } = PASSAGE_FIELDS[field];
  const value = convertUnits(quantity, typedValue, units[quantity], DEFAULT_UNITS[quantity]);
  // A limit that was rounded in another unit can convert to just outside the range.
  return Math.min(Math.max(value, min), max);
}

function parseField(
  { fieldTexts, units }: PassageDraft,
  field: PassageField,
  savedPlan?: PassagePlan,
): number | null {
  const result = defineLimitedField(field, units).parse(fieldTexts[field]);
  return result.ok ? convertFromFieldUnit(result.value, field, units, savedPlan?.[field]) : null;
}

/** Returns null if a field is invalid or there are too few waypoints. */
export function parseDraft(draft: PassageDraft, savedPlan?: PassagePlan): PassagePlan | null {
  const { name, departAtMs, waypoints } = draft;
  const speedKn = parseField(draft, 'speedKn', savedPlan);
  const maxWindKn = parseField(draft, 'maxWindKn', savedPlan);
  const maxWaveM = parseField(draft, 'maxWaveM', savedPlan);
  if (speedKn === null || maxWindKn === null || maxWaveM === null) return null;
  if (waypoints.length < MIN_WAYPOINT_COUNT) return null;
  return { name: normalizeName(name), departAtMs, speedKn, maxWindKn, maxWaveM, waypoints };
}
