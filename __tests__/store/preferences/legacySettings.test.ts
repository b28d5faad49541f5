import { openAppStore } from '../../../src/store/openAppStore';
import { LEGACY_SETTINGS_FORMATS } from '../../../src/store/preferences/legacySettings';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { STORAGE_FORMATS } from '../../../src/store/storageFormats';
import { createTestServices } from '../../support/createTestServices';
import { createStorage, failReads, readCurrentFixtures, readFixture } from '../../support/storage';

const LEGACY_KEYS = LEGACY_SETTINGS_FORMATS.map(format => format.sliceName);
const LEGACY_VALUES = Object.assign({}, ...LEGACY_KEYS.map(key => readFixture(`${key}.v1.json`)));
const EXPECTED_PREFERENCES = readCurrentFixtures(STORAGE_FORMATS).preferences.data;

beforeEach(() => jest.useFakeTimers());

async function launchStore(storage, serviceOverrides = {}) {
  // The timers of the previous launch die with its process.
  jest.clearAllTimers();
  const store = await openAppStore(createTestServices({ storage, ...serviceOverrides }));
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function loadPreferences(storage, serviceOverrides) {
  return (await launchStore(storage, serviceOverrides)).getState().preferences;
}

test('the first launch has every setting', async () => {
  expect(await loadPreferences(createStorage(LEGACY_VALUES))).toEqual(EXPECTED_PREFERENCES);
});

test('the second launch has every setting', async () => {
  const storage = createStorage(LEGACY_VALUES);
  await launchStore(storage);

  expect(await loadPreferences(storage)).toEqual(EXPECTED_PREFERENCES);
});

test('the migration leaves one settings key', async () => {
  const storage = createStorage(LEGACY_VALUES);
  await launchStore(storage);

  // The fixture enables the daily forecast, whose scheduling stores `dailyForecastStatus`.
  expect(Object.keys(storage.values)).toEqual(['preferences', 'dailyForecastStatus']);
});

test('English chosen on an Arabic phone is kept', async () => {
  const storage = createStorage({ settings: { version: 1, data: { language: 'en' } } });
  const locale = { getLanguageCodes: () => ['ar'] };

  expect((await loadPreferences(storage, { locale })).language).toBe('en');
});

test('a field missing from a legacy value defaults alone', async () => {
  const settings = { version: 1, data: { ...LEGACY_VALUES.settings.data, theme: undefined } };

  expect(await loadPreferences(createStorage({ ...LEGACY_VALUES, settings }))).toEqual({
    ...EXPECTED_PREFERENCES,
    theme: 'system',
  });
});

describe.each([
  ['a kill', () => new Promise(() => {})],
  ['a full disk', () => Promise.reject(new Error('ENOSPC'))],
])('%s', (_name, interruptWrite) => {
  /** Returns the number of writes attempted, of which the first `allowedWriteCount` succeed. */
  async function migrateUntil(storage, allowedWriteCount) {
    let writeCount = 0;
    const limitWrites = write => argument =>
      ++writeCount > allowedWriteCount ? interruptWrite() : write(argument);
    const setMany = limitWrites(storage.setMany);
    await launchStore({ ...storage, setMany, removeMany: limitWrites(storage.removeMany) });
    return writeCount;
  }

  test('at any write of the migration loses nothing', async () => {
    const writeCount = await migrateUntil(createStorage(LEGACY_VALUES), Infinity);
    expect.hasAssertions();

    for (let allowedWriteCount = 0; allowedWriteCount < writeCount; allowedWriteCount++) {
      const storage = createStorage(LEGACY_VALUES);
      await migrateUntil(storage, allowedWriteCount);

      expect(await loadPreferences(storage)).toEqual(EXPECTED_PREFERENCES);
    }
  });
});

describe('a legacy key that is unreadable for a whole run', () => {
  test.each(LEGACY_KEYS)('migrates at the next launch: %s', async key => {
    const storage = createStorage(LEGACY_VALUES);
    await launchStore(failReads(storage, key));

    expect(await loadPreferences(storage)).toEqual(EXPECTED_PREFERENCES);
  });

  test('does not delay the other keys', async () => {
    const storage = failReads(createStorage(LEGACY_VALUES), 'radarSettings');

    expect((await loadPreferences(storage)).morse).toEqual(EXPECTED_PREFERENCES.morse);
  });

  test('does not undo a change made during that run', async () => {
    const storage = createStorage(LEGACY_VALUES);
    const store = await launchStore(failReads(storage, 'radarSettings'));
    store.dispatch(updatePreferences({ radar: { rangeNm: 24 } }));
    await jest.advanceTimersByTimeAsync(0);

    expect((await loadPreferences(storage)).radar).toEqual({
      ...EXPECTED_PREFERENCES.radar,
      rangeNm: 24,
    });
  });
});
