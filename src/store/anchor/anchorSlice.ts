import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  anchorWatchSchema,
  type AlarmCause,
  type AnchorCircle,
  type AnchorWatch,
} from '../../domain/anchor/anchorWatch';
import type { StorageFormat } from '../persistence/storageFormat';

/** A disarmed watch is kept, and its radius is the next one's default. */
const anchorSchema = z.object({ watch: anchorWatchSchema.nullable() });

const initialState: z.infer<typeof anchorSchema> = { watch: null };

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
      },
    },
    disarmWatch({ watch }) {
      updateArmedWatch(watch, { state: 'off', alarmCause: null });
    },
    setWatchRadius({ watch }, { payload: radiusM }: PayloadAction<number>) {
      updateArmedWatch(watch, { radiusM });
    },
    raiseAlarm({ watch }, { payload: alarmCause }: PayloadAction<AlarmCause>) {
      updateArmedWatch(watch, { state: 'alarm', alarmCause });
    },
    silenceAlarm({ watch }) {
      updateArmedWatch(watch, { state: 'armed', alarmCause: null });
    },
    recordHeartbeat({ watch }, { payload: lastHeartbeatAtMs }: PayloadAction<number>) {
      updateArmedWatch(watch, { lastHeartbeatAtMs });
    },
  },
});

export const { armWatch, disarmWatch, setWatchRadius, raiseAlarm, silenceAlarm, recordHeartbeat } =
  anchorSlice.actions;

const version1Schema = z.object({
  watch: z.looseObject({ startedAt: z.number(), lastHeartbeatAt: z.number() }).nullable(),
});

function migrateVersion1(data: unknown): unknown {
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
  schema: anchorSchema,
  migrations: { 1: migrateVersion1 },
};
