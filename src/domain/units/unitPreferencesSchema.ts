import { z } from 'zod';

export const unitPreferencesSchema = z.object({
  speed: z.enum(['kn', 'kmh', 'mps', 'mph']),
  distance: z.enum(['nm', 'km', 'mi']),
  depth: z.enum(['m', 'ft', 'fathom']),
  pressure: z.enum(['hpa', 'inhg', 'mmhg']),
});
