import { getLocalDate } from '../../domain/time';
import type { AppThunk } from '../createAppStore';
import {
  buildShardKey,
  decodeStoredValue,
  TOMBSTONE,
  type StorageEntry,
} from '../persistence/storageFormat';
import { addReadFailure } from '../persistence/storageStatusSlice';
import { formatBackup } from './backupFile';
import { BACKUP_FORMATS } from './backupFormats';
import { setBackupStatus } from './backupStatusSlice';

/** Reads the state rather than storage, so that changes which failed to save are included. */
function listStateEntries(state: Record<string, unknown>): StorageEntry[] {
  return BACKUP_FORMATS.flatMap(format => {
    const slice = state[format.sliceName];
    if (format.layout === 'single') return { key: format.sliceName, format, data: slice };
    return Object.entries(slice as Record<string, unknown>).map(([shardId, data]) => ({
      key: buildShardKey(format.sliceName, shardId),
      format,
      data,
    }));
  });
}

/** Reads an archived shard. A corrupt one is reported and omitted, so that the file stays valid. */
function loadEntry(entry: StorageEntry): AppThunk<Promise<StorageEntry[]>> {
  return async (dispatch, _getState, { storage }) => {
    const { key, format, data } = entry;
    if (format.layout !== 'archive' || data !== null) return [entry];
    const text = (await storage.getItem(key)) ?? '';
    if (text === TOMBSTONE) return [];
    const result = decodeStoredValue(format, text);
    if (result.ok) return [{ ...entry, data: result.value }];
    dispatch(addReadFailure({ key, dataKind: format.dataKind, cause: 'not_exported' }));
    return [];
  };
}

/** Opens the share sheet with a file of all user data. */
export function exportBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    dispatch(setBackupStatus('exporting'));
    try {
      const exportedAtMs = Date.now();
      const loads = listStateEntries(getState()).map(entry => dispatch(loadEntry(entry)));
      const text = formatBackup({ exportedAtMs, entries: (await Promise.all(loads)).flat() });
      const name = `rubban-backup-${getLocalDate(exportedAtMs)}.json`;
      await files.shareTextFile({ name, text }, 'application/json');
      dispatch(setBackupStatus('idle'));
    } catch {
      dispatch(setBackupStatus('export_failed'));
    }
  };
}
