import { z } from 'zod';
import { positionSchema } from '../../domain/geodesy/position';
import { defineBilingualFields, languageSchema } from '../../domain/languageSchema';
import { morseSettingsSchema } from '../../domain/morse/morseSettings';
import { EXAM_IDS } from '../../domain/progress/plan/exam';
import { radarSettingsSchema } from '../../domain/radar/radarSettings';
import { unitPreferencesSchema } from '../../domain/units/unitPreferencesSchema';
import { shipProfileSchema } from '../../domain/vhf/shipProfile';
import { DEFAULT_PREFERENCES } from './defaultPreferences';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'night'] as const;
export const TEXT_SCALES = [0.9, 1, 1.2, 1.5, 2];
export const NEW_CARD_LIMITS = [10, 20, 40, 80];

const textScaleSchema = z.number().min(0.5).max(2);

const forecastLocationSchema = positionSchema.extend({
  /** A copy of the names, so that scheduling at start-up does not load the port catalog. */
  port: z.object(defineBilingualFields('name')).optional(),
});

const fieldsSchema = z.object({
  language: languageSchema,
  /** If true, questions are in English, and their explanations and key points in Arabic. */
  isBilingual: z.boolean(),
  theme: z.enum(THEME_PREFERENCES),
  textScale: textScaleSchema,
  hasSeenWelcome: z.boolean(),
  hasSeenToolsNotice: z.boolean(),
  hasSkippedExamPrompt: z.boolean(),
  units: unitPreferencesSchema,
  dailyForecast: z.object({
    isEnabled: z.boolean(),
    /** HH:mm in the device's zone. */
    time: z.iso.time({ precision: z.TimePrecision.Minute }),
    location: forecastLocationSchema.nullable(),
  }),
  buoyageSystem: z.enum(['A', 'B']),
  morse: morseSettingsSchema,
  radar: radarSettingsSchema,
  reader: z.object({
    /** The size of chapter text. Null follows the app's text size. */
    textScale: textScaleSchema.nullable(),
    hasSeenInstructorNotice: z.boolean(),
  }),
  shipProfile: shipProfileSchema,
  simulator: z.object({ isExamMode: z.boolean() }),
  /** The UTC offset chosen for the sky tools. Null follows the position. */
  skyOffsetMinutes: z.int().min(-720).max(840).nullable(),
  study: z.object({
    examId: z.enum(EXAM_IDS).nullable(),
    examDate: z.iso.date().nullable(),
    newCardLimit: z.int().positive(),
    includesGlossaryCards: z.boolean(),
  }),
  studyReminder: z.object({
    isEnabled: z.boolean(),
    /** HH:mm in the device's zone. */
    time: z.iso.time({ precision: z.TimePrecision.Minute }),
  }),
});

export type Preferences = z.infer<typeof fieldsSchema>;
export type ForecastLocation = z.infer<typeof forecastLocationSchema>;

/** Returns `schema` with each missing or invalid field, at any depth, parsed as its default. */
function addDefaults<Schema extends z.ZodObject>(
  schema: Schema,
  defaults: z.output<Schema>,
): z.ZodType<z.output<Schema>> {
  const fields = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => {
    const defaultValue = defaults[name] as z.output<z.ZodObject>;
    const fieldSchema = field instanceof z.ZodObject ? addDefaults(field, defaultValue) : field;
    return [name, fieldSchema.catch(defaultValue)];
  });
  return z.object(Object.fromEntries(fields)) as z.ZodType as z.ZodType<z.output<Schema>>;
}

/** A new field needs no migration, since a missing one takes its default. */
export const preferencesSchema = addDefaults(fieldsSchema, DEFAULT_PREFERENCES);
