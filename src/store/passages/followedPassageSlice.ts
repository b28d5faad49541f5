import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { INITIAL_PROGRESS, type LegProgress } from '../../domain/passages/following';
import { legProgressSchema } from '../../domain/passages/followingSchema';
import type { StorageFormat } from '../persistence/storageFormat';
import { deletePassage } from './passagesSlice';

function createStateSchema() {
  return z.object({
    passageId: z.string().nullable(),
    progress: legProgressSchema,
  });
}

const INITIAL_STATE: z.infer<ReturnType<typeof createStateSchema>> = {
  passageId: null,
  progress: INITIAL_PROGRESS,
};

/** The saved passage that the ship is on, if any. */
export const followedPassageSlice = createSlice({
  name: 'followedPassage',
  initialState: INITIAL_STATE,
  reducers: {
    startFollowing: (_state, { payload: passageId }: PayloadAction<string>) => ({
      ...INITIAL_STATE,
      passageId,
    }),
    stopFollowing: () => INITIAL_STATE,
    setLegProgress(state, { payload: progress }: PayloadAction<LegProgress>) {
      state.progress = progress;
    },
    chooseActiveLeg(state, { payload: legIndex }: PayloadAction<number>) {
      state.progress = { legIndex, isHeld: true, reachedAtMs: null };
    },
  },
  extraReducers: builder =>
    builder.addCase(deletePassage, (state, { payload: passageId }) =>
      state.passageId === passageId ? INITIAL_STATE : state,
    ),
});

export const { startFollowing, stopFollowing, setLegProgress, chooseActiveLeg } =
  followedPassageSlice.actions;

export const followedPassageFormat: StorageFormat = {
  sliceName: followedPassageSlice.name,
  dataKind: 'navigation',
  layout: 'single',
  version: 1,
  getSchema: createStateSchema,
};
