import { createSelector } from '@reduxjs/toolkit';
import { examFormatCatalog, questionSummaryCatalog } from '../../catalog/questions';
import { ruleHeadingCatalog } from '../../catalog/rules';
import { groupItems } from '../../domain/arrays';
import { computeMastery } from '../../domain/progress/mastery';
import { getExamFormatId } from '../../domain/progress/plan/exam';
import { sumAttemptsByCategory } from '../../domain/progress/questionStats';
import { computeReadiness } from '../../domain/progress/readiness';
import { countCurrentStreakDays } from '../../domain/progress/streak';
import { getLocalDate } from '../../domain/time';
import type { RootState } from '../rootReducer';

export const selectCategoryScores = createSelector(
  (state: RootState) => state.questionStats,
  stats => sumAttemptsByCategory(questionSummaryCatalog.listAll(), stats),
);

export const selectReadiness = createSelector(
  (state: RootState) => state.questionStats,
  (state: RootState) => getExamFormatId(state.preferences.study.examId),
  (stats, formatId) =>
    computeReadiness(questionSummaryCatalog.listAll(), stats, examFormatCatalog.getById(formatId)),
);

export const selectRuleMasteries = createSelector(
  (state: RootState) => state.questionStats,
  stats => {
    const questionsByRuleId = groupItems(questionSummaryCatalog.listAll(), ({ ruleId }) => ruleId);
    return ruleHeadingCatalog
      .listAll()
      .map(rule => ({ rule, ...computeMastery(questionsByRuleId.get(rule.id) ?? [], stats) }));
  },
);

/** Selects every finished quiz, latest first. */
export const selectQuizSessions = createSelector(
  (state: RootState) => state.quizHistory,
  history =>
    Object.values(history)
      .flat()
      .sort((left, right) => right.finishedAtMs - left.finishedAtMs),
);

/** Selects the finished exams of one format, earliest first. */
export const selectExamSessions = createSelector(
  selectQuizSessions,
  (_state: RootState, formatId: string) => formatId,
  (sessions, formatId) =>
    sessions
      .filter(({ config }) => config.mode === 'exam' && config.formatId === formatId)
      .reverse(),
);

export function selectStreakDayCount(state: RootState, nowMs: number): number {
  return countCurrentStreakDays(state.streak, { timeMs: nowMs, date: getLocalDate(nowMs) });
}
