import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { type OwnStation, ownStationSchema } from '../../domain/vhf/ownStation';
import type { StorageFormat } from '../persistence/storageFormat';

export const ownStationsSlice = createSlice({
  name: 'ownStations',
  initialState: [] as OwnStation[],
  reducers: {
    saveOwnStation: (state, { payload: station }: PayloadAction<OwnStation>) => [
      station,
      ...state.filter(({ id }) => id !== station.id),
    ],
    deleteOwnStation: (state, { payload: stationId }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== stationId),
  },
});

export const { saveOwnStation, deleteOwnStation } = ownStationsSlice.actions;

export const ownStationsFormat: StorageFormat = {
  sliceName: ownStationsSlice.name,
  dataKind: 'stations',
  layout: 'single',
  startUpValueCount: 0,
  version: 1,
  getSchema: () => z.array(ownStationSchema),
};
