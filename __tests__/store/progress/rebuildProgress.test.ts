import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { createRange } from '../../../src/domain/arrays';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import { ATTEMPTS_PER_SHARD, recordAttempts } from '../../../src/store/progress/recordAttempts';
import { recordActivity } from '../../../src/store/progress/streakSlice';
import { openTestStore } from '../../support/openTestStore';
import { failReads } from '../../support/storage';

const TOTALS_KEY = 'questionStats/rule-05';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 4, 12) }));

/** Opens the store, answers every 20 minutes, and returns the state once it is saved. */
async function answerQuestions(storage, answerCount) {
  const store = await openTestStore(storage);
  for (const index of createRange(answerCount)) {
    const answeredAtMs = Date.now() + 20 * MINUTE_MS;
    jest.setSystemTime(answeredAtMs);
    const answer = { questionId: `rule-05-00${1 + (index % 2)}`, isCorrect: index % 7 !== 0 };
    store.dispatch(
      recordAttempts([{ id: `quiz-${answeredAtMs}`, ...answer, answeredAtMs, mode: 'rule' }]),
    );
    store.dispatch(recordActivity(answeredAtMs));
  }
  await jest.advanceTimersByTimeAsync(0);
  return store.getState();
}

function loadState(storage) {
  return answerQuestions(storage, 0);
}

function sumSeenCounts({ questionStats }) {
  return Object.values(questionStats['rule-05']).reduce((sum, stat) => sum + stat.seenCount, 0);
}

test.each([
  ['questionStats', TOTALS_KEY],
  ['activity', 'activity/2027-01'],
])('corrupt %s is rebuilt from the archived and recent attempts', async (sliceName, key) => {
  const storage = createFakeStorage();
  const expectedState = await answerQuestions(storage, ATTEMPTS_PER_SHARD + 10);
  storage.values[key] = '{';

  expect((await loadState(storage))[sliceName]).toEqual(expectedState[sliceName]);
});

test('rebuilt totals raise no warning', async () => {
  const storage = createFakeStorage();
  await answerQuestions(storage, 10);
  storage.values[TOTALS_KEY] = '{';

  expect((await loadState(storage)).storageStatus.readFailures).toEqual([]);
});

test.each([1, Infinity])(
  'the totals count every attempt after %d failed reads',
  async failureCount => {
    const storage = createFakeStorage();
    await answerQuestions(storage, 10);
    await answerQuestions(failReads(storage, TOTALS_KEY, failureCount), 10);

    expect(sumSeenCounts(await loadState(storage))).toBe(20);
  },
);

test('valid totals that are behind the log are recounted', async () => {
  const storage = createFakeStorage();
  await answerQuestions(storage, 10);
  const staleText = storage.values[TOTALS_KEY];
  await answerQuestions(storage, 10);
  storage.values[TOTALS_KEY] = staleText;

  expect(sumSeenCounts(await loadState(storage))).toBe(20);
});

test('unreadable totals are not overwritten from a damaged log', async () => {
  const storage = createFakeStorage();
  await answerQuestions(storage, ATTEMPTS_PER_SHARD + 10);
  storage.values.recentAttempts = '{';
  await loadState(failReads(storage, TOTALS_KEY));

  expect(sumSeenCounts(await loadState(storage))).toBe(ATTEMPTS_PER_SHARD + 10);
});

describe('the streak', () => {
  async function answerOnDays(storages) {
    for (const storage of storages) {
      jest.setSystemTime(Date.now() + DAY_MS);
      await answerQuestions(storage, 1);
    }
  }

  test('is rebuilt from the activity when corrupt', async () => {
    const storage = createFakeStorage();
    await answerOnDays([storage, storage, storage]);
    storage.values.streak = '{';

    expect((await loadState(storage)).streak).toMatchObject({
      currentDayCount: 3,
      bestDayCount: 3,
    });
  });

  test('counts a day on which it was unreadable', async () => {
    const storage = createFakeStorage();
    await answerOnDays([storage, failReads(storage, 'streak'), storage]);

    expect((await loadState(storage)).streak.currentDayCount).toBe(3);
  });
});
