import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { ClockReading } from '../../domain/clockReading';
import { clockReadingSchema } from '../../domain/clockReadingSchema';
import type { StorageFormat } from '../persistence/storageFormat';

function createStateSchema() {
  return z.object({ reading: clockReadingSchema.nullable() });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = { reading: null };

/** The latest reading of both clocks, stored so that a rollback is detected across a restart. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    saveClockReading(state, { payload: reading }: PayloadAction<ClockReading>) {
      state.reading = reading;
    },
  },
});

export const { saveClockReading } = clockSlice.actions;

/** Every slice that stores a deadline subtracts `rollbackMs` from it. */
export const applyClockRollback = createAction<{ rollbackMs: number }>('applyClockRollback');

/** Moves the times of navigation with the wall clock. `shiftMs` is negative if it was set back. */
export const applyClockShift = createAction<{ shiftMs: number }>('applyClockShift');

export const clockFormat: StorageFormat = {
  sliceName: clockSlice.name,
  dataKind: 'cache',
  layout: 'single',
  version: 1,
  getSchema: createStateSchema,
};
