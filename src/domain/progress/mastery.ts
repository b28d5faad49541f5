import type { QuestionSummary } from '../quiz/question';
import { getQuestionStat, type QuestionStats } from './questionStats';
import { TARGET_ACCURACY } from './score';

/** Counts of questions by their latest answer. */
export interface Mastery {
  knownCount: number;
  missedCount: number;
  unseenCount: number;
  questionCount: number;
  /** `knownCount / questionCount`, so an unseen question counts like a missed one. */
  fraction: number;
}

function createMastery(counts: Omit<Mastery, 'questionCount' | 'fraction'>): Mastery {
  const questionCount = counts.knownCount + counts.missedCount + counts.unseenCount;
  return { ...counts, questionCount, fraction: counts.knownCount / Math.max(1, questionCount) };
}

export function computeMastery(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
): Mastery {
  const counts = { knownCount: 0, missedCount: 0, unseenCount: 0 };
  for (const question of questions) {
    const { seenCount, consecutiveCorrectCount } = getQuestionStat(stats, question.id);
    if (seenCount === 0) counts.unseenCount++;
    else if (consecutiveCorrectCount === 0) counts.missedCount++;
    else counts.knownCount++;
  }
  return createMastery(counts);
}

/** `masteries` must be of disjoint sets of questions. */
export function sumMasteries(masteries: readonly Mastery[]): Mastery {
  const counts = { knownCount: 0, missedCount: 0, unseenCount: 0 };
  for (const { knownCount, missedCount, unseenCount } of masteries) {
    counts.knownCount += knownCount;
    counts.missedCount += missedCount;
    counts.unseenCount += unseenCount;
  }
  return createMastery(counts);
}

export type MasteryStatus = 'mastered' | 'needsReview';

/** A subject needs review if the known share of its seen questions is below the practice target. */
export function getMasteryStatus({
  fraction,
  knownCount,
  missedCount,
}: Mastery): MasteryStatus | undefined {
  if (fraction === 1) return 'mastered';
  return knownCount < TARGET_ACCURACY * (knownCount + missedCount) ? 'needsReview' : undefined;
}
