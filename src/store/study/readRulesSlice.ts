import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StorageFormat } from '../persistence/storageFormat';

/** The ids of the rules that the user has opened, with the latest one last. */
export const readRulesSlice = createSlice({
  name: 'readRuleIds',
  initialState: [] as string[],
  reducers: {
    markRuleRead(state, { payload: ruleId }: PayloadAction<string>) {
      return [...state.filter(id => id !== ruleId), ruleId];
    },
  },
});

export const { markRuleRead } = readRulesSlice.actions;

export const readRulesFormat: StorageFormat = {
  sliceName: readRulesSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 1,
  getSchema: () => z.array(z.string()),
};
