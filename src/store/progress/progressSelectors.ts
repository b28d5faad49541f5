import { createSelector } from '@reduxjs/toolkit';
import { questionSummaryCatalog } from '../../catalog/questions';
import { sumAttemptsByCategory } from '../../domain/progress/questionStats';
import { countCurrentStreakDays } from '../../domain/progress/streak';
import { getLocalDate } from '../../domain/time';
import type { RootState } from '../rootReducer';

export const selectCategoryScores = createSelector(
  (state: RootState) => state.questionStats,
  stats => sumAttemptsByCategory(questionSummaryCatalog.listAll(), stats),
);

/** Selects every finished quiz, latest first. */
export const selectQuizSessions = createSelector(
  (state: RootState) => state.quizHistory,
  history =>
    Object.values(history)
      .flat()
      .sort((left, right) => right.finishedAtMs - left.finishedAtMs),
);

export function selectStreakDayCount(state: RootState, nowMs: number): number {
  return countCurrentStreakDays(state.streak, { timeMs: nowMs, date: getLocalDate(nowMs) });
}
