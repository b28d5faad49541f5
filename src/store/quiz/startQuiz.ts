import { nanoid } from '@reduxjs/toolkit';
import { examFormatCatalog, questionSummaryCatalog } from '../../catalog/questions';
import { createQuiz } from '../../domain/quiz/createQuiz';
import { findResumableQuiz } from '../../domain/quiz/findResumableQuiz';
import { hasChoice, type QuizConfig } from '../../domain/quiz/quiz';
import type { AppThunk } from '../createAppStore';
import { applyQuizDeadlines } from './playQuiz';
import { hasAllQuestions, selectOpenQuizzes } from './quizSelectors';
import { removeQuiz, saveQuiz } from './quizzesSlice';

/**
 * Resumes the open quiz of `config` or creates one, and returns its id, or undefined if no
 * question matches. A new practice quiz replaces only those of its mode that have no answer.
 */
export function startQuiz(config: QuizConfig): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    dispatch(applyQuizDeadlines());
    const stats = getState().questionStats;
    const openQuizzes = selectOpenQuizzes(getState());
    const resumableQuiz = findResumableQuiz(openQuizzes.filter(hasAllQuestions), config, stats);
    if (resumableQuiz) return resumableQuiz.id;

    for (const {
      id,
      items,
      config: { mode },
    } of openQuizzes) {
      if (mode === config.mode && mode !== 'exam' && !items.some(hasChoice))
        dispatch(removeQuiz(id));
    }
    const quiz = createQuiz(nanoid(), config, {
      bank: questionSummaryCatalog.listAll(),
      getExamFormat: examFormatCatalog.getById,
      stats,
      nowMs: Date.now(),
      random: Math.random,
    });
    if (quiz.items.length === 0) return undefined;
    dispatch(saveQuiz(quiz));
    return quiz.id;
  };
}
