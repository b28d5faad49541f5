import { requestRestore, setBackupStatus } from '../backup/backupStatusSlice';
import type { AppStore } from '../createAppStore';
import { rebuildProgress } from '../progress/rebuildProgress';
import { resetProgress } from '../rootReducer';
import { createStateWriter } from './createStateWriter';
import { startLoading } from './startLoading';
import type { StorageServices } from './storageFormat';
import { requestErasure, selectFailedKeys } from './storageStatusSlice';

/** Connects a new `store` to storage. Resolves once all but the deferred values have loaded. */
export function startPersistence(store: AppStore, services: StorageServices): Promise<void> {
  const { logger } = services;
  const writer = createStateWriter(store, services);

  store.startListening({
    actionCreator: requestRestore,
    async effect({ payload: entries }) {
      try {
        await writer.restoreEntries(entries);
      } catch (error) {
        logger.logError('backup.restore', error);
        store.dispatch(setBackupStatus('restore_failed'));
        return;
      }
      await store.dispatch(rebuildProgress());
    },
  });
  store.startListening({
    actionCreator: requestErasure,
    effect: ({ payload: keys }) =>
      writer.eraseLockedValues(keys).catch(error => logger.logError('storage.erase', error)),
  });
  store.startListening({
    actionCreator: resetProgress,
    effect() {
      const keys = selectFailedKeys(store.getState(), ({ dataKind }) => dataKind === 'progress');
      if (keys.length > 0) store.dispatch(requestErasure(keys));
    },
  });
  return startLoading(store, services, writer);
}
