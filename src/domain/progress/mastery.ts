import type { QuestionSummary } from '../quiz/question';
import { getQuestionStat, type QuestionStats } from './questionStats';

/** Counts of questions by their latest answer. */
export interface Mastery {
  knownCount: number;
  missedCount: number;
  unseenCount: number;
  questionCount: number;
  /** `knownCount / questionCount`, so an unseen question counts like a missed one. */
  fraction: number;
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
  const questionCount = questions.length;
  return { ...counts, questionCount, fraction: counts.knownCount / Math.max(1, questionCount) };
}
