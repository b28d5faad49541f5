import { z } from 'zod';
import { defineBilingualFields } from '../languageSchema';
import { optionIndexSchema } from '../quiz/optionIndexSchema';
import { questionSchema } from '../quiz/questionSchema';
import { topicSchema } from '../quiz/questionSelectionSchema';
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
  // Results from release 1.0 lack the remaining fields.
  topic: topicSchema.optional().catch(undefined),
  options: questionSchema.shape.options.optional(),
  correctIndex: optionIndexSchema.optional(),
});

export type QuestionResult = z.infer<typeof questionResultSchema>;

/** `absent` is a question that the player was not asked, before joining or after leaving. */
const choiceSchema = z.union([optionIndexSchema, z.enum(['unanswered', 'absent'])]);

export type RecordedChoice = z.infer<typeof choiceSchema>;

const answerSheetSchema = z.object({
  nick: z.string(),
  /** Parallel to the results' `questions`. */
  choices: z.array(choiceSchema),
});

export type AnswerSheet = z.infer<typeof answerSheetSchema>;

export const challengeResultsSchema = z.object({
  reason: z.enum(['completed', 'host_ended', 'host_left', 'expired']),
  players: z.array(standingSchema),
  /** The questions that were closed, in the order asked. */
  questions: z.array(questionResultSchema),
  /** Highest score first. The host has every player's, and a player only their own. */
  answerSheets: z.array(answerSheetSchema).default([]),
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
