import type { Category } from '../category';
import { formatPercent } from '../text/formatNumbers';

export interface Score {
  correctCount: number;
  totalCount: number;
}

export interface CategoryScore extends Score {
  category: Category;
}

/** The accuracy from which a practice score is shown as good: the mock exam's pass mark. */
export const TARGET_PERCENT = 70;
export const TARGET_ACCURACY = TARGET_PERCENT / 100;

/** Returns null if nothing was attempted. */
export function computeAccuracy({ correctCount, totalCount }: Score): number | null {
  return totalCount === 0 ? null : correctCount / totalCount;
}

/** Returns the number that `formatPercent` shows for `score`. */
export function computePercent(score: Score): number {
  return parseFloat(formatPercent(computeAccuracy(score) ?? 0));
}

/** Returns the further correct answers with which `score` would reach `passPercent`. */
export function countShortfall({ correctCount, totalCount }: Score, passPercent: number): number {
  return Math.max(0, Math.ceil((totalCount * passPercent) / 100) - correctCount);
}

export function sumScores(scores: readonly Score[]): Score {
  return {
    correctCount: scores.reduce((total, score) => total + score.correctCount, 0),
    totalCount: scores.reduce((total, score) => total + score.totalCount, 0),
  };
}

/** Returns the least accurate of the scores that contain a wrong answer. */
export function findWeakestScore<Item extends Score>(scores: readonly Item[]): Item | undefined {
  return scores
    .filter(score => score.correctCount < score.totalCount)
    .sort(
      (left, right) => left.correctCount / left.totalCount - right.correctCount / right.totalCount,
    )[0];
}
