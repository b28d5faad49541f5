import { createRange } from '../../../src/domain/arrays';
import { createDraft } from '../../../src/domain/passages/passageDraft';
import { selectIsWatchArmed } from '../../../src/store/anchor/anchorSelectors';
import { armWatch } from '../../../src/store/anchor/anchorSlice';
import { requestRestore } from '../../../src/store/backup/backupStatusSlice';
import { exportBackup } from '../../../src/store/backup/exportBackup';
import { openAppStore } from '../../../src/store/openAppStore';
import { setPassageDraft } from '../../../src/store/passages/passageDraftsSlice';
import { selectFollowedPassage } from '../../../src/store/passages/passageSelectors';
import { deletePassage, savePassage } from '../../../src/store/passages/passagesSlice';
import { READ_RETRY_DELAY_MS } from '../../../src/store/persistence/startLoading';
import { addQuizSession } from '../../../src/store/progress/quizHistorySlice';
import { resetProgress } from '../../../src/store/rootReducer';
import { pruneWeatherCache } from '../../../src/store/weather/weatherCache';
import { createTestServices } from '../../support/createTestServices';
import { openTestStore } from '../../support/openTestStore';
import { createStorage, parseStoredValues, readFixture } from '../../support/storage';

const READ_DELAY_MS = 100;
const DEFERRED_KEY = 'quizHistory/2026-11';
const [SESSION] = readFixture('quizHistory.v2.json')['quizHistory/2027-01'].data;
const LATE_SESSION = { ...SESSION, id: 'late', finishedAtMs: Date.UTC(2026, 10, 15) };
const MONTHS = ['2027-01', '2026-11', '2026-12'];
const HISTORY_VALUES = Object.fromEntries(
  MONTHS.map(month => [`quizHistory/${month}`, { version: 2, data: [{ ...SESSION, id: month }] }]),
);

beforeEach(() => jest.useFakeTimers());

/** Opens a store whose read of `slowKey` has not ended. */
async function openDevice(values = HISTORY_VALUES, slowKey = DEFERRED_KEY) {
  const storage = createStorage(values);
  const readSlowKey = jest.fn(async () => storage.values[slowKey]);
  storage.getItem = async key => {
    if (key !== slowKey) return storage.values[key] ?? null;
    await new Promise(resolve => setTimeout(resolve, READ_DELAY_MS));
    return readSlowKey();
  };
  const services = createTestServices({ storage });
  return { ...services, readSlowKey, store: await openAppStore(services) };
}

function listStoredSessionIds(storage) {
  return parseStoredValues(storage)[DEFERRED_KEY].data.map(session => session.id);
}

function listHistoryKeys(values) {
  return Object.keys(values)
    .filter(key => key.startsWith('quizHistory/'))
    .sort();
}

test('start-up waits only for the latest months of the quiz history', async () => {
  const { store } = await openDevice();

  expect(Object.keys(store.getState().quizHistory)).toEqual(['2026-12', '2027-01']);
});

test('the other months follow without a warning or a write', async () => {
  const { store, storage } = await openDevice();
  const writeSpy = jest.spyOn(storage, 'setMany');

  await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

  expect(Object.keys(store.getState().quizHistory)).toHaveLength(MONTHS.length);
  expect(store.getState().storageStatus).toMatchObject({ deferredKeys: [], readFailures: [] });
  expect(writeSpy.mock.calls.flatMap(([values]) => listHistoryKeys(values))).toEqual([]);
});

test('an armed watch is saved without waiting for the deferred values', async () => {
  const { store, storage } = await openDevice();

  store.dispatch(armWatch({ lat: 25, lon: 55, radiusM: 50 }));
  await jest.advanceTimersByTimeAsync(0);

  const restartedStore = await openTestStore(createStorage(parseStoredValues(storage)));
  expect(selectIsWatchArmed(restartedStore.getState())).toBe(true);
});

test('a change to a deferred value is added to the stored one', async () => {
  const { store, storage } = await openDevice();

  store.dispatch(addQuizSession(LATE_SESSION));
  await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

  expect(listStoredSessionIds(storage)).toEqual(['2026-11', 'late']);
});

test('a change never overwrites a deferred value of a newer version', async () => {
  const newerValue = { version: 99, data: [] };
  const { store, storage } = await openDevice({ ...HISTORY_VALUES, [DEFERRED_KEY]: newerValue });

  store.dispatch(addQuizSession(LATE_SESSION));
  await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

  expect(parseStoredValues(storage)[DEFERRED_KEY]).toEqual(newerValue);
});

