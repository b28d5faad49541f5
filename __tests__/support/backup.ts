import { BACKUP_FORMATS } from '../../src/store/backup/backupFormats';
import { exportBackup } from '../../src/store/backup/exportBackup';
import { openAppStore } from '../../src/store/openAppStore';
import { STORAGE_FORMATS } from '../../src/store/storageFormats';
import { createTestServices } from './createTestServices';
import { createStorage, readCurrentFixtures } from './storage';

export const ALL_VALUES = readCurrentFixtures(STORAGE_FORMATS);
export const BACKUP_VALUES = readCurrentFixtures(BACKUP_FORMATS);

export async function openStorage(storage) {
  const services = createTestServices({ storage });
  return { ...services, store: await openAppStore(services) };
}

export function openDevice(values) {
  return openStorage(createStorage(values));
}

export async function exportText(device) {
  await device.store.dispatch(exportBackup());
  return device.files.shareTextFile.mock.lastCall[0].text;
}

export async function exportFixtures() {
  return exportText(await openDevice(ALL_VALUES));
}
