import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';
import type { Vessel } from '../lights/vessel';
import { shapeFormsSchema } from './shapeForm';

export const shapeRecordSchema = z.object({
  id: z.string(),
  ...defineBilingualFields('name', 'description'),
  citation: z.string(),
  group: z.enum(['single', 'combination']),
  /** From left to right. `dropInDiameters` is the distance below the highest hoist. */
  hoists: z
    .array(z.object({ forms: shapeFormsSchema, dropInDiameters: z.number().default(0) }))
    .min(1),
  /** The vessel on which the signal is drawn, and the bearing from which it reads best. */
  vesselId: z.string(),
  bearingDeg: z.number(),
});

export type ShapeRecord = z.infer<typeof shapeRecordSchema>;

export interface Shape extends ShapeRecord {
  vessel: Vessel;
}
