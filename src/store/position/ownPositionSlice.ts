import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  reckoningErrorSchema,
  reckoningSchema,
  type Reckoning,
  type ReckoningError,
} from '../../domain/location/deadReckoning';
import type { ObservedFix } from '../../domain/location/observedFix';
import { observedFixSchema } from '../../domain/location/observedFixSchema';
import { applyClockShift } from '../clock/clockSlice';
import type { StorageFormat } from '../persistence/storageFormat';

function createStateSchema() {
  return z.object({
    lastGoodFix: observedFixSchema.nullable().default(null),
    /** Null unless dead reckoning is running. */
    reckoning: reckoningSchema.nullable().default(null),
    /** Of the latest dead reckoning that a fix ended. */
    reckoningError: reckoningErrorSchema.nullable().default(null),
  });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = {
  lastGoodFix: null,
  reckoning: null,
  reckoningError: null,
};

export const ownPositionSlice = createSlice({
  name: 'ownPosition',
  initialState,
  reducers: {
    saveGoodFix(state, action: PayloadAction<ObservedFix>) {
      state.lastGoodFix = action.payload;
    },
    setReckoning(state, action: PayloadAction<Reckoning | null>) {
      state.reckoning = action.payload;
    },
    setReckoningError(state, action: PayloadAction<ReckoningError>) {
      state.reckoningError = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(applyClockShift, (state, { payload }) => {
      const { lastGoodFix, reckoning, reckoningError } = state;
      for (const record of [lastGoodFix, reckoning?.fix, reckoning?.legStart, reckoningError]) {
        if (record) record.timeMs += payload.shiftMs;
      }
    }),
});

export const { saveGoodFix, setReckoning, setReckoningError } = ownPositionSlice.actions;

export const ownPositionFormat: StorageFormat = {
  sliceName: ownPositionSlice.name,
  dataKind: 'navigation',
  layout: 'single',
  version: 1,
  getSchema: createStateSchema,
};
