import { openAppStore } from '../../../src/store/openAppStore';
import { READ_RETRY_DELAY_MS } from '../../../src/store/persistence/startLoading';
import { requestErasure } from '../../../src/store/persistence/storageStatusSlice';
import { resetProgress } from '../../../src/store/rootReducer';
import { toggleBookmark } from '../../../src/store/study/bookmarksSlice';
import { markRuleRead } from '../../../src/store/study/readRulesSlice';
import { createTestServices } from '../../support/createTestServices';
import { openTestStore } from '../../support/openTestStore';
import { createStorage, failReads, readFixture } from '../../support/storage';

const VALUES = { readRuleIds: { version: 1, data: ['rule-5'] } };

beforeEach(() => jest.useFakeTimers());

async function loadStateAfterRestart(storage) {
  await jest.advanceTimersByTimeAsync(0);
  return (await openTestStore(storage)).getState();
}

describe('a read that fails once', () => {
  test('is retried before the app opens', async () => {
    const store = await openTestStore(failReads(createStorage(VALUES), 'readRuleIds', 1));

    expect(store.getState()).toMatchObject({
      readRuleIds: ['rule-5'],
      storageStatus: { readFailures: [] },
    });
  });

  test('is logged', async () => {
    const services = createTestServices({
      storage: failReads(createStorage(VALUES), 'readRuleIds', 1),
    });

    await openAppStore(services);

    expect(services.logger.getEntries()).toMatchObject([{ operation: 'storage.read' }]);
  });
});

describe.each(['getItem', 'getAllKeys'])('when %s works again after start-up', methodName => {
  async function recoverAfterChange() {
    const storage = createStorage(VALUES);
    const readSpy = jest.spyOn(storage, methodName).mockRejectedValue(new Error('I/O error'));
    const store = await openTestStore(storage);
    store.dispatch(markRuleRead('rule-1'));
    await jest.advanceTimersByTimeAsync(2 * READ_RETRY_DELAY_MS);
    readSpy.mockRestore();
    await jest.advanceTimersByTimeAsync(READ_RETRY_DELAY_MS);
    return { storage, store };
  }

  test('the stored value and the change made meanwhile are both saved', async () => {
    const { storage } = await recoverAfterChange();

    expect((await loadStateAfterRestart(storage)).readRuleIds).toEqual(['rule-5', 'rule-1']);
  });

  test('the warning is withdrawn', async () => {
    const { store } = await recoverAfterChange();

    expect(store.getState().storageStatus.readFailures).toEqual([]);
  });
});

test('a bookmark added again while bookmarks were unreadable is kept', async () => {
  const storage = failReads(createStorage(readFixture('bookmarks.v1.json')), 'bookmarks');
  const store = await openTestStore(storage);
  store.dispatch(toggleBookmark({ type: 'rule', id: 'rule-15' }));

  storage.allowReads();
  await jest.advanceTimersByTimeAsync(READ_RETRY_DELAY_MS);

  expect(Object.keys(store.getState().bookmarks)).toEqual([
    'rule:rule-15',
    'term:power-driven-vessel',
  ]);
});

describe('a value that stays unreadable', () => {
  test('is replaced by what the app shows when the user erases it', async () => {
    const storage = createStorage(VALUES);
    const store = await openTestStore(failReads(storage, 'readRuleIds'));
    store.dispatch(markRuleRead('rule-1'));

    store.dispatch(requestErasure(['readRuleIds']));

    expect((await loadStateAfterRestart(storage)).readRuleIds).toEqual(['rule-1']);
  });

  test('does not return after a reset', async () => {
    const storage = createStorage(VALUES);
    const store = await openTestStore(failReads(storage, 'readRuleIds'));

    store.dispatch(resetProgress());

    expect((await loadStateAfterRestart(storage)).readRuleIds).toEqual([]);
  });
});

test('a reset is complete if the app is killed right after its first write', async () => {
  const storage = createStorage({ ...VALUES, ...readFixture('activity.v1.json') });
  const store = await openTestStore({ ...storage, removeMany: () => new Promise(() => {}) });

  store.dispatch(resetProgress());

  expect((await loadStateAfterRestart(storage)).activity).toEqual({});
});

describe('a value with one invalid item', () => {
  test('keeps the other items of an array', async () => {
    const storage = createStorage({ readRuleIds: { version: 1, data: ['rule-5', 7, 'rule-8'] } });
    await openTestStore(storage);

    expect((await loadStateAfterRestart(storage)).readRuleIds).toEqual(['rule-5', 'rule-8']);
  });

  test('keeps the history without a session of an unknown exam format', async () => {
    const values = readFixture('quizHistory.v1.json');
    const [session] = values['quizHistory/2027-01'].data;
    values['quizHistory/2027-01'].data.push({
      ...session,
      config: { mode: 'exam', formatId: 'x' },
    });

    const store = await openTestStore(createStorage(values));

    expect(store.getState().quizHistory['2027-01']).toMatchObject([session]);
  });

  test('keeps the other entries of a record', async () => {
    const { data } = readFixture('bookmarks.v1.json').bookmarks;
    const storage = createStorage({ bookmarks: { version: 1, data: { ...data, invalid: {} } } });

    expect((await openTestStore(storage)).getState().bookmarks).toEqual(data);
  });
});
