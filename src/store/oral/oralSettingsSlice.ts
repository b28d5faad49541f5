import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StorageFormat } from '../persistence/storageFormat';

export const oralSettingsSlice = createSlice({
  name: 'oralSettings',
  /** With `isBilingual`, questions are in English and key points in Arabic. */
  initialState: { isBilingual: false },
  reducers: {
    setOralBilingual(state, { payload: isBilingual }: PayloadAction<boolean>) {
      state.isBilingual = isBilingual;
    },
  },
});

export const { setOralBilingual } = oralSettingsSlice.actions;

export const oralSettingsFormat: StorageFormat = {
  sliceName: oralSettingsSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  schema: z.object({ isBilingual: z.boolean() }),
};
