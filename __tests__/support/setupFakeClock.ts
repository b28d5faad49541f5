import { createSeededRandom } from '../../src/domain/random';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8, 8) });
  // Quizzes and trainers draw their questions from it.
  Math.random = createSeededRandom(1);
});
