import { examFormatCatalog, questionSummaryCatalog } from '../../catalog/questions';
import { getCurrentItem, isPastDeadline, type Quiz, type QuizAnswer } from '../../domain/quiz/quiz';
import { createAttempt } from '../../domain/quiz/quizAttempts';
import { moveToItem, setCurrentAnswer, toggleCurrentFlag } from '../../domain/quiz/updateQuiz';
import { checkClock } from '../clock/checkClock';
import type { AppThunk } from '../createAppStore';
import { recordAttempts } from '../progress/recordAttempts';
import { recordActivity } from '../progress/streakSlice';
import { finishQuiz } from './finishQuiz';
import { selectOpenQuiz, selectOpenQuizzes } from './quizSelectors';
import { saveQuiz } from './quizzesSlice';

function saveAnswer(quiz: Quiz, answer: QuizAnswer): AppThunk {
  return dispatch => {
    dispatch(saveQuiz(setCurrentAnswer(quiz, answer)));
    if (quiz.config.mode !== 'exam' && answer.choice !== null) {
      dispatch(recordAttempts([createAttempt(quiz, quiz.currentIndex, answer)]));
    }
  };
}

/** Ends each exam whose time is up, and closes each timed question whose time is up. */
export function applyQuizDeadlines(): AppThunk {
  return (dispatch, getState) => {
    dispatch(checkClock());
    const nowMs = Date.now();
    for (const quiz of selectOpenQuizzes(getState())) {
      if (!isPastDeadline(quiz, nowMs)) continue;
      if (quiz.config.mode === 'exam') dispatch(finishQuiz(quiz.id));
      else dispatch(saveAnswer(quiz, { choice: null, isCorrect: false, answeredAtMs: nowMs }));
    }
  };
}

/** Answers the current question. Returns undefined if its time is up or its answer is final. */
export function answerQuestion(quizId: string, choice: number): AppThunk<QuizAnswer | undefined> {
  return (dispatch, getState) => {
    dispatch(applyQuizDeadlines());
    const quiz = selectOpenQuiz(getState(), quizId);
    if (!quiz) return undefined;
    const item = getCurrentItem(quiz);
    if (item.answer && quiz.config.mode !== 'exam') return undefined;

    const isCorrect = choice === questionSummaryCatalog.getById(item.questionId).correctIndex;
    const answer = { choice, isCorrect, answeredAtMs: Date.now() };
    dispatch(saveAnswer(quiz, answer));
    if (!item.answer) dispatch(recordActivity(answer.answeredAtMs));
    return answer;
  };
}

/** A quiz without going back moves only from an answered question to the next one. */
export function goToQuestion(quizId: string, index: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(checkClock());
    const quiz = selectOpenQuiz(getState(), quizId);
    if (!quiz) return;
    const { config, currentIndex } = quiz;
    const canGoBack =
      config.mode === 'exam' && examFormatCatalog.getById(config.formatId).canGoBack;
    if (canGoBack || (index === currentIndex + 1 && getCurrentItem(quiz).answer !== null)) {
      dispatch(saveQuiz(moveToItem(quiz, index, Date.now())));
    }
  };
}

export function toggleQuestionFlag(quizId: string): AppThunk {
  return (dispatch, getState) => {
    const quiz = selectOpenQuiz(getState(), quizId);
    if (quiz) dispatch(saveQuiz(toggleCurrentFlag(quiz)));
  };
}
