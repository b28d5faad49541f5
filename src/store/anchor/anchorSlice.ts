import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  anchorWatchSchema,
  type AlarmCause,
  type AnchorCircle,
  type AnchorWatch,
} from '../../domain/anchor/anchorWatch';
import { extendGap, monitoringGapSchema } from '../../domain/anchor/monitoringGap';
import {
  checkReportSchema,
  type CheckProblem,
  type CheckReport,
} from '../../domain/anchor/phoneCheck';
import { trackPointSchema, type TrackPoint } from '../../domain/anchor/swingTrack';
import type { Position } from '../../domain/geodesy/position';
import type { StorageFormat } from '../persistence/storageFormat';

/** Each field but `watch` has a default, so that a damaged one cannot disarm the watch. */
function createStateSchema() {
  return z.object({
    /** A disarmed watch is kept, and its radius is the next one's default. */
    watch: anchorWatchSchema.nullable(),
    /** The swing track at the last heartbeat. */
    track: z.array(trackPointSchema).catch([]),
    /** Kept until the user dismisses it. */
    gap: monitoringGapSchema.nullable().catch(null),
    /** The result of the latest "Check this phone". */
    checkReport: checkReportSchema.nullable().catch(null),
  });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = {
  watch: null,
  track: [],
  gap: null,
  checkReport: null,
};

function createWatch({ lat, lon, radiusM }: AnchorCircle): AnchorWatch {
  const startedAtMs = Date.now();
  return {
    id: nanoid(),
    lat,
    lon,
    radiusM,
    state: 'armed',
    alarmCause: null,
    startedAtMs,
    lastHeartbeatAtMs: startedAtMs,
  };
}

function updateArmedWatch(watch: AnchorWatch | null, changes: Partial<AnchorWatch>): void {
  if (watch && watch.state !== 'off') Object.assign(watch, changes);
}

export const anchorSlice = createSlice({
  name: 'anchor',
  initialState,
  reducers: {
    armWatch: {
      prepare: (circle: AnchorCircle) => ({ payload: createWatch(circle) }),
      reducer(state, action: PayloadAction<AnchorWatch>) {
        state.watch = action.payload;
        state.track = [];
        state.gap = null;
      },
    },
    disarmWatch(state) {
      updateArmedWatch(state.watch, { state: 'off', alarmCause: null });
      state.track = [];
      state.gap = null;
    },
    setWatchRadius({ watch }, { payload: radiusM }: PayloadAction<number>) {
      updateArmedWatch(watch, { radiusM });
    },
    setAnchorPosition({ watch }, { payload: { lat, lon } }: PayloadAction<Position>) {
      updateArmedWatch(watch, { lat, lon });
    },
    raiseAlarm({ watch }, { payload: alarmCause }: PayloadAction<AlarmCause>) {
      updateArmedWatch(watch, { state: 'alarm', alarmCause });
    },
    /** Sounds for a watch that the system stopped or suspended, unless another alarm is sounding. */
    raiseInterruptionAlarm({ watch }) {
      updateArmedWatch(watch, { state: 'alarm', alarmCause: watch?.alarmCause ?? 'serviceEnded' });
    },
    silenceAlarm({ watch }) {
      updateArmedWatch(watch, { state: 'armed', alarmCause: null });
    },
    recordHeartbeat(state, { payload }: PayloadAction<{ timeMs: number; track: TrackPoint[] }>) {
      updateArmedWatch(state.watch, { lastHeartbeatAtMs: payload.timeMs });
      state.track = payload.track;
    },
    /** Counts the time from the last heartbeat of an armed watch to `endMs` as unmonitored. */
    recordMonitoringGap(state, { payload: endMs }: PayloadAction<number>) {
      if (!state.watch || state.watch.state === 'off') return;
      state.gap = extendGap(state.gap, state.watch.lastHeartbeatAtMs, endMs);
    },
    dismissMonitoringGap(state) {
      state.gap = null;
    },
    saveCheckReport(state, action: PayloadAction<CheckReport | null>) {
      state.checkReport = action.payload;
    },
    addCheckProblem({ checkReport }, { payload: problem }: PayloadAction<CheckProblem>) {
      if (checkReport && !checkReport.problems.includes(problem))
        checkReport.problems.push(problem);
    },
  },
});

export const {
  armWatch,
  disarmWatch,
  setWatchRadius,
  setAnchorPosition,
  raiseAlarm,
  raiseInterruptionAlarm,
  silenceAlarm,
  recordHeartbeat,
  recordMonitoringGap,
  dismissMonitoringGap,
  saveCheckReport,
  addCheckProblem,
} = anchorSlice.actions;

function migrateVersion1(data: unknown): unknown {
  const version1Schema = z.object({
    watch: z.looseObject({ startedAt: z.number(), lastHeartbeatAt: z.number() }).nullable(),
  });
  const { watch } = version1Schema.parse(data);
  if (!watch) return data;
  const { startedAt, lastHeartbeatAt, ...otherFields } = watch;
  return { watch: { ...otherFields, startedAtMs: startedAt, lastHeartbeatAtMs: lastHeartbeatAt } };
}

export const anchorFormat: StorageFormat = {
  sliceName: anchorSlice.name,
  dataKind: 'anchorWatch',
  layout: 'single',
  version: 2,
  getSchema: createStateSchema,
  migrations: { 1: migrateVersion1 },
};
