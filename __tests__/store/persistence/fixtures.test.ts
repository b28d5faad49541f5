import { createRange } from '../../../src/domain/arrays';
import { loadStoredState } from '../../../src/store/persistence/loadStoredState';
import { assembleSlices, parseStorageKey } from '../../../src/store/persistence/storageFormat';
import { READABLE_FORMATS, STORAGE_FORMATS } from '../../../src/store/storageFormats';
import { createTestServices } from '../../support/createTestServices';
import {
  createStorage,
  FIXTURE_FILE_NAMES,
  readCurrentFixtures,
  readFixture,
} from '../../support/storage';

function getLoadedValue(slices, key) {
  const { sliceName, shardId } = parseStorageKey(key);
  return shardId === '' ? slices[sliceName] : slices[sliceName]?.[shardId];
}

/** Reading the archives too proves that their stored shards still open. */
const EAGER_FORMATS = READABLE_FORMATS.map(format =>
  format.layout === 'archive' ? { ...format, layout: 'sharded' } : format,
);

const CURRENT_FIXTURE = readCurrentFixtures(STORAGE_FORMATS);
const CURRENT_KEYS = Object.keys(CURRENT_FIXTURE);

async function loadSlices(storage) {
  const { entries, readFailures } = await loadStoredState(
    createTestServices({ storage }),
    EAGER_FORMATS,
  );
  return { slices: assembleSlices(entries), readFailures };
}

test('every version of every stored slice has a fixture', () => {
  const expectedFileNames = READABLE_FORMATS.flatMap(({ sliceName, version }) =>
    createRange(version).map(index => `${sliceName}.v${index + 1}.json`),
  );
  expect(FIXTURE_FILE_NAMES).toEqual(expectedFileNames.sort());
});

test.each(FIXTURE_FILE_NAMES)('%s opens', async fileName => {
  const { readFailures } = await loadSlices(createStorage(readFixture(fileName)));
  expect(readFailures).toEqual([]);
});

test('a version 1 anchor watch keeps its times', async () => {
  const { slices } = await loadSlices(createStorage(readFixture('anchor.v1.json')));
  expect(slices.anchor.watch).toMatchObject({
    startedAtMs: 1799395200000,
    lastHeartbeatAtMs: 1799406720000,
  });
});

describe.each(CURRENT_KEYS)('the key %s', key => {
  async function loadWithTruncatedValue() {
    const storage = createStorage(CURRENT_FIXTURE);
    const truncatedText = storage.values[key].slice(0, -5);
    storage.values[key] = truncatedText;
    return { storage, truncatedText, ...(await loadSlices(storage)) };
  }

  test('loads with every field', async () => {
    const { slices } = await loadSlices(createStorage(CURRENT_FIXTURE));
    expect({ data: getLoadedValue(slices, key) }).toMatchObject({
      data: CURRENT_FIXTURE[key].data,
    });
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
