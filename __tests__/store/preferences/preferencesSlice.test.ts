import { DEFAULT_PREFERENCES } from '../../../src/store/preferences/defaultPreferences';
import { updatePreferences } from '../../../src/store/preferences/preferencesSlice';
import { STORAGE_FORMATS } from '../../../src/store/storageFormats';
import { openTestStore } from '../../support/openTestStore';
import { createStorage, readCurrentFixtures } from '../../support/storage';

const { preferences: STORED_VALUE } = readCurrentFixtures(STORAGE_FORMATS);

beforeEach(() => jest.useFakeTimers());

/** Returns the path of every field and group, such as `morse.wordsPerMinute.lamp`. */
function listPaths(group) {
  return Object.entries(group).flatMap(([name, value]) => {
    const isGroup = typeof value === 'object' && value !== null && !Array.isArray(value);
    return [name, ...(isGroup ? listPaths(value).map(path => `${name}.${path}`) : [])];
  });
}

function replaceField(group, [name, ...otherNames], value) {
  const field = otherNames.length === 0 ? value : replaceField(group[name], otherNames, value);
  return { ...group, [name]: field };
}

function openStoreWith(data) {
  return openTestStore(createStorage({ preferences: { ...STORED_VALUE, data } }));
}

describe.each(listPaths(DEFAULT_PREFERENCES))('%s', path => {
  test.each([
    ['missing', undefined],
    ['invalid', [[]]],
  ])('defaults alone when %s', async (_name, storedField) => {
    const names = path.split('.');
    const defaultValue = names.reduce((group, name) => group[name], DEFAULT_PREFERENCES);

    const store = await openStoreWith(replaceField(STORED_VALUE.data, names, storedField));

    expect(store.getState().preferences).toEqual(
      replaceField(STORED_VALUE.data, names, defaultValue),
    );
  });
});

describe('updatePreferences', () => {
  test('keeps the siblings of a nested field', async () => {
    const store = await openStoreWith(STORED_VALUE.data);

    store.dispatch(updatePreferences({ morse: { wordsPerMinute: { lamp: 8 } } }));

    expect(store.getState().preferences).toEqual(
      replaceField(STORED_VALUE.data, ['morse', 'wordsPerMinute', 'lamp'], 8),
    );
  });

  test('replaces a nullable object whole', async () => {
    const store = await openStoreWith(STORED_VALUE.data);

    store.dispatch(updatePreferences({ dailyForecast: { location: { lat: 25, lon: 55 } } }));

    expect(store.getState().preferences.dailyForecast.location).toEqual({ lat: 25, lon: 55 });
  });

  test('keeps the identity of an unchanged group', async () => {
    const store = await openTestStore();
    const { units } = store.getState().preferences;

    store.dispatch(updatePreferences({ radar: { rangeNm: 24 } }));

    expect(store.getState().preferences.units).toBe(units);
  });
});
