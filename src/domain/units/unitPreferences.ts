import { z } from 'zod';

export const unitPreferencesSchema = z.object({
  speed: z.enum(['kn', 'kmh', 'mps', 'mph']),
  distance: z.enum(['nm', 'km', 'mi']),
  depth: z.enum(['m', 'ft', 'fathom']),
  pressure: z.enum(['hpa', 'inhg', 'mmhg']),
});

export type UnitPreferences = z.infer<typeof unitPreferencesSchema>;
export type Quantity = keyof UnitPreferences;

export const QUANTITIES = unitPreferencesSchema.keyof().options;

export const DEFAULT_UNITS: UnitPreferences = {
  speed: 'kn',
  distance: 'nm',
  depth: 'm',
  pressure: 'hpa',
};
