import { savedChallengeFormat } from '../challenge/savedChallengeSlice';
import { findKeyFormat, type DataKind } from '../persistence/storageFormat';
import { STORAGE_FORMATS } from '../storageFormats';

/** A restored anchor watch would guard another position, or disarm the running one. */
const DEVICE_LOCAL_KINDS: DataKind[] = ['cache', 'anchorWatch'];

/** The slices that a backup holds. The saved challenge is omitted: its `playerId` is a secret. */
export const BACKUP_FORMATS = STORAGE_FORMATS.filter(
  format => !DEVICE_LOCAL_KINDS.includes(format.dataKind) && format !== savedChallengeFormat,
);

export function isBackupKey(key: string): boolean {
  return findKeyFormat(BACKUP_FORMATS, key) !== undefined;
}
