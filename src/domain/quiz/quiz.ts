import type { z } from 'zod';
import { getItemAt } from '../arrays';
import { SECOND_MS } from '../time';
import { DEFAULT_SELECTION, type QuestionSelection } from './questionSelection';
import { quizConfigSchema, type quizItemSchema, type quizSchema } from './quizSchema';
import type { Verdict } from './verdict';

export const TIMED_QUESTION_MS = 60 * SECOND_MS;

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
