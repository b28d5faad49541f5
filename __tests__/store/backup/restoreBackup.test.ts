import fc from 'fast-check';
import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { parseBackup } from '../../../src/store/backup/backupFile';
import { isBackupKey } from '../../../src/store/backup/backupFormats';
import { requestRestore } from '../../../src/store/backup/backupStatusSlice';
import { pickBackup } from '../../../src/store/backup/pickBackup';
import { openAppStore } from '../../../src/store/openAppStore';
import { WRITE_RETRY_DELAY_MS } from '../../../src/store/persistence/createWriteQueue';
import { markRuleRead } from '../../../src/store/study/readRulesSlice';
import { assertProperty } from '../../support/assertProperty';
import { BACKUP_VALUES, exportFixtures, exportText, openDevice } from '../../support/backup';
import { createTestServices } from '../../support/createTestServices';
import { parseStoredValues } from '../../support/storage';

const OTHER_VALUES = {
  readRuleIds: { version: 1, data: ['rule-40'] },
  'activity/2020-05': { version: 1, data: { '2020-05-01': 3 } },
  streak: BACKUP_VALUES.streak,
};

beforeEach(() => jest.useFakeTimers());

/** Omits device-local values, which listeners write in response to restored settings. */
function parseBackupValues(storage) {
  const entries = Object.entries(parseStoredValues(storage));
  return Object.fromEntries(entries.filter(([key]) => isBackupKey(key)));
}

async function loadStateAfterRestart({ storage }) {
  const services = createTestServices({ storage: createFakeStorage(storage.values) });
  return (await openAppStore(services)).getState();
}

async function restoreText({ store, files }, text) {
  files.pickTextFile.mockResolvedValue({ ok: true, value: { name: 'backup.json', text } });
  const backup = await store.dispatch(pickBackup());
  if (backup) store.dispatch(requestRestore(backup.entries));
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
}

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
