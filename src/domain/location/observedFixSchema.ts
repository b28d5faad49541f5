import { z } from 'zod';
import { positionSchema } from '../geodesy/position';
import { RECEIVERS } from './observedFix';

export const receiverSchema = z.enum(RECEIVERS);

/** A stored `Fix`, with the means by which it was observed. */
export const observedFixSchema = positionSchema.extend({
  origin: z.enum([...RECEIVERS, 'typed', 'celestial']),
  timeMs: z.number(),
  accuracyM: z.number().min(0),
  sogKn: z.number().min(0).nullable(),
  cogDeg: z.number().min(0).max(360).nullable(),
});
