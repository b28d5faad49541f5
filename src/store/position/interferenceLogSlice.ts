import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  applyObservation,
  type InterferenceEntry,
  type Observation,
} from '../../domain/interference/interferenceLog';
import { interferenceEntrySchema } from '../../domain/interference/interferenceLogSchema';
import type { StorageFormat } from '../persistence/storageFormat';

const initialState: InterferenceEntry[] = [];

/** The evidence of jamming and spoofing, newest first. The open entries are the current warning. */
export const interferenceLogSlice = createSlice({
  name: 'interferenceLog',
  initialState,
  reducers: {
    recordEvidence: (log, action: PayloadAction<Observation>) =>
      applyObservation(log, action.payload),
    clearEndedEntries: log => log.filter(entry => entry.endMs === null),
  },
});

export const { recordEvidence, clearEndedEntries } = interferenceLogSlice.actions;

export const interferenceLogFormat: StorageFormat = {
  sliceName: interferenceLogSlice.name,
  dataKind: 'navigation',
  layout: 'single',
  version: 1,
  getSchema: () => z.array(interferenceEntrySchema),
};
