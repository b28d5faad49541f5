import fc from 'fast-check';
import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { parseBackup } from '../../../src/store/backup/backupFile';
import { BACKUP_FORMATS, isBackupKey } from '../../../src/store/backup/backupFormats';
import { requestRestore } from '../../../src/store/backup/backupStatusSlice';
import { exportBackup } from '../../../src/store/backup/exportBackup';
import { pickBackup } from '../../../src/store/backup/pickBackup';
import { openAppStore } from '../../../src/store/openAppStore';
import { WRITE_RETRY_DELAY_MS } from '../../../src/store/persistence/createWriteQueue';
import { READ_RETRY_DELAY_MS } from '../../../src/store/persistence/startLoading';
import { MAX_VALUE_BYTES, TOMBSTONE } from '../../../src/store/persistence/storageFormat';
import { dismissReadFailures } from '../../../src/store/persistence/storageStatusSlice';
import { STORAGE_FORMATS } from '../../../src/store/storageFormats';
import { markRuleRead } from '../../../src/store/study/readRulesSlice';
import { assertProperty } from '../../support/assertProperty';
import { createTestServices } from '../../support/createTestServices';
import {
  createStorage,
  failReads,
  parseStoredValues,
  readCurrentFixtures,
} from '../../support/storage';

const ALL_VALUES = readCurrentFixtures(STORAGE_FORMATS);
const BACKUP_VALUES = readCurrentFixtures(BACKUP_FORMATS);
const OTHER_VALUES = {
  readRuleIds: { version: 1, data: ['rule-40'] },
  'activity/2020-05': { version: 1, data: { '2020-05-01': 3 } },
  streak: BACKUP_VALUES.streak,
};

beforeEach(() => jest.useFakeTimers());

async function openStorage(storage) {
  const services = createTestServices({ storage });
  return { ...services, store: await openAppStore(services) };
}

/** Omits device-local values, which listeners write in response to restored settings. */
function parseBackupValues(storage) {
  const entries = Object.entries(parseStoredValues(storage));
  return Object.fromEntries(entries.filter(([key]) => isBackupKey(key)));
}

function openDevice(values) {
  return openStorage(createStorage(values));
}

async function loadStateAfterRestart({ storage }) {
  const services = createTestServices({ storage: createFakeStorage(storage.values) });
  return (await openAppStore(services)).getState();
}

async function exportText(device) {
  await device.store.dispatch(exportBackup());
  return device.files.shareTextFile.mock.lastCall[0].text;
}

async function exportFixtures() {
  return exportText(await openDevice(ALL_VALUES));
}

async function restoreText({ store, files }, text) {
  files.pickTextFile.mockResolvedValue({ ok: true, value: { name: 'backup.json', text } });
  const backup = await store.dispatch(pickBackup());
  if (backup) store.dispatch(requestRestore(backup.entries));
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
}

