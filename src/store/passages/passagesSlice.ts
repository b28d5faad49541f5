import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { passageSchema, type Passage } from '../../domain/passages/passage';
import type { StorageFormat } from '../persistence/storageFormat';

/** Saved passages, by id. Each is valid. */
export const passagesSlice = createSlice({
  name: 'passages',
  initialState: {} as Record<string, Passage>,
  reducers: {
    savePassage(state, { payload: passage }: PayloadAction<Passage>) {
      state[passage.id] = passage;
    },
    deletePassage(state, { payload: passageId }: PayloadAction<string>) {
      delete state[passageId];
    },
  },
});

export const { savePassage, deletePassage } = passagesSlice.actions;

export const passagesFormat: StorageFormat = {
  sliceName: passagesSlice.name,
  dataKind: 'passages',
  layout: 'sharded',
  startUpValueCount: 0,
  version: 2,
  getSchema: () => passageSchema,
  // Version 2 only adds the optional fields of `WaypointOptions`.
  migrations: { 1: data => data },
};
