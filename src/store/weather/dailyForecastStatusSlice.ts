import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StorageFormat } from '../persistence/storageFormat';

function createStateSchema() {
  return z.object({
    hasSchedulingFailed: z.boolean(),
    /** The time of the scheduled delivery. Null once it has been reported. */
    dueAtMs: z.number().nullable(),
  });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = {
  hasSchedulingFailed: false,
  dueAtMs: null,
};

export const dailyForecastStatusSlice = createSlice({
  name: 'dailyForecastStatus',
  initialState,
  reducers: {
    setSchedulingFailed(state, action: PayloadAction<boolean>) {
      state.hasSchedulingFailed = action.payload;
    },
    retryScheduling(state) {
      state.hasSchedulingFailed = false;
    },
    setDueTime(state, action: PayloadAction<number | null>) {
      state.dueAtMs = action.payload;
    },
  },
});

export const { setSchedulingFailed, retryScheduling, setDueTime } =
  dailyForecastStatusSlice.actions;

export const dailyForecastStatusFormat: StorageFormat = {
  sliceName: dailyForecastStatusSlice.name,
  dataKind: 'cache',
  layout: 'single',
  version: 1,
  getSchema: createStateSchema,
};
