import type { ParseResult } from '../../domain/parseResult';
import type { FileExchange } from '../../services/files/FileExchange';
import type { AppThunk } from '../createAppStore';
import { parseBackup, type Backup } from './backupFile';
import { setBackupStatus, type BackupStatus } from './backupStatusSlice';

/** About 500,000 attempts. */
export const MAX_BACKUP_MEGABYTES = 64;

async function readBackup(files: FileExchange): Promise<ParseResult<Backup, BackupStatus>> {
  const result = await files.pickTextFile(MAX_BACKUP_MEGABYTES * 1_000_000).catch(() => null);
  if (!result) return { ok: false, errorCode: 'unreadable' };
  if (result.status === 'picked') return parseBackup(result.file.text);
  return { ok: false, errorCode: result.status === 'cancelled' ? 'idle' : result.status };
}

/** Opens the file picker and validates the file. It changes no user data. */
export function pickBackup(): AppThunk<Promise<Backup | undefined>> {
  return async (dispatch, _getState, { files }) => {
    dispatch(setBackupStatus('restoring'));
    const result = await readBackup(files);
    dispatch(setBackupStatus(result.ok ? 'idle' : result.errorCode));
    return result.ok ? result.value : undefined;
  };
}
