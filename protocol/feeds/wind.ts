import { z } from 'zod';
import { gridGeometrySchema } from '../../src/domain/weather/weatherGrid';

export const MAX_WIND_SAMPLE = 127;
export const UNKNOWN_WIND_SAMPLE = -128;

/** `u` (eastward) and `v` (northward) are Base64 of signed bytes, in units of `scaleKn`. */
export const encodedWindGridSchema = gridGeometrySchema
  .extend({
    fetchedAtMs: z.number(),
    validTimesMs: z.array(z.number()).min(2),
    scaleKn: z.number().positive(),
    u: z.string(),
    v: z.string(),
  })
  .refine(({ u, v, validTimesMs, rowCount, columnCount }) => {
    const expectedLength = 4 * Math.ceil((validTimesMs.length * rowCount * columnCount) / 3);
    return u.length === expectedLength && v.length === expectedLength;
  });

export type EncodedWindGrid = z.infer<typeof encodedWindGridSchema>;
