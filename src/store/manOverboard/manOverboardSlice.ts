import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  createReckonedMark,
  incidentSchema,
  type Incident,
} from '../../domain/manOverboard/incident';
import { applyClockShift } from '../clock/clockSlice';
import type { StorageFormat } from '../persistence/storageFormat';
import { setReckoning } from '../position/ownPositionSlice';

function createStateSchema() {
  return z.object({ incident: incidentSchema.nullable() });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = { incident: null };

export const manOverboardSlice = createSlice({
  name: 'manOverboard',
  initialState,
  reducers: {
    setIncident(state, action: PayloadAction<Incident | null>) {
      state.incident = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(applyClockShift, (state, { payload }) => {
        if (state.incident) state.incident.timeMs += payload.shiftMs;
      })
      .addCase(setReckoning, ({ incident }, { payload: reckoning }) => {
        if (incident && reckoning) incident.mark ??= createReckonedMark(reckoning, incident.timeMs);
      }),
});

export const { setIncident } = manOverboardSlice.actions;

export const manOverboardFormat: StorageFormat = {
  sliceName: manOverboardSlice.name,
  dataKind: 'navigation',
  layout: 'single',
  version: 1,
  getSchema: createStateSchema,
};
