import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getDateMonth, type Activity } from '../../domain/progress/activity';
import type { StorageFormat } from '../persistence/storageFormat';
import { recordActivity } from './streakSlice';

export const activitySlice = createSlice({
  name: 'activity',
  initialState: {} as Activity,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(recordActivity, (state, { payload: { date } }) => {
      const countsByDate = (state[getDateMonth(date)] ??= {});
      countsByDate[date] = (countsByDate[date] ?? 0) + 1;
    }),
});

export const activityFormat: StorageFormat = {
  sliceName: activitySlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 1,
  schema: z.record(z.iso.date(), z.int().positive()),
};
