import { z } from 'zod';

export const clockReadingSchema = z.object({
  /** `Date.now()`, which the user can set. */
  wallMs: z.number(),
  /** `performance.now()`, which pauses during sleep and restarts with the device. */
  monotonicMs: z.number(),
});
