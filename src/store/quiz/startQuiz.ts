import { nanoid } from '@reduxjs/toolkit';
import { examFormatCatalog, questionSummaryCatalog } from '../../catalog/questions';
import { createQuiz } from '../../domain/quiz/createQuiz';
import type { QuizConfig } from '../../domain/quiz/quiz';
import type { AppThunk } from '../createAppStore';
import { selectOpenExam, selectOpenQuizzes } from './quizSelectors';
import { removeQuiz, saveQuiz } from './quizzesSlice';

/**
 * Returns the id of the quiz to show. An open exam of the same format resumes. A new practice quiz
 * replaces the open one of its mode, whose answers are already in the statistics.
 */
export function startQuiz(config: QuizConfig): AppThunk<string> {
  return (dispatch, getState) => {
    if (config.mode === 'exam') {
      const openExam = selectOpenExam(getState(), config.formatId);
      if (openExam) return openExam.id;
    } else {
      const replacedQuiz = selectOpenQuizzes(getState()).find(
        quiz => quiz.config.mode === config.mode,
      );
      if (replacedQuiz) dispatch(removeQuiz(replacedQuiz.id));
    }

    const quiz = createQuiz(nanoid(), config, {
      bank: questionSummaryCatalog.listAll(),
      getExamFormat: examFormatCatalog.getById,
      stats: getState().questionStats,
      nowMs: Date.now(),
      random: Math.random,
    });
    dispatch(saveQuiz(quiz));
    return quiz.id;
  };
}