describe('export', () => {
  test('holds every value of user data, including archived attempts', async () => {
    const { values } = JSON.parse(await exportFixtures());

    expect(values).toEqual(BACKUP_VALUES);
    expect(Object.keys(values)).toContainEqual(expect.stringMatching(/^attemptArchive\//));
  });

  test.each(['sightLog', 'ownStations'])('holds %s, which the user typed', async key => {
    expect(JSON.parse(await exportFixtures()).values).toHaveProperty(key);
  });

  test('omits the secret of a challenge', async () => {
    expect(await exportFixtures()).not.toContain(
      ALL_VALUES.savedChallenge.data.membership.playerId,
    );
  });

  test('includes a change that failed to save', async () => {
    const device = await openDevice({});
    device.storage.setWritable(false);
    device.store.dispatch(markRuleRead('rule-9'));

    expect(JSON.parse(await exportText(device)).values.readRuleIds.data).toEqual(['rule-9']);
  });

  test.each(Object.keys(BACKUP_VALUES))('is whole after one failed read of %s', async key => {
    const device = await openStorage(failReads(createStorage(ALL_VALUES), key, 1));

    expect(JSON.parse(await exportText(device)).values).toEqual(BACKUP_VALUES);
  });

  describe.each(['passages/', 'attemptArchive/', 'preferences'])('with %s unreadable', prefix => {
    const key = Object.keys(BACKUP_VALUES).find(name => name.startsWith(prefix));
    const openFailingDevice = () => openStorage(failReads(createStorage(ALL_VALUES), key));

    test('is refused, even after the warning was dismissed', async () => {
      const { store, files } = await openFailingDevice();
      store.dispatch(dismissReadFailures('unreadable'));

      await store.dispatch(exportBackup());

      expect(store.getState().backupStatus).toBe('export_incomplete');
      expect(files.shareTextFile).not.toHaveBeenCalled();
    });

    test('is whole once the read succeeds', async () => {
      const device = await openFailingDevice();
      await device.store.dispatch(exportBackup());

      device.storage.allowReads();
      await jest.advanceTimersByTimeAsync(READ_RETRY_DELAY_MS);

      expect(JSON.parse(await exportText(device)).values).toEqual(BACKUP_VALUES);
    });
  });

  async function openAndCorruptShard() {
    const device = await openDevice({
      ...ALL_VALUES,
      'attemptArchive/corrupt': { version: 1, data: [] },
    });
    await device.storage.setMany({ 'attemptArchive/corrupt': '{' });
    return device;
  }

  test('is refused when it finds a corrupt archived shard', async () => {
    const { store } = await openAndCorruptShard();

    await store.dispatch(exportBackup());

    expect(store.getState()).toMatchObject({
      backupStatus: 'export_incomplete',
      storageStatus: { readFailures: [{ key: 'attemptArchive/corrupt', cause: 'corrupt' }] },
    });
  });

  test('succeeds once the corrupt shard has moved to a recovery key', async () => {
    const device = await openAndCorruptShard();
    await device.store.dispatch(exportBackup());

    expect(JSON.parse(await exportText(device)).values).toEqual(BACKUP_VALUES);
  });

  test('is refused if a restore would refuse a value as too large', async () => {
    const { store } = await openDevice({});
    store.dispatch(markRuleRead('x'.repeat(MAX_VALUE_BYTES)));
    await jest.advanceTimersByTimeAsync(0);

    await store.dispatch(exportBackup());

    expect(store.getState().backupStatus).toBe('export_too_large');
  });

  test('does not report the tombstone of an archived shard', async () => {
    const device = await openStorage(createFakeStorage({ 'attemptArchive/removed': TOMBSTONE }));

    await exportText(device);

    expect(device.store.getState().storageStatus.readFailures).toEqual([]);
  });

  test('reports a failure of the share sheet', async () => {
    const { store, files } = await openDevice({});
    files.shareTextFile.mockRejectedValue(new Error('ENOSPC'));

    await store.dispatch(exportBackup());

    expect(store.getState().backupStatus).toBe('export_failed');
  });
});

describe('restore', () => {
  test('leaves exactly the values of the file in storage', async () => {
    const device = await openDevice(OTHER_VALUES);

    await restoreText(device, await exportFixtures());

    expect(parseBackupValues(device.storage)).toEqual(BACKUP_VALUES);
  });

  test('replaces the state without a restart', async () => {
    const device = await openDevice(OTHER_VALUES);

    await restoreText(device, await exportFixtures());

    expect(JSON.parse(await exportText(device)).values).toEqual(BACKUP_VALUES);
  });

  test('accepts a file with a byte order mark', async () => {
    const device = await openDevice({});

    await restoreText(device, `\uFEFF${await exportFixtures()}`);

    expect(device.store.getState().backupStatus).toBe('restored');
  });

  test('changes nothing if the write fails', async () => {
    const device = await openDevice(OTHER_VALUES);
    device.storage.setWritable(false);

    await restoreText(device, await exportFixtures());

    expect(device.store.getState()).toMatchObject({
      backupStatus: 'restore_failed',
      readRuleIds: ['rule-40'],
    });
    expect(parseStoredValues(device.storage)).toEqual(OTHER_VALUES);
  });

  test('is complete if the app is killed right after the write', async () => {
    const device = await openDevice(OTHER_VALUES);
    device.storage.removeMany = () => new Promise(() => {});

    await restoreText(device, await exportFixtures());

    const { readRuleIds, activity, storageStatus } = await loadStateAfterRestart(device);
    expect(readRuleIds).toEqual(BACKUP_VALUES.readRuleIds.data);
    expect(activity).not.toHaveProperty('2020-05');
    expect(storageStatus.readFailures).toEqual([]);
  });

  test('is not overwritten by the retry of an earlier write', async () => {
    const device = await openDevice({});
    device.storage.setWritable(false);
    device.store.dispatch(markRuleRead('rule-40'));
    await jest.advanceTimersByTimeAsync(0);
    device.storage.setWritable(true);

    await restoreText(device, await exportFixtures());

    expect(parseBackupValues(device.storage)).toEqual(BACKUP_VALUES);
  });

  test('resumes saving a key that had failed to load', async () => {
    const device = await openDevice({ readRuleIds: { version: 99, data: {} } });
    await restoreText(device, await exportFixtures());

    device.store.dispatch(markRuleRead('rule-40'));
    await jest.advanceTimersByTimeAsync(0);

    expect((await loadStateAfterRestart(device)).readRuleIds).toContain('rule-40');
  });
});

describe('a refused file changes nothing', () => {
  const editFile = applyEdit => text => {
    const file = JSON.parse(text);
    applyEdit(file);
    // The checksum would refuse any edit, and so hide the check under test.
    delete file.checksum;
    return JSON.stringify(file);
  };
  const replaceText = (pattern, replacement) => text =>
    editFile(() => {})(text).replace(pattern, replacement);

  test.each([
    ['an empty file', () => '', 'not_backup'],
    ['JSON from another app', () => '{"values":{}}', 'not_backup'],
    ['a truncated file', text => text.slice(0, -40), 'corrupt'],
    ['one invalid value', editFile(file => (file.values.streak.data = 'x')), 'corrupt'],
    ['one missing value', editFile(file => delete file.values.streak), 'corrupt'],
    ['an unknown key', replaceText('"streak"', '"strxak"'), 'corrupt'],
    ['a shard of a single slice', replaceText('"streak"', '"streak/1"'), 'corrupt'],
    ['one changed digit', text => text.replace('"lat":26.62', '"lat":28.62'), 'corrupt'],
    [
      'an unknown exam format in the history',
      editFile(
        file =>
          (file.values['quizHistory/2027-01'].data[0].config = {
            mode: 'exam',
            formatId: 'unknown',
          }),
      ),
      'corrupt',
    ],
    [
      'an unknown exam format in a quiz',
      replaceText('"formatId":"mock"', '"formatId":"x"'),
      'corrupt',
    ],
    ['an unknown question in a quiz', replaceText('"rule-25-011"', '"rule-25-999"'), 'corrupt'],
    [
      'an unknown rule in the history',
      editFile(file => {
        file.values['quizHistory/2027-01'].data[0].config = { mode: 'rule', ruleId: 'annex-9' };
      }),
      'corrupt',
    ],
    ['a sight of an unknown body', replaceText('"bodyId":"sun"', '"bodyId":"x"'), 'corrupt'],
    ['an unknown oral card', replaceText('"lights-001"', '"lights-999"'), 'corrupt'],
    ['a passage under another id', replaceText('"passages/', '"passages/x'), 'corrupt'],
    ['one newer value', editFile(file => (file.values.streak.version = 99)), 'newer_version'],
    ['a newer release', editFile(file => (file.appVersion = '99.0.0')), 'newer_version'],
  ])('%s', async (_name, alterText, expectedStatus) => {
    const device = await openDevice(OTHER_VALUES);

    await restoreText(device, alterText(await exportFixtures()));

    expect(device.store.getState().backupStatus).toBe(expectedStatus);
    expect(parseStoredValues(device.storage)).toEqual(OTHER_VALUES);
  });
});

test('a file with any span overwritten is refused or keeps all its values', async () => {
  const text = await exportFixtures();
  const valueCount = Object.keys(BACKUP_VALUES).length;
  assertProperty(
    fc.property(fc.nat(text.length), fc.nat(200), fc.string(), (index, length, replacement) => {
      const result = parseBackup(text.slice(0, index) + replacement + text.slice(index + length));
      expect(!result.ok || result.value.entries.length === valueCount).toBe(true);
    }),
  );
});
