import { createSelector } from '@reduxjs/toolkit';
import { questionSummaryCatalog } from '../../catalog/questions';
import type { Quiz } from '../../domain/quiz/quiz';
import type { RootState } from '../rootReducer';

/** Selects the quizzes in progress, latest first. */
export const selectOpenQuizzes = createSelector(
  (state: RootState) => state.quizzes,
  quizzes =>
    Object.values(quizzes)
      .filter(quiz => quiz.finishedAtMs === null)
      .sort((left, right) => right.startedAtMs - left.startedAtMs),
);

export function selectOpenQuiz(state: RootState, quizId: string): Quiz | undefined {
  return selectOpenQuizzes(state).find(quiz => quiz.id === quizId);
}

export function selectOpenExam(state: RootState, formatId: string): Quiz | undefined {
  return selectOpenQuizzes(state).find(
    ({ config }) => config.mode === 'exam' && config.formatId === formatId,
  );
}

/** Selects the exams, then the practice quizzes, that are open or have an unseen result. */
export const selectPendingQuizzes = createSelector(
  (state: RootState) => state.quizzes,
  quizzes => {
    const pendingQuizzes = Object.values(quizzes)
      .filter(quiz => quiz.finishedAtMs === null || quiz.isResultPending)
      .sort((left, right) => right.startedAtMs - left.startedAtMs);
    return [
      ...pendingQuizzes.filter(({ config }) => config.mode === 'exam'),
      ...pendingQuizzes.filter(({ config }) => config.mode !== 'exam'),
    ];
  },
);

/** False if an update has removed one of the quiz's questions from the bank. */
export function hasAllQuestions(quiz: Quiz): boolean {
  return quiz.items.every(item => questionSummaryCatalog.findById(item.questionId));
}
