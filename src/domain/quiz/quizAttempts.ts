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

/** Returns an attempt for each answered item. */
export function listExamAttempts(quiz: Quiz): Attempt[] {
  return quiz.items.flatMap(({ answer }, index) =>
    answer ? createAttempt(quiz, index, answer) : [],
  );
}
