import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { radarSettingsSchema, type RadarSettings } from '../../domain/radar/radarSettings';
import type { StorageFormat } from '../persistence/storageFormat';

const initialState: RadarSettings = {
  rangeNm: 6,
  orientation: 'northUp',
  vectorMode: 'true',
  vectorMinutes: 6,
  cpaLimitNm: 1,
  ownMmsi: null,
};

export const radarSettingsSlice = createSlice({
  name: 'radarSettings',
  initialState,
  reducers: {
    updateRadarSettings: (state, { payload }: PayloadAction<Partial<RadarSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updateRadarSettings } = radarSettingsSlice.actions;

export const radarSettingsFormat: StorageFormat = {
  sliceName: radarSettingsSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  schema: radarSettingsSchema,
};
