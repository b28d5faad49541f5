import type { AppThunk } from '../createAppStore';
import { readStoredValue } from './readStoredValue';
import {
  findKeyFormat,
  isUnloadedShard,
  listStateEntries,
  type StorageEntry,
  type StorageFormat,
} from './storageFormat';
import { addReadFailure, removeReadFailures, selectLockedKeys } from './storageStatusSlice';

/**
 * Returns the store's entries of `formats`, including changes that failed to save. It reads archived
 * shards from storage, and reports each one that fails. `isComplete` is false if any value is missing.
 */
export function readEntries(
  formats: readonly StorageFormat[],
): AppThunk<Promise<{ entries: StorageEntry[]; isComplete: boolean }>> {
  return async (dispatch, getState, services) => {
    const stateEntries = listStateEntries(formats, getState());
    const archivedKeys = stateEntries.filter(isUnloadedShard).map(entry => entry.key);
    const lockedKeys = selectLockedKeys(getState());
    let isComplete = lockedKeys.every(
      key => !findKeyFormat(formats, key) || archivedKeys.includes(key),
    );

    async function readEntry(entry: StorageEntry): Promise<StorageEntry> {
      if (!isUnloadedShard(entry)) return entry;
      const { data, failure } = await readStoredValue(services, entry.key, entry.format);
      if (lockedKeys.includes(entry.key)) dispatch(removeReadFailures([entry.key]));
      if (failure) {
        isComplete = false;
        dispatch(addReadFailure(failure));
      }
      return { ...entry, data };
    }

    const entries = await Promise.all(stateEntries.map(readEntry));
    return { entries: entries.filter(entry => entry.data !== undefined), isComplete };
  };
}
