import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { BACKUP_FORMATS } from './backup/backupFormats';
import { restoreSlices } from './backup/backupStatusSlice';
import { findKeyFormat, type StorageFormat } from './persistence/storageFormat';
import { applyLoadResult } from './persistence/storageStatusSlice';
import { reduceSlices } from './slices';
import { STORAGE_FORMATS } from './storageFormats';

export type RootState = ReturnType<typeof reduceSlices>;

const PROGRESS_FORMATS = STORAGE_FORMATS.filter(format => format.dataKind === 'progress');

/** Returns every slice whose `dataKind` is `progress` to its initial state. */
export const resetProgress = createAction('resetProgress');

function omitSlices(state: Partial<RootState>, formats: StorageFormat[]): Partial<RootState> {
  return Object.fromEntries(
    Object.entries(state).filter(([sliceName]) => !findKeyFormat(formats, sliceName)),
  );
}

export function rootReducer(state: Partial<RootState> = {}, action: UnknownAction): RootState {
  if (restoreSlices.match(action)) {
    return reduceSlices({ ...omitSlices(state, BACKUP_FORMATS), ...action.payload }, action);
  }
  if (applyLoadResult.match(action)) {
    return reduceSlices({ ...state, ...action.payload.slices }, action);
  }
  if (resetProgress.match(action)) return reduceSlices(omitSlices(state, PROGRESS_FORMATS), action);
  return reduceSlices(state, action);
}
