import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { computeClockRollbackMs } from '../../../src/domain/clockReading';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { checkClock } from '../../../src/store/clock/checkClock';
import { startOral } from '../../../src/store/oral/playOral';
import { answerQuestion } from '../../../src/store/quiz/playQuiz';
import { startQuiz } from '../../../src/store/quiz/startQuiz';
import { openTestStore } from '../../support/openTestStore';

const MOCK_EXAM = { mode: 'exam', formatId: 'mock' };

beforeEach(() => jest.useFakeTimers());

function setClockBack(rollbackMs) {
  jest.setSystemTime(Date.now() - rollbackMs);
}

test.each([10, 50, 600])('a rollback of %d minutes adds no time to an exam', async minutes => {
  const { dispatch, getState } = await openTestStore();
  const quizId = dispatch(startQuiz(MOCK_EXAM));
  jest.advanceTimersByTime(50 * MINUTE_MS);

  setClockBack(minutes * MINUTE_MS);
  dispatch(checkClock());

  expect(getState().quizzes[quizId].deadlineMs - Date.now()).toBe(10 * MINUTE_MS);
});

test('a rollback does not reopen an expired exam', async () => {
  const { dispatch } = await openTestStore();
  const quizId = dispatch(startQuiz(MOCK_EXAM));
  jest.advanceTimersByTime(61 * MINUTE_MS);

  setClockBack(30 * MINUTE_MS);

  expect(dispatch(answerQuestion(quizId, 0))).toBeUndefined();
});

test('a rollback while the app is closed adds no time to an exam', async () => {
  const storage = createFakeStorage();
  const quizId = (await openTestStore(storage)).dispatch(startQuiz(MOCK_EXAM));
  await jest.advanceTimersByTimeAsync(50 * MINUTE_MS);

  setClockBack(HOUR_MS);
  const { getState } = await openTestStore(storage);

  expect(getState().quizzes[quizId].deadlineMs - Date.now()).toBe(10 * MINUTE_MS);
});

test('a rollback before an exam starts takes no time from it', async () => {
  const { dispatch, getState } = await openTestStore();
  dispatch(checkClock());
  setClockBack(HOUR_MS);

  const quizId = dispatch(startQuiz(MOCK_EXAM));
  dispatch(checkClock());

  expect(getState().quizzes[quizId].deadlineMs - Date.now()).toBe(HOUR_MS);
});

test('a rollback adds no time to a mock oral', async () => {
  const { dispatch, getState } = await openTestStore();
  dispatch(startOral('mock'));
  jest.advanceTimersByTime(15 * MINUTE_MS);

  setClockBack(HOUR_MS);
  dispatch(checkClock());

  expect(getState().oral.sessions.mock.deadlineMs - Date.now()).toBe(5 * MINUTE_MS);
});

test.each([
  ['sleep', { wallMs: 19_000, monotonicMs: 6000 }, 0],
  ['a reboot', { wallMs: 19_000, monotonicMs: 100 }, 0],
  ['a reboot with an earlier clock', { wallMs: 7000, monotonicMs: 100 }, 3000],
])('computes the rollback across %s', (_description, reading, expectedRollbackMs) => {
  expect(computeClockRollbackMs({ wallMs: 10_000, monotonicMs: 5000 }, reading)).toBe(
    expectedRollbackMs,
  );
});
