import { z } from 'zod';
import { getItemAt } from '../arrays';
import { categorySchema } from '../category';
import { SECOND_MS } from '../time';
import { optionIndexSchema } from './question';
import {
  DEFAULT_SELECTION,
  questionSelectionSchema,
  type QuestionSelection,
} from './questionSelection';
import type { Verdict } from './verdict';

export const TIMED_QUESTION_MS = 60 * SECOND_MS;

export const quizConfigSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('category'), category: categorySchema }),
  z.object({ mode: z.literal('rule'), ruleId: z.string() }),
  z.object({ mode: z.literal('custom'), selection: questionSelectionSchema }),
  z.object({ mode: z.literal('timed') }),
  z.object({ mode: z.literal('weak') }),
  z.object({ mode: z.literal('exam'), formatId: z.string() }),
]);

const quizItemSchema = z.object({
  questionId: z.string(),
  category: categorySchema,
  /** The question's option indexes, in the order shown. */
  optionOrder: z.array(optionIndexSchema),
  isFlagged: z.boolean(),
  answer: z
    .object({
      /** An index into the question's own options; null if its time ran out. */
      choice: optionIndexSchema.nullable(),
      isCorrect: z.boolean(),
      answeredAtMs: z.number(),
    })
    .nullable(),
});

export const quizSchema = z
  .object({
    id: z.string(),
    config: quizConfigSchema,
    items: z.array(quizItemSchema),
    currentIndex: z.int().min(0),
    startedAtMs: z.number(),
    /** The end of an exam, or of a timed quiz's open question. */
    deadlineMs: z.number().nullable(),
    finishedAtMs: z.number().nullable(),
    /** True from the end of the quiz until its result has been shown. */
    isResultPending: z.boolean(),
  })
  .refine(quiz => quiz.currentIndex < quiz.items.length, 'currentIndex is past the last item');

export type QuizConfig = z.infer<typeof quizConfigSchema>;
export type QuizItem = z.infer<typeof quizItemSchema>;
export type QuizAnswer = NonNullable<QuizItem['answer']>;
export type Quiz = z.infer<typeof quizSchema>;

export function createCustomConfig(selection: Partial<QuestionSelection>): QuizConfig {
  return { mode: 'custom', selection: { ...DEFAULT_SELECTION, ...selection } };
}

/** Parsing puts the keys in the schema's order, so equal configurations serialize alike. */
export function serializeConfig(config: QuizConfig): string {
  return JSON.stringify(quizConfigSchema.parse(config));
}

export function isPastDeadline(quiz: Quiz, nowMs: number): boolean {
  return quiz.deadlineMs !== null && nowMs >= quiz.deadlineMs;
}

export function countAnswers(quiz: Quiz): number {
  return quiz.items.filter(item => item.answer !== null).length;
}

/** A question whose time ran out has an `answer`, but no choice. */
export function hasChoice(item: QuizItem): boolean {
  return item.answer !== null && item.answer.choice !== null;
}

export function getItemVerdict(item: QuizItem): Verdict {
  if (!hasChoice(item)) return 'unanswered';
  return item.answer?.isCorrect ? 'correct' : 'wrong';
}

export function getCurrentItem(quiz: Quiz): QuizItem {
  return getItemAt(quiz.items, quiz.currentIndex);
}

export function isAtLastItem(quiz: Quiz): boolean {
  return quiz.currentIndex === quiz.items.length - 1;
}
