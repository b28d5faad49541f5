import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DecodeErrorCode, StorageEntry } from '../persistence/storageFormat';

export type BackupParseErrorCode = DecodeErrorCode | 'not_backup';

/** The latest export, restore or reset. One value holds all three, so that only one outcome shows. */
export type BackupStatus =
  | 'idle'
  | 'exporting'
  | 'restoring'
  | 'restored'
  | 'progress_reset'
  | 'export_failed'
  | 'export_incomplete'
  | 'export_too_large'
  | 'restore_failed'
  | 'too_large'
  | 'unreadable'
  | BackupParseErrorCode;

/** Asks persistence to store a backup's entries. It dispatches `restoreSlices` once it has. */
export const requestRestore = createAction<StorageEntry[]>('requestRestore');

/** Replaces every slice of `BACKUP_FORMATS`. One that the payload lacks gets its initial state. */
export const restoreSlices = createAction<Record<string, unknown>>('restoreSlices');

export const backupStatusSlice = createSlice({
  name: 'backupStatus',
  initialState: 'idle' as BackupStatus,
  reducers: {
    setBackupStatus: (_state, action: PayloadAction<BackupStatus>) => action.payload,
  },
  extraReducers: builder =>
    builder
      .addCase(requestRestore, (): BackupStatus => 'restoring')
      .addCase(restoreSlices, (): BackupStatus => 'restored'),
});

export const { setBackupStatus } = backupStatusSlice.actions;
