import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { exportBackup } from '../../../src/store/backup/exportBackup';
import { READ_RETRY_DELAY_MS } from '../../../src/store/persistence/startLoading';
import { MAX_VALUE_BYTES, TOMBSTONE } from '../../../src/store/persistence/storageFormat';
import { dismissReadFailures } from '../../../src/store/persistence/storageStatusSlice';
import { markRuleRead } from '../../../src/store/study/readRulesSlice';
import {
  ALL_VALUES,
  BACKUP_VALUES,
  exportFixtures,
  exportText,
  openDevice,
  openStorage,
} from '../../support/backup';
import { createStorage, failReads } from '../../support/storage';

beforeEach(() => jest.useFakeTimers());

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
