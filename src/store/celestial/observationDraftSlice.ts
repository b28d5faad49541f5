import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ObservationDraft } from '../../domain/celestial/observationDraft';

const initialState: ObservationDraft = {
  bodyId: 'sun',
  date: null,
  timeText: '',
  degreesText: '',
  minutesText: '',
  limb: 'lower',
  indexErrorText: '',
  indexSide: 'on',
  eyeHeightText: '',
  eyeHeightUnit: 'm',
  compassType: 'gyro',
  bearingText: '',
  variationText: '',
  variationSide: 'east',
};

/** Keeps typed readings in memory when their screen closes. It is not stored. */
export const observationDraftSlice = createSlice({
  name: 'observationDraft',
  initialState,
  reducers: {
    updateObservationDraft(state, { payload }: PayloadAction<Partial<ObservationDraft>>) {
      return { ...state, ...payload };
    },
  },
});

export const { updateObservationDraft } = observationDraftSlice.actions;
