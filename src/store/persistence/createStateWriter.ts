import type { UnknownAction } from '@reduxjs/toolkit';
import { isBackupKey } from '../backup/backupFormats';
import { restoreSlices } from '../backup/backupStatusSlice';
import type { AppStore } from '../createAppStore';
import { resetProgress, type RootState } from '../rootReducer';
import { STORAGE_FORMATS } from '../storageFormats';
import { createWriteQueue } from './createWriteQueue';
import { listChanges } from './listChanges';
import {
  assembleSlices,
  isKeyCovered,
  isUnloadedShard,
  listStateEntries,
  type StorageEntry,
  type StorageServices,
} from './storageFormat';
import {
  applyLoadResult,
  removeReadFailures,
  selectFailedKeys,
  selectIsKeyLocked,
  setWriteFailure,
} from './storageStatusSlice';
import { waitForDeferredKeys } from './waitForDeferredKeys';
import { replaceStoredValues } from './writeTransaction';

/** Returns the changes that `action` made, except those that came from storage. */
function listUnsavedChanges(action: UnknownAction, state: RootState, previousState: RootState) {
  if (restoreSlices.match(action)) return [];
  const savedState = applyLoadResult.match(action)
    ? { ...previousState, ...action.payload.storedSlices }
    : previousState;
  return listChanges(STORAGE_FORMATS, savedState, state);
}

/** Writes each later change of `store` to storage, except to a locked key. */
export function createStateWriter(store: AppStore, services: StorageServices) {
  const queue = createWriteQueue(services, failure => {
    if (store.getState().storageStatus.writeFailure !== failure) {
      store.dispatch(setWriteFailure(failure));
    }
  });

  function enqueueChanges(changes: StorageEntry[]): void {
    for (const change of changes) {
      if (isUnloadedShard(change) || selectIsKeyLocked(store.getState(), change.key)) continue;
      queue.enqueueChange(change);
    }
  }

  /** Writes the store's values of `keys`, although they have not changed. */
  function saveKeys(keys: string[]): void {
    const entries = listStateEntries(STORAGE_FORMATS, store.getState());
    enqueueChanges(entries.filter(entry => isKeyCovered(keys, entry.key)));
  }

  store.startListening({
    predicate: (action, state, previousState) =>
      listUnsavedChanges(action, state, previousState).length > 0,
    effect(action, { getState, getOriginalState }) {
      const changes = listUnsavedChanges(action, getState(), getOriginalState());
      const { deferredKeys } = getState().storageStatus;
      // The transaction is complete only after `action` has been replayed on the deferred values.
      if (resetProgress.match(action) || changes.some(({ key }) => deferredKeys.includes(key)))
        queue.blockWrites(store.dispatch(waitForDeferredKeys()));
      enqueueChanges(changes);
    },
  });

  /** Replaces all the data that a backup covers with `entries`. */
  function restoreEntries(entries: StorageEntry[]): Promise<void> {
    return queue.runExclusiveTask(async () => {
      await store.dispatch(waitForDeferredKeys());
      await replaceStoredValues(services, entries, isBackupKey);
      queue.discardChanges(isBackupKey);
      const restoredKeys = selectFailedKeys(store.getState(), ({ key }) => isBackupKey(key));
      store.dispatch(removeReadFailures(restoredKeys));
      store.dispatch(restoreSlices(assembleSlices(entries)));
    });
  }

  /** Replaces the stored values of `lockedKeys` with those in the store, and unlocks the keys. */
  function eraseLockedValues(lockedKeys: string[]): Promise<void> {
    return queue.runExclusiveTask(async () => {
      // A retry may have loaded a value while this task waited.
      const erasedKeys = lockedKeys.filter(key => selectIsKeyLocked(store.getState(), key));
      await replaceStoredValues(services, [], key => isKeyCovered(erasedKeys, key));
      store.dispatch(removeReadFailures(erasedKeys));
      saveKeys(erasedKeys);
    });
  }

  return { queue, saveKeys, restoreEntries, eraseLockedValues };
}

export type StateWriter = ReturnType<typeof createStateWriter>;
