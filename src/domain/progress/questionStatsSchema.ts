import { z } from 'zod';

export const questionStatSchema = z.object({
  seenCount: z.int().min(0),
  wrongCount: z.int().min(0),
  /** Correct answers since the last wrong one. */
  consecutiveCorrectCount: z.int().min(0),
  lastWrongAtMs: z.number().nullable(),
});
