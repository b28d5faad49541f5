import { z } from 'zod';
import { defineBilingualFields } from '../language';
import { studyFigureSchema } from '../studyFigure';
import { standingSchema } from './standings';

/** Drops a figure of a kind that only a newer server knows, so that the text is still shown. */
export const receivedFigureSchema = studyFigureSchema.optional().catch(undefined);

const questionResultSchema = z.object({
  questionId: z.string(),
  citation: z.string(),
  figure: receivedFigureSchema,
  ...defineBilingualFields('prompt', 'answer'),
  correctCount: z.int(),
  /** The players who were asked, whether or not they answered. */
  totalCount: z.int(),
});

export type QuestionResult = z.infer<typeof questionResultSchema>;

export const challengeResultsSchema = z.object({
  reason: z.enum(['completed', 'host_ended', 'host_left', 'expired']),
  players: z.array(standingSchema),
  /** The questions that were closed, in the order asked. */
  questions: z.array(questionResultSchema),
});

export type ChallengeResults = z.infer<typeof challengeResultsSchema>;

/** Returns the questions that any player missed, least accurate first. */
export function listMissedQuestions(questions: readonly QuestionResult[]): QuestionResult[] {
  return questions
    .filter(question => question.correctCount < question.totalCount)
    .sort(
      (left, right) => left.correctCount / left.totalCount - right.correctCount / right.totalCount,
    );
}
