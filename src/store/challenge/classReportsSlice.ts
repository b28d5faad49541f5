import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { classReportSchema, type ClassReport } from '../../domain/challenge/classReport';
import type { StorageFormat } from '../persistence/storageFormat';

/** The reports of the challenges that this phone has hosted, by id. */
export const classReportsSlice = createSlice({
  name: 'classReports',
  initialState: {} as Record<string, ClassReport>,
  reducers: {
    saveClassReport(state, { payload: report }: PayloadAction<ClassReport>) {
      state[report.id] = report;
    },
    deleteClassReport(state, { payload: reportId }: PayloadAction<string>) {
      delete state[reportId];
    },
  },
});

export const { saveClassReport, deleteClassReport } = classReportsSlice.actions;

export const classReportsFormat: StorageFormat = {
  sliceName: classReportsSlice.name,
  dataKind: 'classes',
  layout: 'sharded',
  startUpValueCount: 0,
  version: 1,
  getSchema: () => classReportSchema,
};
