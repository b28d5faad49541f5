import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { isBackupKey } from '../backup/backupFormats';
import { requestRestore, restoreSlices, setBackupStatus } from '../backup/backupStatusSlice';
import type { AppStore } from '../createAppStore';
import { mergeLegacySettings } from '../preferences/legacySettings';
import type { Preferences } from '../preferences/preferencesSchema';
import { preferencesFormat, updatePreferences } from '../preferences/preferencesSlice';
import { rootReducer } from '../rootReducer';
import { createWriteQueue } from './createWriteQueue';
import { listChanges } from './listChanges';
import type { StoredState } from './loadStoredState';
import { assembleSlices, type StorageEntry, type StorageFormat } from './storageFormat';
import { setReadFailures, setWriteFailure } from './storageStatusSlice';
import { replaceStoredValues } from './writeTransaction';

/** Writes each change of the store to `storage`, and carries out each `requestRestore`. */
export function startPersistence(
  store: AppStore,
  storage: KeyValueStorage,
  formats: readonly StorageFormat[],
  { legacyEntries, readFailures }: StoredState,
  defaultPreferences: Preferences,
): void {
  // These keys still hold data that did not load. Writing to them would destroy it.
  let lockedKeys = readFailures.filter(({ cause }) => cause !== 'corrupt').map(({ key }) => key);
  let queuedState = store.getState();
  const queue = createWriteQueue(storage, failure => {
    if (store.getState().storageStatus.writeFailure !== failure) {
      store.dispatch(setWriteFailure(failure));
    }
  });

  async function restoreEntries(entries: StorageEntry[]): Promise<void> {
    await replaceStoredValues(storage, entries, isBackupKey);
    queue.discardChanges(isBackupKey);
    lockedKeys = lockedKeys.filter(key => !isBackupKey(key));
    const action = restoreSlices(assembleSlices(entries));
    // The restored slices are stored already, so they must not be queued as changes.
    queuedState = rootReducer(queuedState, action);
    store.dispatch(action);
    const shownFailures = store.getState().storageStatus.readFailures;
    store.dispatch(setReadFailures(shownFailures.filter(({ key }) => !isBackupKey(key))));
  }

  store.subscribe(() => {
    for (const change of listChanges(formats, queuedState, store.getState())) {
      const isLocked = lockedKeys.some(
        key => key === change.key || key === change.format.sliceName,
      );
      if (!isLocked) queue.enqueueChange(change);
    }
    queuedState = store.getState();
  });

  if (legacyEntries.length > 0 && !lockedKeys.includes(preferencesFormat.sliceName)) {
    const { preferences } = store.getState();
    store.dispatch(
      updatePreferences(mergeLegacySettings(preferences, legacyEntries, defaultPreferences)),
    );
    for (const entry of legacyEntries) queue.enqueueChange({ ...entry, data: undefined });
  }

  store.startListening({
    actionCreator: requestRestore,
    async effect({ payload: entries }) {
      try {
        await queue.runExclusiveTask(() => restoreEntries(entries));
      } catch {
        store.dispatch(setBackupStatus('restore_failed'));
      }
    },
  });
}
