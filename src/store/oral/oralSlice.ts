import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getOralKind, oralSessionSchema, type OralSession } from '../../domain/oral/oralSession';
import { applyClockRollback } from '../clock/clockSlice';
import type { StorageFormat } from '../persistence/storageFormat';

const oralSchema = z.object({
  sessions: z
    .object({
      mock: oralSessionSchema.nullable(),
      practice: oralSessionSchema.nullable(),
    })
    .default({ mock: null, practice: null }),
  /** The key points that were not made when they were last asked. */
  missedPointIds: z.array(z.string()).default([]),
});

const initialState = oralSchema.parse({});

export const oralSlice = createSlice({
  name: 'oral',
  initialState,
  reducers: {
    saveOralSession(state, { payload: session }: PayloadAction<OralSession>) {
      state.sessions[getOralKind(session.mode)] = session;
    },
    updateMissedPoints(
      state,
      { payload: isMadeByPointId }: PayloadAction<Record<string, boolean>>,
    ) {
      const pointIds = new Set([...state.missedPointIds, ...Object.keys(isMadeByPointId)]);
      state.missedPointIds = [...pointIds].filter(pointId => !isMadeByPointId[pointId]);
    },
  },
  extraReducers: builder =>
    builder.addCase(applyClockRollback, ({ sessions: { mock } }, { payload: { rollbackMs } }) => {
      if (mock?.deadlineMs) mock.deadlineMs -= rollbackMs;
    }),
});

export const { saveOralSession, updateMissedPoints } = oralSlice.actions;

export const oralFormat: StorageFormat = {
  sliceName: oralSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 1,
  schema: oralSchema,
};
