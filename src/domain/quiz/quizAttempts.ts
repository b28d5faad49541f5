import { getItemAt } from '../arrays';
import type { Attempt } from '../progress/attempt';
import type { Quiz, QuizAnswer } from './quiz';

export function createAttempt(quiz: Quiz, itemIndex: number, answer: QuizAnswer): Attempt {
  return {
    id: `${quiz.id}-${itemIndex}`,
    questionId: getItemAt(quiz.items, itemIndex).questionId,
    isCorrect: answer.isCorrect,
    answeredAtMs: answer.answeredAtMs,
    mode: quiz.config.mode,
  };
}

/** Returns an attempt for every item. An unanswered one is wrong as of `finishedAtMs`. */
export function listExamAttempts(quiz: Quiz, finishedAtMs: number): Attempt[] {
  const missingAnswer = { choice: null, isCorrect: false, answeredAtMs: finishedAtMs };
  return quiz.items.map((item, index) => createAttempt(quiz, index, item.answer ?? missingAnswer));
}
