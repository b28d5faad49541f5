import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { morseSettingsSchema, type MorseSettings } from '../../domain/morse/morseSettings';
import type { StorageFormat } from '../persistence/storageFormat';

const initialState: MorseSettings = {
  output: 'sound',
  wordsPerMinute: { sound: 10, lamp: 3 },
  characterSet: 'letters',
  groupLength: 3,
};

export const morseSettingsSlice = createSlice({
  name: 'morseSettings',
  initialState,
  reducers: {
    updateMorseSettings: (state, { payload }: PayloadAction<Partial<MorseSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updateMorseSettings } = morseSettingsSlice.actions;

export const morseSettingsFormat: StorageFormat = {
  sliceName: morseSettingsSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  schema: morseSettingsSchema,
};
