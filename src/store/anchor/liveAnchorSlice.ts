import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AnchorOffset } from '../../domain/anchor/swingTrack';
import type { Fix } from '../../domain/location/fix';
import { disarmWatch, silenceAlarm } from './anchorSlice';

export type WatchFault = 'sound' | 'service' | 'notification';

export interface MonitoringGap {
  startMs: number;
  /** Precedes `startMs` if the clock was set back during the gap. */
  endMs: number;
}

interface Swing {
  lastUsableFix: Fix | null;
  track: AnchorOffset[];
}

interface LiveAnchor {
  swing: Swing;
  /** Shown until the user dismisses it. */
  gap: MonitoringGap | null;
  faults: Record<WatchFault, boolean>;
  isTesting: boolean;
}

const initialState: LiveAnchor = {
  swing: { lastUsableFix: null, track: [] },
  gap: null,
  faults: { sound: false, service: false, notification: false },
  isTesting: false,
};

/** The part of the watch that is not stored, so that a fix causes no write. */
export const liveAnchorSlice = createSlice({
  name: 'liveAnchor',
  initialState,
  reducers: {
    setSwing(state, action: PayloadAction<Swing>) {
      state.swing = action.payload;
    },
    setMonitoringGap(state, action: PayloadAction<MonitoringGap | null>) {
      state.gap = action.payload;
    },
    setFault(state, { payload }: PayloadAction<{ fault: WatchFault; isPresent: boolean }>) {
      state.faults[payload.fault] = payload.isPresent;
    },
    startAlarmTest(state) {
      state.isTesting = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(disarmWatch, () => initialState)
      .addCase(silenceAlarm, state => {
        state.isTesting = false;
      }),
});

export const { setSwing, setMonitoringGap, setFault, startAlarmTest } = liveAnchorSlice.actions;
