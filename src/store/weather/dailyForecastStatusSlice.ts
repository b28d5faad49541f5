import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const dailyForecastStatusSlice = createSlice({
  name: 'dailyForecastStatus',
  initialState: { hasSchedulingFailed: false },
  reducers: {
    setSchedulingFailed(state, action: PayloadAction<boolean>) {
      state.hasSchedulingFailed = action.payload;
    },
    retryScheduling(state) {
      state.hasSchedulingFailed = false;
    },
  },
});

export const { setSchedulingFailed, retryScheduling } = dailyForecastStatusSlice.actions;
