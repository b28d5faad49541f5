import { createRange } from '../../arrays';
import type { Category } from '../../category';
import { PRACTICE_QUESTION_COUNT } from '../../quiz/questionSelection';
import type { Readiness } from '../readiness';

export const QUIZ_MINUTES = 10;

/** An unread rule or chapter, or one quiz of questions that are not yet known. */
export interface WorkItem {
  kind: 'rule' | 'chapter' | 'quiz';
  id: string;
  category: Category;
  durationMinutes: number;
}

export function sumMinutes(items: readonly { durationMinutes: number }[]): number {
  return items.reduce((total, item) => total + item.durationMinutes, 0);
}

/**
 * Returns the work in the categories that the exam asks, by the marks left to gain. A category's
 * rules rank with its first quiz and its chapters with its last.
 */
export function rankWork({ categories }: Readiness, readings: readonly WorkItem[]): WorkItem[] {
  return categories
    .filter(({ weight }) => weight > 0)
    .flatMap(({ category, weight, knownCount, questionCount }) => {
      const unknownCount = questionCount - knownCount;
      const quizCount = Math.ceil(unknownCount / PRACTICE_QUESTION_COUNT);
      const computeGain = (quizIndex: number) =>
        (weight * (unknownCount - Math.max(0, quizIndex) * PRACTICE_QUESTION_COUNT)) /
        questionCount;
      const quiz: WorkItem = {
        kind: 'quiz',
        id: category,
        category,
        durationMinutes: QUIZ_MINUTES,
      };
      return [
        ...readings
          .filter(item => item.category === category)
          .map(item => ({ item, gain: computeGain(item.kind === 'rule' ? 0 : quizCount - 1) })),
        ...createRange(quizCount).map(index => ({ item: quiz, gain: computeGain(index) })),
      ];
    })
    .sort((left, right) => right.gain - left.gain)
    .map(({ item }) => item);
}

/** Returns the longest prefix of `items` that fits in `budgetMinutes`. */
export function takeWithinBudget(items: readonly WorkItem[], budgetMinutes: number): WorkItem[] {
  let totalMinutes = 0;
  return items.filter(item => (totalMinutes += item.durationMinutes) <= budgetMinutes);
}
