import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { reduceSlices } from './slices';
import { STORAGE_FORMATS } from './storageFormats';

export type RootState = ReturnType<typeof reduceSlices>;

/** Returns every slice whose `dataKind` is `progress` to its initial state. */
export const resetProgress = createAction('resetProgress');

function omitProgressSlices(state: Partial<RootState>): Partial<RootState> {
  const progressSliceNames = STORAGE_FORMATS.filter(format => format.dataKind === 'progress').map(
    format => format.sliceName,
  );
  return Object.fromEntries(
    Object.entries(state).filter(([sliceName]) => !progressSliceNames.includes(sliceName)),
  );
}

export function rootReducer(state: Partial<RootState> = {}, action: UnknownAction): RootState {
  return reduceSlices(resetProgress.match(action) ? omitProgressSlices(state) : state, action);
}
