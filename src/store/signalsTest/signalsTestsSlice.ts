import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  signalsTestSchema,
  type SignalsMode,
  type SignalsTest,
} from '../../domain/signalsTest/signalsTest';
import type { StorageFormat } from '../persistence/storageFormat';

const initialState: Partial<Record<SignalsMode, SignalsTest>> = {};

/** The latest test of each mode, so that starting one never replaces another. */
export const signalsTestsSlice = createSlice({
  name: 'signalsTests',
  initialState,
  reducers: {
    saveSignalsTest(state, { payload }: PayloadAction<{ mode: SignalsMode; test: SignalsTest }>) {
      state[payload.mode] = payload.test;
    },
    appendSignalsDraft(state, { payload }: PayloadAction<{ mode: SignalsMode; text: string }>) {
      const test = state[payload.mode];
      if (test) test.draft += payload.text;
    },
  },
});

export const { saveSignalsTest, appendSignalsDraft } = signalsTestsSlice.actions;

export const signalsTestsFormat: StorageFormat = {
  sliceName: signalsTestsSlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 1,
  getSchema: () => signalsTestSchema,
};
