import type { z } from 'zod';
import { groupItems } from '../arrays';
import { CATEGORIES } from '../category';
import { getQuestionSubject, type QuestionSummary } from '../quiz/question';
import { DAY_MS } from '../time';
import type { Attempt } from './attempt';
import type { questionStatSchema } from './questionStatsSchema';
import type { CategoryScore, Score } from './score';

const RECENT_MISS_MS = 7 * DAY_MS;

export type QuestionStat = z.infer<typeof questionStatSchema>;

/** Running totals by subject, then by question id, so that an answer rewrites one small group. */
export type QuestionStats = Record<string, Record<string, QuestionStat>>;

const UNSEEN_STAT: QuestionStat = {
  seenCount: 0,
  wrongCount: 0,
  consecutiveCorrectCount: 0,
  lastWrongAtMs: null,
};

export function getQuestionStat(stats: QuestionStats, questionId: string): QuestionStat {
  return stats[getQuestionSubject(questionId)]?.[questionId] ?? UNSEEN_STAT;
}

export function applyAttempt(stat: QuestionStat, attempt: Attempt): QuestionStat {
  const seenCount = stat.seenCount + 1;
  if (attempt.isCorrect) {
    return { ...stat, seenCount, consecutiveCorrectCount: stat.consecutiveCorrectCount + 1 };
  }
  return {
    seenCount,
    wrongCount: stat.wrongCount + 1,
    consecutiveCorrectCount: 0,
    lastWrongAtMs: attempt.answeredAtMs,
  };
}

/** True if the latest answer was wrong. */
export function isUncorrectedMiss(stat: QuestionStat): boolean {
  return stat.seenCount > 0 && stat.consecutiveCorrectCount === 0;
}

export function isRecentlyMissed(stat: QuestionStat, nowMs: number): boolean {
  return stat.lastWrongAtMs !== null && nowMs - stat.lastWrongAtMs <= RECENT_MISS_MS;
}

/** Returns the correct answers and the attempts over `questions`. */
function sumAttempts(questions: readonly QuestionSummary[], stats: QuestionStats): Score {
  const score = { correctCount: 0, totalCount: 0 };
  for (const question of questions) {
    const { seenCount, wrongCount } = getQuestionStat(stats, question.id);
    score.correctCount += seenCount - wrongCount;
    score.totalCount += seenCount;
  }
  return score;
}

export function sumAttemptsByCategory(
  bank: readonly QuestionSummary[],
  stats: QuestionStats,
): (CategoryScore & { questionCount: number })[] {
  const questionsByCategory = groupItems(bank, question => question.category);
  return CATEGORIES.map(category => {
    const questions = questionsByCategory.get(category) ?? [];
    return { category, questionCount: questions.length, ...sumAttempts(questions, stats) };
  });
}
