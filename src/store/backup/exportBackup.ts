import { getLocalDate } from '../../domain/time';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import type { AppThunk } from '../createAppStore';
import { buildShardKey, decodeStoredValue, type StorageEntry } from '../persistence/storageFormat';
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

/** Reads an archived shard. A corrupt one is omitted, or the file could never be restored. */
async function loadEntry(entry: StorageEntry, storage: KeyValueStorage): Promise<StorageEntry[]> {
  if (entry.format.layout !== 'archive' || entry.data !== null) return [entry];
  const result = decodeStoredValue(entry.format, (await storage.getItem(entry.key)) ?? '');
  return result.ok ? [{ ...entry, data: result.value }] : [];
}

/** Opens the share sheet with a file of all user data. */
export function exportBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files, storage }) => {
    dispatch(setBackupStatus('exporting'));
    try {
      const exportedAtMs = Date.now();
      const loads = listStateEntries(getState()).map(entry => loadEntry(entry, storage));
      const text = formatBackup({ exportedAtMs, entries: (await Promise.all(loads)).flat() });
      const name = `rubban-backup-${getLocalDate(exportedAtMs)}.json`;
      await files.shareTextFile({ name, text }, 'application/json');
      dispatch(setBackupStatus('idle'));
    } catch {
      dispatch(setBackupStatus('export_failed'));
    }
  };
}
