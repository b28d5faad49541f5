import { examFormatCatalog } from '../../catalog/questions';
import type { QuizSession } from '../../domain/progress/quizSession';
import type { Quiz } from '../../domain/quiz/quiz';
import { listExamAttempts } from '../../domain/quiz/quizAttempts';
import { gradeExam, scoreItems } from '../../domain/quiz/scoreQuiz';
import { checkClock } from '../clock/checkClock';
import type { AppThunk } from '../createAppStore';
import { addQuizSession } from '../progress/quizHistorySlice';
import { recordAttempts } from '../progress/recordAttempts';
import { selectOpenQuiz } from './quizSelectors';
import { removeQuiz, saveQuiz } from './quizzesSlice';

/** Older quizzes keep their score in the history, but not their questions. */
export const REVIEWABLE_QUIZ_COUNT = 20;

function createQuizSession(quiz: Quiz, finishedAtMs: number): QuizSession {
  const { id, config, items, startedAtMs } = quiz;
  const isPassed =
    config.mode === 'exam'
      ? gradeExam(items, examFormatCatalog.getById(config.formatId)).isPassed
      : null;
  return { id, config, startedAtMs, finishedAtMs, isPassed, ...scoreItems(items) };
}

function removeOldQuizzes(): AppThunk {
  return (dispatch, getState) => {
    const oldQuizzes = Object.values(getState().quizzes)
      .filter(quiz => !quiz.isResultPending)
      .flatMap(({ id, finishedAtMs }) => (finishedAtMs === null ? [] : { id, finishedAtMs }))
      .sort((left, right) => right.finishedAtMs - left.finishedAtMs)
      .slice(REVIEWABLE_QUIZ_COUNT - 1);
    for (const { id } of oldQuizzes) dispatch(removeQuiz(id));
  };
}

/** Scores an open quiz. An exam's answers reach the statistics only now, as they can change. */
export function finishQuiz(quizId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(checkClock());
    const quiz = selectOpenQuiz(getState(), quizId);
    if (!quiz) return;
    const finishedAtMs = Math.min(Date.now(), quiz.deadlineMs ?? Infinity);
    dispatch(removeOldQuizzes());
    dispatch(saveQuiz({ ...quiz, finishedAtMs, deadlineMs: null, isResultPending: true }));
    dispatch(addQuizSession(createQuizSession(quiz, finishedAtMs)));
    if (quiz.config.mode === 'exam') dispatch(recordAttempts(listExamAttempts(quiz)));
  };
}
