import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StorageFormat } from '../persistence/storageFormat';

export const NEW_CARD_LIMITS = [10, 20, 40, 80];

const studySettingsSchema = z.object({
  examDate: z.iso.date().nullable(),
  newCardLimit: z.int().positive(),
});

type StudySettings = z.infer<typeof studySettingsSchema>;

const initialState: StudySettings = { examDate: null, newCardLimit: 20 };

export const studySettingsSlice = createSlice({
  name: 'studySettings',
  initialState,
  reducers: {
    updateStudySettings(state, action: PayloadAction<Partial<StudySettings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateStudySettings } = studySettingsSlice.actions;

export const studySettingsFormat: StorageFormat = {
  sliceName: studySettingsSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  schema: studySettingsSchema,
};
