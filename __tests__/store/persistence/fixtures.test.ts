import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { createRange } from '../../../src/domain/arrays';
import { loadStoredState } from '../../../src/store/persistence/loadStoredState';
import { parseStorageKey } from '../../../src/store/persistence/storageFormat';
import { STORAGE_FORMATS } from '../../../src/store/storageFormats';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/storage');

function readFixture(fileName) {
  return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

function createStorage(fixture) {
  const entries = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return createFakeStorage(Object.fromEntries(entries));
}

function getLoadedValue(slices, key) {
  const { sliceName, shardId } = parseStorageKey(key);
  return shardId === '' ? slices[sliceName] : slices[sliceName]?.[shardId];
}

/** Reading the archives too proves that their stored shards still open. */
const EAGER_FORMATS = STORAGE_FORMATS.map(format =>
  format.layout === 'archive' ? { ...format, layout: 'sharded' } : format,
);

const CURRENT_FIXTURE = Object.assign(
  {},
  ...STORAGE_FORMATS.map(format => readFixture(`${format.sliceName}.v${format.version}.json`)),
);
const CURRENT_KEYS = Object.keys(CURRENT_FIXTURE);

test('every version of every stored slice has a fixture', () => {
  const expectedFileNames = STORAGE_FORMATS.flatMap(({ sliceName, version }) =>
    createRange(version).map(index => `${sliceName}.v${index + 1}.json`),
  );
  expect(readdirSync(FIXTURE_DIRECTORY).sort()).toEqual(expectedFileNames.sort());
});

test.each(readdirSync(FIXTURE_DIRECTORY))('%s opens', async fileName => {
  const { readFailures } = await loadStoredState(
    createStorage(readFixture(fileName)),
    EAGER_FORMATS,
  );
  expect(readFailures).toEqual([]);
});

describe.each(CURRENT_KEYS)('the key %s', key => {
  async function loadWithTruncatedValue() {
    const storage = createStorage(CURRENT_FIXTURE);
    const truncatedText = storage.values[key].slice(0, -5);
    storage.values[key] = truncatedText;
    return { storage, truncatedText, ...(await loadStoredState(storage, EAGER_FORMATS)) };
  }

  test('loads with every field', async () => {
    const { slices } = await loadStoredState(createStorage(CURRENT_FIXTURE), EAGER_FORMATS);
    expect(getLoadedValue(slices, key)).toEqual(CURRENT_FIXTURE[key].data);
  });

  test('moves to a recovery key when corrupt', async () => {
    const { storage, truncatedText } = await loadWithTruncatedValue();
    const recoveryKey = Object.keys(storage.values).find(name =>
      name.startsWith(`recovery/${key}/`),
    );
    expect(storage.values[recoveryKey]).toBe(truncatedText);
  });

  test('is the only one lost when corrupt', async () => {
    const { slices } = await loadWithTruncatedValue();
    expect(CURRENT_KEYS.filter(name => getLoadedValue(slices, name) === undefined)).toEqual([key]);
  });
});
