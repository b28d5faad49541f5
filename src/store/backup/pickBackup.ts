import type { ParseResult } from '../../domain/parseResult';
import type { FileExchange } from '../../services/files/FileExchange';
import type { AppThunk } from '../createAppStore';
import { parseBackup, type Backup } from './backupFile';
import { setBackupStatus, type BackupStatus } from './backupStatusSlice';

/** About 500,000 attempts. */
export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

async function readBackup(files: FileExchange): Promise<ParseResult<Backup, BackupStatus>> {
  try {
    const result = await files.pickTextFile(MAX_BACKUP_BYTES);
    if (result.ok) return parseBackup(result.value.text);
    return { ok: false, errorCode: result.errorCode === 'cancelled' ? 'idle' : result.errorCode };
  } catch (error) {
    return { ok: false, errorCode: 'unreadable', cause: error };
  }
}

/** Opens the file picker and validates the file. It changes no user data. */
export function pickBackup(): AppThunk<Promise<Backup | undefined>> {
  return async (dispatch, _getState, { files, logger }) => {
    dispatch(setBackupStatus('restoring'));
    const result = await readBackup(files);
    if (!result.ok && result.cause) logger.logError('backup.read', result.cause);
    dispatch(setBackupStatus(result.ok ? 'idle' : result.errorCode));
    return result.ok ? result.value : undefined;
  };
}
