import { z } from 'zod';

/** An instant, and its calendar date in the zone where the device then was. */
export const localTimeSchema = z.object({ date: z.iso.date(), timeMs: z.number() });

export const dayRunSchema = z.object({
  currentDayCount: z.int().min(0),
  lastAnswer: localTimeSchema.nullable(),
});

export const streakSchema = dayRunSchema.extend({
  bestDayCount: z.int().min(0),
  /** The run before the latest gap or clock change. It resumes if the clock is corrected. */
  previousRun: dayRunSchema.optional(),
});
