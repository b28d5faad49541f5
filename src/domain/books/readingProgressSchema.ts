import { z } from 'zod';
import { readingPositionSchema } from './readingPosition';
import { readRangeSchema } from './readRanges';

export const chapterProgressSchema = z.object({
  position: readingPositionSchema,
  readRanges: z.array(readRangeSchema),
  /** The share of the chapter that `readRanges` cover. */
  readFraction: z.number().min(0).max(1),
  readAtMs: z.number(),
});
