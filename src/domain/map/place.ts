import { z } from 'zod';
import { positionSchema } from '../geodesy/position';
import { defineBilingualFields } from '../languageSchema';

/** A name on the map. Its position is that of the label. */
export const placeSchema = positionSchema.extend({
  id: z.string(),
  kind: z.enum(['island', 'land', 'water']),
  ...defineBilingualFields('name'),
  /** A rough length, which only sets the scales at which the name is shown. */
  sizeNm: z.number().positive(),
});

/** The point at sea where the legs of the port `id` begin. It is not a pilot station. */
export const portApproachSchema = positionSchema.extend({ id: z.string() });

export type Place = z.infer<typeof placeSchema>;
export type PortApproach = z.infer<typeof portApproachSchema>;
