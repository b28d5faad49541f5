import { z } from 'zod';
import { defineFieldGroup } from '../../domain/defineFieldGroup';
import { positionSchema } from '../../domain/geodesy/position';
import { defineBilingualFields, languageSchema } from '../../domain/language';
import { morseSettingsSchema } from '../../domain/morse/morseSettings';
import { EXAM_IDS } from '../../domain/progress/plan/exam';
import { radarSettingsSchema } from '../../domain/radar/radarSettings';
import { DEFAULT_UNITS, unitPreferencesSchema } from '../../domain/units/unitPreferences';
import { shipProfileSchema } from '../../domain/vhf/shipProfile';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'night'] as const;
export const TEXT_SCALES = [0.9, 1, 1.2, 1.5, 2];
export const NEW_CARD_LIMITS = [10, 20, 40, 80];

const textScaleSchema = z.number().min(0.5).max(2);
const unitSchemas = unitPreferencesSchema.shape;

const forecastLocationSchema = positionSchema.extend({
  /** A copy of the names, so that scheduling at start-up does not load the port catalog. */
  port: z.object(defineBilingualFields('name')).optional(),
});

/**
 * Each field ends in `.catch(default)`, which replaces a missing or invalid value. A new field
 * therefore needs no migration.
 */
export const preferencesSchema = z.object({
  language: languageSchema.catch('en'),
  /** If true, questions are in English, and their explanations and key points in Arabic. */
  isBilingual: z.boolean().catch(false),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  textScale: textScaleSchema.catch(1),
  hasSeenWelcome: z.boolean().catch(false),
  hasSeenToolsNotice: z.boolean().catch(false),
  hasSkippedExamPrompt: z.boolean().catch(false),
  units: defineFieldGroup({
    speed: unitSchemas.speed.catch(DEFAULT_UNITS.speed),
    distance: unitSchemas.distance.catch(DEFAULT_UNITS.distance),
    depth: unitSchemas.depth.catch(DEFAULT_UNITS.depth),
    pressure: unitSchemas.pressure.catch(DEFAULT_UNITS.pressure),
  }),
  dailyForecast: defineFieldGroup({
    isEnabled: z.boolean().catch(false),
    /** HH:mm in the device's zone. */
    time: z.iso.time({ precision: z.TimePrecision.Minute }).catch('06:00'),
    location: forecastLocationSchema.nullable().catch(null),
  }),
  buoyageSystem: z.enum(['A', 'B']).catch('A'),
  morse: morseSettingsSchema,
  radar: radarSettingsSchema,
  reader: defineFieldGroup({
    /** The size of chapter text. Null follows the app's text size. */
    textScale: textScaleSchema.nullable().catch(null),
    hasSeenInstructorNotice: z.boolean().catch(false),
  }),
  shipProfile: shipProfileSchema,
  simulator: defineFieldGroup({ isExamMode: z.boolean().catch(false) }),
  /** The UTC offset chosen for the sky tools. Null follows the position. */
  skyOffsetMinutes: z.int().min(-720).max(840).nullable().catch(null),
  study: defineFieldGroup({
    examId: z.enum(EXAM_IDS).nullable().catch(null),
    examDate: z.iso.date().nullable().catch(null),
    newCardLimit: z.int().positive().catch(20),
    includesGlossaryCards: z.boolean().catch(false),
  }),
  studyReminder: defineFieldGroup({
    isEnabled: z.boolean().catch(false),
    /** HH:mm in the device's zone. */
    time: z.iso.time({ precision: z.TimePrecision.Minute }).catch('19:00'),
  }),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type ForecastLocation = z.infer<typeof forecastLocationSchema>;

// Generating zod's object parsers takes longer than this one parse.
export const DEFAULT_PREFERENCES = preferencesSchema.parse({}, { jitless: true });
