import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { groupItems } from '../../domain/arrays';
import { getDateMonth, type Activity } from '../../domain/progress/activity';
import type { StorageFormat } from '../persistence/storageFormat';
import { recordActivity } from './streakSlice';

export const activitySlice = createSlice({
  name: 'activity',
  initialState: {} as Activity,
  reducers: {
    /** Takes the date of each activity, and sets the count of each date that has none. */
    addMissingActivity(state, { payload: dates }: PayloadAction<string[]>) {
      for (const [date, occurrences] of groupItems(dates, value => value)) {
        (state[getDateMonth(date)] ??= {})[date] ??= occurrences.length;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(recordActivity, (state, { payload: { date } }) => {
      const countsByDate = (state[getDateMonth(date)] ??= {});
      countsByDate[date] = (countsByDate[date] ?? 0) + 1;
    }),
});

export const { addMissingActivity } = activitySlice.actions;

export const activityFormat: StorageFormat = {
  sliceName: activitySlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  // An answer changes the latest month, and must be saved at once.
  startUpValueCount: 1,
  version: 1,
  getSchema: () => z.record(z.iso.date(), z.int().positive()),
};