test('an unreadable deferred value is retried, and keeps the change made meanwhile', async () => {
  const { store, storage, readSlowKey } = await openDevice();
  const text = storage.values[DEFERRED_KEY];
  readSlowKey.mockRejectedValue(new Error('I/O error'));
  store.dispatch(addQuizSession(LATE_SESSION));
  await jest.advanceTimersByTimeAsync(READ_RETRY_DELAY_MS);

  readSlowKey.mockResolvedValue(text);
  await jest.advanceTimersByTimeAsync(READ_RETRY_DELAY_MS);

  expect(listStoredSessionIds(storage)).toEqual(['2026-11', 'late']);
});

test('a reset removes the loaded and the deferred values in one transaction', async () => {
  const { store, storage } = await openDevice();
  const writeSpy = jest.spyOn(storage, 'setMany');

  store.dispatch(resetProgress());
  await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

  expect(listHistoryKeys(writeSpy.mock.calls[0][0])).toEqual(listHistoryKeys(HISTORY_VALUES));
  expect(listHistoryKeys(storage.values)).toEqual([]);
});

test('a restore replaces the deferred values too', async () => {
  const { store, storage } = await openDevice();

  store.dispatch(requestRestore([]));
  await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

  expect(store.getState().quizHistory).toEqual({});
  expect(listHistoryKeys(storage.values)).toEqual([]);
});

test('an export waits for the deferred values', async () => {
  const { store, files } = await openDevice();

  void store.dispatch(exportBackup());
  await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

  const [file] = files.shareTextFile.mock.lastCall;
  expect(JSON.parse(file.text).values).toMatchObject(HISTORY_VALUES);
});

test.each(['sightLog.v1.json', 'passages.v2.json', 'passageDrafts.v2.json', 'plotting.v2.json'])(
  'start-up does not wait for the values of %s',
  async fileName => {
    const values = readFixture(fileName);
    const keys = Object.keys(values).sort();

    const { store } = await openDevice(values, keys[0]);

    expect(store.getState().storageStatus.deferredKeys).toEqual(keys);
  },
);

test('a missing streak is rebuilt from the deferred months too', async () => {
  jest.setSystemTime(new Date(2027, 0, 1, 12));
  const values = {
    'activity/2026-12': { version: 1, data: { '2026-12-30': 5, '2026-12-31': 5 } },
    'activity/2027-01': { version: 1, data: { '2027-01-01': 5 } },
  };
  const { store } = await openDevice(values, 'activity/2026-12');

  await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

  expect(store.getState().streak.currentDayCount).toBe(3);
});

describe('a deferred passage', () => {
  const [{ version, data }] = Object.values(readFixture('passages.v2.json'));

  function openPassages() {
    const values = readFixture('followedPassage.v1.json');
    values.followedPassage.data.passageId = '0';
    values['feedCache/passageWeather/0'] = { version: 1, data: [] };
    for (const id of createRange(9).map(String))
      values[`passages/${id}`] = { version, data: { ...data, id } };
    return openDevice(values, 'passages/0');
  }

  test('keeps its forecast', async () => {
    const { store } = await openPassages();

    store.dispatch(pruneWeatherCache());

    expect(Object.keys(store.getState().feedCache)).toEqual(['passageWeather/0']);
  });

  test('keeps its stored draft until its new version can be written', async () => {
    const { store, storage } = await openPassages();
    const passage = { ...data, id: '0', name: 'Renamed' };
    const draft = createDraft(passage, store.getState().preferences.units);
    store.dispatch(setPassageDraft({ passageId: '0', draft }));
    await jest.advanceTimersByTimeAsync(0);

    store.dispatch(savePassage(passage));
    await jest.advanceTimersByTimeAsync(0);
    expect(storage.values).toHaveProperty(['passageDrafts/0']);

    await jest.advanceTimersByTimeAsync(READ_DELAY_MS);
    expect(storage.values).not.toHaveProperty(['passageDrafts/0']);
    expect(parseStoredValues(storage)['passages/0'].data.name).toBe('Renamed');
  });

  test('does not restore another passage that was deleted before it loaded', async () => {
    const { store, storage } = await openPassages();
    store.dispatch(savePassage({ ...data, id: '8' }));

    store.dispatch(deletePassage('8'));
    await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

    expect(store.getState().passages).not.toHaveProperty('8');
    expect(storage.values).not.toHaveProperty(['passages/8']);
  });

  test('is still followed once it has loaded', async () => {
    const { store } = await openPassages();

    await jest.advanceTimersByTimeAsync(READ_DELAY_MS);

    expect(selectFollowedPassage(store.getState())).toMatchObject({ id: '0' });
  });
});
