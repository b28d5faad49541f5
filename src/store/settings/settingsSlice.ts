import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { languageSchema } from '../../domain/language';
import { DEFAULT_UNITS, unitPreferencesSchema } from '../../domain/units/unitPreferences';
import type { StorageFormat } from '../persistence/storageFormat';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'night'] as const;
export const TEXT_SCALES = [0.9, 1, 1.2, 1.5, 2];

const settingsSchema = z.object({
  language: languageSchema,
  theme: z.enum(THEME_PREFERENCES),
  textScale: z.number().min(0.5).max(2),
  units: unitPreferencesSchema,
  hasSeenWelcome: z.boolean(),
  hasSeenToolsNotice: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  theme: 'system',
  textScale: 1,
  units: DEFAULT_UNITS,
  hasSeenWelcome: false,
  hasSeenToolsNotice: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;

export const settingsFormat: StorageFormat = {
  sliceName: settingsSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  schema: settingsSchema,
};
