import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StorageFormat } from '../persistence/storageFormat';

const readerSettingsSchema = z.object({
  /** The size of chapter text. Null follows the app's text size. */
  textScale: z.number().min(0.5).max(2).nullable(),
  hasSeenInstructorNotice: z.boolean(),
});

type ReaderSettings = z.infer<typeof readerSettingsSchema>;

const initialState: ReaderSettings = { textScale: null, hasSeenInstructorNotice: false };

export const readerSettingsSlice = createSlice({
  name: 'readerSettings',
  initialState,
  reducers: {
    updateReaderSettings(state, action: PayloadAction<Partial<ReaderSettings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateReaderSettings } = readerSettingsSlice.actions;

export const readerSettingsFormat: StorageFormat = {
  sliceName: readerSettingsSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  schema: readerSettingsSchema,
};
