import { readStoredValue, retryRead } from './readStoredValue';
import {
  findKeyFormat,
  isKeyCovered,
  type StorageEntry,
  type StorageFormat,
  type StorageServices,
} from './storageFormat';
import type { ReadFailure } from './storageStatusSlice';

interface StoredState {
  entries: StorageEntry[];
  readFailures: ReadFailure[];
}

/** Reads the values of `requestedKeys`, in which a slice name stands for all of its shards. */
export async function loadStoredState(
  services: StorageServices,
  formats: readonly StorageFormat[],
  requestedKeys = formats.map(format => format.sliceName),
): Promise<StoredState> {
  const listing = await retryRead(services, () => services.storage.getAllKeys());
  const entries: StorageEntry[] = [];
  const readFailures: ReadFailure[] = [];

  async function loadKey(key: string): Promise<void> {
    const format = findKeyFormat(formats, key);
    if (!format || !isKeyCovered(requestedKeys, key)) return;
    if (!listing.ok) {
      readFailures.push({ key, dataKind: format.dataKind, cause: 'unreadable' });
    } else if (format.layout === 'archive') {
      entries.push({ key, format, data: null });
    } else {
      const { data, failure } = await readStoredValue(services, key, format);
      if (data !== undefined) entries.push({ key, format, data });
      if (failure) readFailures.push(failure);
    }
  }

  await Promise.all((listing.ok ? listing.value : requestedKeys).map(loadKey));
  return { entries, readFailures };
}
