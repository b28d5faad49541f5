import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { positionSchema } from '../../domain/geodesy/position';
import { defineBilingualFields } from '../../domain/language';
import type { StorageFormat } from '../persistence/storageFormat';

const forecastLocationSchema = positionSchema.extend({
  /** A copy of the names, so that scheduling at start-up does not load the port catalog. */
  port: z.object(defineBilingualFields('name')).optional(),
});

const dailyForecastSchema = z.object({
  isEnabled: z.boolean(),
  /** HH:mm in the device's zone. */
  time: z.iso.time({ precision: z.TimePrecision.Minute }),
  location: forecastLocationSchema.nullable(),
});

export type ForecastLocation = z.infer<typeof forecastLocationSchema>;
type DailyForecastSettings = z.infer<typeof dailyForecastSchema>;

const initialState: DailyForecastSettings = { isEnabled: false, time: '06:00', location: null };

export const dailyForecastSlice = createSlice({
  name: 'dailyForecast',
  initialState,
  reducers: {
    updateDailyForecast(state, action: PayloadAction<Partial<DailyForecastSettings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateDailyForecast } = dailyForecastSlice.actions;

export const dailyForecastFormat: StorageFormat = {
  sliceName: dailyForecastSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  schema: dailyForecastSchema,
};
