import { z } from 'zod';

export const attemptSchema = z.object({
  id: z.string(),
  questionId: z.string(),
  isCorrect: z.boolean(),
  answeredAtMs: z.number(),
  mode: z.enum(['category', 'rule', 'custom', 'timed', 'weak', 'exam', 'challenge']),
});

/** One answer to one question. */
export type Attempt = z.infer<typeof attemptSchema>;
