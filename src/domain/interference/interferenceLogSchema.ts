import { z } from 'zod';
import { positionSchema } from '../geodesy/position';
import { evidenceSchema } from './evidence';

export const interferenceEntrySchema = z.object({
  /** As first observed. */
  evidence: evidenceSchema,
  startMs: z.number(),
  /** Null while the evidence is current. */
  endMs: z.number().nullable(),
  /** The last good fix at `startMs`. */
  position: positionSchema.nullable(),
});
