import { z } from 'zod';
import { positionSchema } from '../geodesy/position';

export const RECEIVERS = ['ship', 'phone'] as const;
export const receiverSchema = z.enum(RECEIVERS);

export type Receiver = z.infer<typeof receiverSchema>;

/** A stored `Fix`, with the means by which it was observed. */
export const observedFixSchema = positionSchema.extend({
  origin: z.enum([...RECEIVERS, 'typed', 'celestial']),
  timeMs: z.number(),
  accuracyM: z.number().min(0),
  sogKn: z.number().min(0).nullable(),
  cogDeg: z.number().min(0).max(360).nullable(),
});

export type ObservedFix = z.infer<typeof observedFixSchema>;
