import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  getOralKind,
  oralReportSchema,
  oralSessionSchema,
  type OralReport,
  type OralSession,
} from '../../domain/oral/oralSession';
import { applyClockRollback } from '../clock/clockSlice';
import type { StorageFormat } from '../persistence/storageFormat';

/** For each kind of session, so that practice never displaces a mock oral's report. */
export const MAX_REPORT_COUNT = 15;

function createStateSchema() {
  return z.object({
    sessions: z
      .object({
        mock: oralSessionSchema.nullable(),
        practice: oralSessionSchema.nullable(),
      })
      .default({ mock: null, practice: null }),
    /** The key points that were not made when they were last asked. */
    missedPointIds: z.array(z.string()).default([]),
    /** Latest first. */
    reports: z.array(oralReportSchema).default([]),
  });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = {
  sessions: { mock: null, practice: null },
  missedPointIds: [],
  reports: [],
};

export const oralSlice = createSlice({
  name: 'oral',
  initialState,
  reducers: {
    saveOralSession(state, { payload: session }: PayloadAction<OralSession>) {
      state.sessions[getOralKind(session.mode)] = session;
    },
    addOralReport(state, { payload: report }: PayloadAction<OralReport>) {
      state.reports.unshift(report);
      const oldReports = state.reports
        .filter(({ mode }) => getOralKind(mode) === getOralKind(report.mode))
        .slice(MAX_REPORT_COUNT);
      state.reports = state.reports.filter(({ id }) => !oldReports.some(old => old.id === id));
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

export const { addOralReport, saveOralSession, updateMissedPoints } = oralSlice.actions;

/** Version 1 kept a report only as its last finished session. `data` is not validated yet. */
function addSessionReports(data: unknown) {
  const oral = data as { sessions?: Record<string, OralSession | null> };
  const reports = Object.entries(oral.sessions ?? {}).flatMap(([id, session]) =>
    session?.isFinished ? { ...session, id, finishedAtMs: null } : [],
  );
  return { ...oral, reports };
}

export const oralFormat: StorageFormat = {
  sliceName: oralSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 2,
  migrations: { 1: addSessionReports },
  getSchema: createStateSchema,
};
