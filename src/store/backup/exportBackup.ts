import { getLocalDate } from '../../domain/time';
import type { AppThunk } from '../createAppStore';
import { readEntries } from '../persistence/readEntries';
import { countUtf8Bytes } from '../persistence/storageFormat';
import { selectLockedKeys, showLockingFailures } from '../persistence/storageStatusSlice';
import { waitForDeferredKeys } from '../persistence/waitForDeferredKeys';
import { formatBackup } from './backupFile';
import { BACKUP_FORMATS, isBackupKey } from './backupFormats';
import { setBackupStatus, type BackupStatus } from './backupStatusSlice';
import { MAX_BACKUP_BYTES } from './pickBackup';

function shareBackup(): AppThunk<Promise<BackupStatus>> {
  return async (dispatch, getState, { files }) => {
    await dispatch(waitForDeferredKeys());
    const { entries, isComplete } = await dispatch(readEntries(BACKUP_FORMATS));
    // A locked legacy key belongs to no slice of `BACKUP_FORMATS`, yet a restore would remove it.
    const hasLockedKey = selectLockedKeys(getState()).some(isBackupKey);
    if (!isComplete || hasLockedKey) {
      dispatch(showLockingFailures());
      return 'export_incomplete';
    }
    const exportedAtMs = Date.now();
    const text = formatBackup({ exportedAtMs, entries });
    const hasOversizedValue = getState().storageStatus.writeFailure === 'too_large';
    if (hasOversizedValue || countUtf8Bytes(text) > MAX_BACKUP_BYTES) return 'export_too_large';
    const name = `rubban-backup-${getLocalDate(exportedAtMs)}.json`;
    await files.shareTextFile({ name, text }, 'application/json');
    return 'idle';
  };
}

/** Opens the share sheet with a file of all user data. It refuses to share a partial file. */
export function exportBackup(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { logger }) => {
    dispatch(setBackupStatus('exporting'));
    try {
      dispatch(setBackupStatus(await dispatch(shareBackup())));
    } catch (error) {
      logger.logError('backup.export', error);
      dispatch(setBackupStatus('export_failed'));
    }
  };
}
