import type { z } from 'zod';
import type { unitPreferencesSchema } from './unitPreferencesSchema';

export type UnitPreferences = z.infer<typeof unitPreferencesSchema>;
export type Quantity = keyof UnitPreferences;

export const DEFAULT_UNITS: UnitPreferences = {
  speed: 'kn',
  distance: 'nm',
  depth: 'm',
  pressure: 'hpa',
};

export const QUANTITIES = Object.keys(DEFAULT_UNITS) as Quantity[];
