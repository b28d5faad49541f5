import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeStorage } from '../../dev/standIns/fakeStorage';
import { preferencesSchema } from '../../src/store/preferences/preferencesSchema';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/storage');

export const FIXTURE_FILE_NAMES = readdirSync(FIXTURE_DIRECTORY).sort();

function mapValues(record, convertValue) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convertValue(value)]),
  );
}

/** Returns stored values, each `{ version, data }`, by key. */
export function readFixture(fileName) {
  return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

/** Returns the values that this release stores. A preference that its fixture lacks is defaulted. */
export function readCurrentFixtures(formats) {
  const fixtures = formats.map(format =>
    readFixture(`${format.sliceName}.v${format.version}.json`),
  );
  const values = Object.assign({}, ...fixtures);
  values.preferences.data = preferencesSchema.parse(values.preferences.data);
  return values;
}

export function createStorage(values) {
  return createFakeStorage(mapValues(values, JSON.stringify));
}

/** Returns the stored values as `readFixture` does, without their `validatedBy` marks. */
export function parseStoredValues(storage) {
  return mapValues(storage.values, text => {
    const { version, data } = JSON.parse(text);
    return { version, data };
  });
}

/** Returns a view of `storage` whose first `failureCount` reads of `failingKey` reject. */
export function failReads(storage, failingKey, failureCount = Infinity) {
  let remainingCount = failureCount;
  return {
    ...storage,
    async getItem(key) {
      if (key === failingKey && remainingCount-- > 0) throw new Error('I/O error');
      return storage.getItem(key);
    },
    allowReads() {
      remainingCount = 0;
    },
  };
}
