import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';

/** A navigational star, with its Hipparcos position (ICRS) at epoch J2000.0. */
export const starSchema = z.strictObject({
  id: z.string().regex(/^[a-z-]+$/),
  ...defineBilingualFields('name'),
  /** Null for Polaris, which the Nautical Almanac does not number. */
  almanacNumber: z.int().min(1).max(57).nullable(),
  magnitude: z.number(),
  raDeg: z.number().min(0).lt(360),
  decDeg: z.number().min(-90).max(90),
  properMotionEastMasPerYear: z.number(),
  properMotionNorthMasPerYear: z.number(),
  parallaxMas: z.number().positive(),
});

export type Star = z.infer<typeof starSchema>;
