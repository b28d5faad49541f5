import { savedChallengeFormat } from '../challenge/savedChallengeSlice';
import { findKeyFormat, type DataKind, type StorageFormat } from '../persistence/storageFormat';
import { READABLE_FORMATS, STORAGE_FORMATS } from '../storageFormats';

/** A restored anchor watch or DR would be at another position, or would end the running one. */
const DEVICE_LOCAL_KINDS: DataKind[] = ['cache', 'anchorWatch', 'navigation'];

/** The saved challenge is omitted: its `playerId` is a secret. */
function isBackupFormat(format: StorageFormat): boolean {
  return !DEVICE_LOCAL_KINDS.includes(format.dataKind) && format !== savedChallengeFormat;
}

/** The slices that a backup holds. */
export const BACKUP_FORMATS = STORAGE_FORMATS.filter(isBackupFormat);

export function isBackupKey(key: string): boolean {
  const format = findKeyFormat(READABLE_FORMATS, key);
  return format !== undefined && isBackupFormat(format);
}
