import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  applyTrainerResult,
  type Trainer,
  type TrainerResult,
  type TrainerStat,
} from '../../domain/progress/trainerStats';
import { trainerStatSchema } from '../../domain/progress/trainerStatsSchema';
import type { StorageFormat } from '../persistence/storageFormat';

/** A trainer has no entry before its first result. */
export const trainerStatsSlice = createSlice({
  name: 'trainerStats',
  initialState: {} as Partial<Record<Trainer, TrainerStat>>,
  reducers: {
    addTrainerResult(state, { payload }: PayloadAction<TrainerResult & { finishedAtMs: number }>) {
      const { trainer, finishedAtMs } = payload;
      state[trainer] = applyTrainerResult(state[trainer], payload, finishedAtMs);
    },
  },
});

export const { addTrainerResult } = trainerStatsSlice.actions;

export const trainerStatsFormat: StorageFormat = {
  sliceName: trainerStatsSlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 1,
  getSchema: () => trainerStatSchema,
};
