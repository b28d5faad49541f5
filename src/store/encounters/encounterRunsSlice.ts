import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  getEncounterId,
  savedRunSchema,
  type EncounterSource,
  type SavedRun,
} from '../../domain/encounters/savedRun';
import type { StorageFormat } from '../persistence/storageFormat';

/** The simulator's runs in progress, by encounter id. */
export const encounterRunsSlice = createSlice({
  name: 'encounterRuns',
  initialState: {} as Record<string, SavedRun>,
  reducers: {
    saveEncounterRun(state, { payload: run }: PayloadAction<SavedRun>) {
      state[getEncounterId(run.source)] = run;
    },
    discardEncounterRun(state, { payload: source }: PayloadAction<EncounterSource>) {
      delete state[getEncounterId(source)];
    },
  },
});

export const { saveEncounterRun, discardEncounterRun } = encounterRunsSlice.actions;

export const encounterRunsFormat: StorageFormat = {
  sliceName: encounterRunsSlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  startUpValueCount: 0,
  version: 1,
  getSchema: () => savedRunSchema,
};
