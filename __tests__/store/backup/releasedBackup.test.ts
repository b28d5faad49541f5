import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseBackup } from '../../../src/store/backup/backupFile';
import { requestRestore } from '../../../src/store/backup/backupStatusSlice';
import { exportBackup } from '../../../src/store/backup/exportBackup';
import { openAppStore } from '../../../src/store/openAppStore';
import { LEGACY_SETTINGS_FORMATS } from '../../../src/store/preferences/legacySettings';
import { STORAGE_FORMATS } from '../../../src/store/storageFormats';
import { createTestServices } from '../../support/createTestServices';
import { createStorage, failReads, readCurrentFixtures } from '../../support/storage';

/** Exported by commit ee4e726 from a phone that held every version 1 fixture. */
const FILE_TEXT = readFileSync(path.join(__dirname, '../../fixtures/backups/ee4e726.json'), 'utf8');
const { values: RELEASED_VALUES } = JSON.parse(FILE_TEXT);
const KEPT_KEYS = Object.keys(RELEASED_VALUES).filter(
  key => !LEGACY_SETTINGS_FORMATS.some(format => format.sliceName === key),
);

/** Fields whose value a migration converts. Each conversion has a test of its own. */
const CONVERTED_FIELD_NAMES = ['blockIndex'];

// Before the deadline of the file's exam, which would otherwise be handed in.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T04:15:00Z') }));

/** Returns the strings, numbers and booleans of `data`, which survive the renaming of a field. */
function listScalars(data) {
  if (typeof data !== 'object') return [data];
  return Object.entries(data ?? {}).flatMap(([name, value]) =>
    CONVERTED_FIELD_NAMES.includes(name) ? [] : listScalars(value),
  );
}

async function exportValues(store, { files }) {
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(exportBackup());
  return JSON.parse(files.shareTextFile.mock.lastCall[0].text).values;
}

async function restoreFile() {
  const services = createTestServices();
  const store = await openAppStore(services);
  store.dispatch(requestRestore(parseBackup(FILE_TEXT).value.entries));
  return exportValues(store, services);
}

async function upgradeApp() {
  const services = createTestServices({ storage: createStorage(RELEASED_VALUES) });
  return exportValues(await openAppStore(services), services);
}

describe.each([
  ['restoring a backup of release 1.0', restoreFile],
  ['upgrading from release 1.0', upgradeApp],
])('%s', (_name, loadValues) => {
  test('keeps every setting', async () => {
    expect((await loadValues()).preferences).toEqual(
      readCurrentFixtures(STORAGE_FORMATS).preferences,
    );
  });

  test.each(KEPT_KEYS)('keeps %s', async key => {
    const { data } = (await loadValues())[key];

    expect(listScalars(data)).toEqual(
      expect.arrayContaining(listScalars(RELEASED_VALUES[key].data)),
    );
  });
});

test('an export is refused while a settings key of release 1.0 is unreadable', async () => {
  const storage = failReads(createStorage(RELEASED_VALUES), 'studySettings');
  const store = await openAppStore(createTestServices({ storage }));

  await store.dispatch(exportBackup());

  expect(store.getState().backupStatus).toBe('export_incomplete');
});
