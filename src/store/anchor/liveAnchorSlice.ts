import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { TrackPoint } from '../../domain/anchor/swingTrack';
import { armWatch, disarmWatch, silenceAlarm } from './anchorSlice';

export type WatchFault = 'sound' | 'service' | 'notification';

/** `interrupted` waits for the lock again, after the phone was unlocked too early. */
type CheckStage = 'started' | 'interrupted' | 'sounding';

export interface Swing {
  /** True while the latest usable fix is jumped. */
  isJumped: boolean;
  track: TrackPoint[];
}

interface LiveAnchor {
  swing: Swing;
  faults: Record<WatchFault, boolean>;
  isTesting: boolean;
  /** Null unless "Check this phone" is running. */
  checkStage: CheckStage | null;
}

const initialState: LiveAnchor = {
  swing: { isJumped: false, track: [] },
  faults: { sound: false, service: false, notification: false },
  isTesting: false,
  checkStage: null,
};

/** The part of the watch that is not stored, so that a fix causes no write. */
export const liveAnchorSlice = createSlice({
  name: 'liveAnchor',
  initialState,
  reducers: {
    updateSwing(state, action: PayloadAction<Partial<Swing>>) {
      // Immer would otherwise search each point of a new track for drafts.
      freeze(action.payload.track);
      Object.assign(state.swing, action.payload);
    },
    setFault(state, { payload }: PayloadAction<{ fault: WatchFault; isPresent: boolean }>) {
      state.faults[payload.fault] = payload.isPresent;
    },
    startAlarmTest(state) {
      state.isTesting = true;
    },
    setCheckStage(state, action: PayloadAction<CheckStage | null>) {
      state.checkStage = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(armWatch, state => {
        state.checkStage = null;
      })
      .addCase(disarmWatch, () => initialState)
      .addCase(silenceAlarm, state => {
        state.isTesting = false;
      }),
});

export const { updateSwing, setFault, startAlarmTest, setCheckStage } = liveAnchorSlice.actions;
