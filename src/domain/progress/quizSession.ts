import { z } from 'zod';
import { quizConfigSchema } from '../quiz/quizSchema';
import type { Attempt } from './attempt';

export const quizSessionSchema = z.object({
  id: z.string(),
  config: quizConfigSchema,
  startedAtMs: z.number(),
  finishedAtMs: z.number(),
  correctCount: z.int().min(0),
  totalCount: z.int().min(0),
  /** Null for a quiz without a pass mark. */
  isPassed: z.boolean().nullable(),
  /** Marks an exam of release 1.0 until its unanswered items are removed from the attempt log. */
  hasUnansweredAttempts: z.literal(true).optional(),
});

/** The permanent record of a finished quiz. */
export type QuizSession = z.infer<typeof quizSessionSchema>;

/** Release 1.0 logged each unanswered item of an exam as wrong, at the instant the exam ended. */
export function isUnansweredAttempt(attempt: Attempt, exam: QuizSession): boolean {
  return (
    !attempt.isCorrect &&
    attempt.answeredAtMs === exam.finishedAtMs &&
    attempt.id.startsWith(`${exam.id}-`)
  );
}
