import {
  getCurrentItem,
  TIMED_QUESTION_MS,
  type Quiz,
  type QuizAnswer,
  type QuizItem,
} from './quiz';

function updateCurrentItem(quiz: Quiz, changes: Partial<QuizItem>): Quiz {
  const items = quiz.items.map((item, index) =>
    index === quiz.currentIndex ? { ...item, ...changes } : item,
  );
  return { ...quiz, items };
}

/** In a timed quiz the clock stops, so that the explanation can be read. */
export function setCurrentAnswer(quiz: Quiz, answer: QuizAnswer): Quiz {
  const deadlineMs = quiz.config.mode === 'timed' ? null : quiz.deadlineMs;
  return { ...updateCurrentItem(quiz, { answer }), deadlineMs };
}

export function toggleCurrentFlag(quiz: Quiz): Quiz {
  return updateCurrentItem(quiz, { isFlagged: !getCurrentItem(quiz).isFlagged });
}

/** In a timed quiz the new question's clock starts at `nowMs`. */
export function moveToItem(quiz: Quiz, index: number, nowMs: number): Quiz {
  if (!quiz.items[index]) throw new RangeError(`Quiz ${quiz.id} has no item at index ${index}`);
  const deadlineMs = quiz.config.mode === 'timed' ? nowMs + TIMED_QUESTION_MS : quiz.deadlineMs;
  return { ...quiz, currentIndex: index, deadlineMs };
}
