import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  positionChoiceSchema,
  type ManualPosition,
  type PositionChoice,
} from '../../domain/location/positionChoice';
import type { StorageFormat } from '../persistence/storageFormat';

const initialState: PositionChoice = { source: 'gps', manualPosition: null };

export const positionChoiceSlice = createSlice({
  name: 'positionChoice',
  initialState,
  reducers: {
    chooseGpsPosition(state) {
      state.source = 'gps';
    },
    chooseManualPosition(state, action: PayloadAction<ManualPosition>) {
      state.source = 'manual';
      state.manualPosition = action.payload;
    },
    chooseFallbackPosition(state, action: PayloadAction<ManualPosition>) {
      state.source = 'fallback';
      state.manualPosition = action.payload;
    },
  },
});

export const { chooseGpsPosition, chooseManualPosition, chooseFallbackPosition } =
  positionChoiceSlice.actions;

export const positionChoiceFormat: StorageFormat = {
  sliceName: positionChoiceSlice.name,
  dataKind: 'settings',
  layout: 'single',
  version: 1,
  getSchema: () => positionChoiceSchema,
};
