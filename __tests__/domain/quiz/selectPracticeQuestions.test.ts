import { createRange } from '../../../src/domain/arrays';
import { PRACTICE_QUESTION_COUNT } from '../../../src/domain/quiz/quiz';
import { selectPracticeQuestions } from '../../../src/domain/quiz/selectQuestions';
import { createSeededRandom } from '../../../src/domain/random';

const QUESTIONS = createRange(100).map(index => ({ id: `rule-19-${100 + index}` }));
const [UNSEEN_QUESTION, MISSED_QUESTION, ...KNOWN_QUESTIONS] = QUESTIONS;
const STATS = {
  'rule-19': {
    [MISSED_QUESTION.id]: { seenCount: 1, consecutiveCorrectCount: 0 },
    ...Object.fromEntries(
      KNOWN_QUESTIONS.map(({ id }) => [id, { seenCount: 1, consecutiveCorrectCount: 1 }]),
    ),
  },
};

test('unseen and missed questions come first', () => {
  const questions = selectPracticeQuestions(QUESTIONS, STATS, createSeededRandom(1));

  expect(new Set(questions.slice(0, 2))).toEqual(new Set([UNSEEN_QUESTION, MISSED_QUESTION]));
});

test('known questions fill the rest of the quiz', () => {
  const questions = selectPracticeQuestions(QUESTIONS, STATS, createSeededRandom(1));

  expect(new Set(questions).size).toBe(PRACTICE_QUESTION_COUNT);
});
