import { z } from 'zod';
import type { ParseResult } from '../parseResult';
import type { QuestionSummary } from '../quiz/question';
import { drawQuestions } from '../quiz/questionSelection';
import { questionSelectionSchema } from '../quiz/questionSelectionSchema';
import type { RandomSource } from '../random';
import { challengeSettingsSchema, MAX_QUESTION_COUNT } from './challengeSettings';

export const MAX_SET_NAME_LENGTH = 60;

/** The questions that a host has chosen for a lesson. */
export const questionSetSchema = z.object({
  /** What `questionIds` were drawn from, and where a further question comes from. */
  selection: questionSelectionSchema,
  questionIds: z.array(z.string()).max(MAX_QUESTION_COUNT),
  secondsPerQuestion: challengeSettingsSchema.shape.secondsPerQuestion,
});

export const savedQuestionSetSchema = questionSetSchema.extend({ name: z.string() });

export type QuestionSet = z.infer<typeof questionSetSchema>;
export type SavedQuestionSet = z.infer<typeof savedQuestionSetSchema>;

export function parseSetName(text: string): ParseResult<string, 'name_empty'> {
  const name = text.trim();
  return name === '' ? { ok: false, errorCode: 'name_empty' } : { ok: true, value: name };
}

/** Adds up to `questionCount` matching questions that are not yet in `set`. */
export function addQuestions(
  set: QuestionSet,
  questionCount: number,
  bank: readonly QuestionSummary[],
  random: RandomSource,
): QuestionSet {
  const candidates = bank.filter(({ id }) => !set.questionIds.includes(id));
  const addedQuestions = drawQuestions(candidates, { ...set.selection, questionCount }, {}, random);
  const questionIds = [...set.questionIds, ...addedQuestions.map(({ id }) => id)];
  return { ...set, questionIds: questionIds.slice(0, MAX_QUESTION_COUNT) };
}
