import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { incidentSchema, type Incident } from '../../domain/manOverboard/incident';
import { applyClockRollback } from '../clock/clockSlice';
import type { StorageFormat } from '../persistence/storageFormat';

const manOverboardSchema = z.object({ incident: incidentSchema.nullable() });

const initialState: z.infer<typeof manOverboardSchema> = { incident: null };

export const manOverboardSlice = createSlice({
  name: 'manOverboard',
  initialState,
  reducers: {
    setIncident(state, action: PayloadAction<Incident | null>) {
      state.incident = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(applyClockRollback, (state, { payload }) => {
      if (state.incident) state.incident.timeMs -= payload.rollbackMs;
    }),
});

export const { setIncident } = manOverboardSlice.actions;

export const manOverboardFormat: StorageFormat = {
  sliceName: manOverboardSlice.name,
  dataKind: 'navigation',
  layout: 'single',
  version: 1,
  schema: manOverboardSchema,
};
