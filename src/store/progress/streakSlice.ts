import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { EMPTY_STREAK, extendStreak, type LocalTime } from '../../domain/progress/streak';
import { streakSchema } from '../../domain/progress/streakSchema';
import { getLocalDate } from '../../domain/time';
import type { StorageFormat } from '../persistence/storageFormat';

export const streakSlice = createSlice({
  name: 'streak',
  initialState: EMPTY_STREAK,
  reducers: {
    /** Counts one answered question, of any kind, towards the streak and the activity calendar. */
    recordActivity: {
      prepare: (timeMs: number) => ({ payload: { timeMs, date: getLocalDate(timeMs) } }),
      reducer: (state, action: PayloadAction<LocalTime>) => extendStreak(state, action.payload),
    },
    /** Takes the dates that have activity, and counts those after the latest date counted. */
    addMissingStreakDays(state, { payload: dates }: PayloadAction<string[]>) {
      const lastDates = [state, state.previousRun].map(run => run?.lastAnswer?.date ?? '');
      return dates
        .filter(date => lastDates.every(lastDate => date > lastDate))
        .sort()
        .map(date => ({ date, timeMs: dayjs(date).valueOf() }))
        .reduce(extendStreak, state);
    },
  },
});

export const { recordActivity, addMissingStreakDays } = streakSlice.actions;

export const streakFormat: StorageFormat = {
  sliceName: streakSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 1,
  getSchema: () => streakSchema,
};
