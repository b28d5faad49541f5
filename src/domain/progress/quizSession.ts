import { z } from 'zod';
import { quizConfigSchema } from '../quiz/quiz';

export const quizSessionSchema = z.object({
  id: z.string(),
  config: quizConfigSchema,
  startedAtMs: z.number(),
  finishedAtMs: z.number(),
  correctCount: z.int().min(0),
  totalCount: z.int().min(0),
  /** Null for a quiz without a pass mark. */
  isPassed: z.boolean().nullable(),
});

/** The permanent record of a finished quiz. */
export type QuizSession = z.infer<typeof quizSessionSchema>;
