import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getItemAt } from '../../domain/arrays';
import { attemptSchema, type Attempt } from '../../domain/progress/attempt';
import type { StorageFormat } from '../persistence/storageFormat';

/** Replaces the whole log with one that lacks `removedAttempts`. Each list is oldest first. */
export const removeUnansweredAttempts = createAction<{
  removedAttempts: Attempt[];
  closedShards: Attempt[][];
  openShard: Attempt[];
}>('removeUnansweredAttempts');

/** Closed shards of the attempt log, by their first attempt's id; null if not loaded. */
export const attemptArchiveSlice = createSlice({
  name: 'attemptArchive',
  initialState: {} as Record<string, Attempt[] | null>,
  reducers: {
    archiveAttempts(state, { payload: attempts }: PayloadAction<Attempt[]>) {
      state[getItemAt(attempts, 0).id] = attempts;
    },
  },
  extraReducers: builder =>
    builder.addCase(removeUnansweredAttempts, (_state, { payload: { closedShards } }) =>
      Object.fromEntries(closedShards.map(attempts => [getItemAt(attempts, 0).id, attempts])),
    ),
});

export const { archiveAttempts } = attemptArchiveSlice.actions;

/** The open shard of the attempt log. */
export const recentAttemptsSlice = createSlice({
  name: 'recentAttempts',
  initialState: [] as Attempt[],
  reducers: {
    appendAttempts(state, { payload: attempts }: PayloadAction<Attempt[]>) {
      state.push(...attempts);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(removeUnansweredAttempts, (_state, { payload }) => payload.openShard)
      // When replayed after a late load, `state` also holds attempts that were not archived.
      .addCase(archiveAttempts, (state, { payload: attempts }) => {
        const archivedIds = new Set(attempts.map(attempt => attempt.id));
        return state.filter(attempt => !archivedIds.has(attempt.id));
      }),
});

export const { appendAttempts } = recentAttemptsSlice.actions;

export const recentAttemptsFormat: StorageFormat = {
  sliceName: recentAttemptsSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 2,
  getSchema: () => z.array(attemptSchema),
  migrations: { 1: attempts => attempts },
};

export const attemptArchiveFormat: StorageFormat = {
  ...recentAttemptsFormat,
  sliceName: attemptArchiveSlice.name,
  layout: 'archive',
};
