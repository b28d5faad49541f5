import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  removeSights,
  sightLogSchema,
  upsertSight,
  type SightLog,
  type StoredSight,
} from '../../domain/celestial/fix/sightLog';
import type { Motion } from '../../domain/location/deadReckoning';
import type { StorageFormat } from '../persistence/storageFormat';

const initialState: SightLog = { sights: [], motion: null };

export const sightLogSlice = createSlice({
  name: 'sightLog',
  initialState,
  reducers: {
    saveSight: (log, action: PayloadAction<{ sight: StoredSight; ownMotion: Motion | null }>) =>
      upsertSight(log, action.payload.sight, action.payload.ownMotion),
    setSightExcluded(log, { payload }: PayloadAction<Pick<StoredSight, 'id' | 'isExcluded'>>) {
      const sight = log.sights.find(({ id }) => id === payload.id);
      if (sight) sight.isExcluded = payload.isExcluded;
    },
    deleteSights: (log, { payload: ids }: PayloadAction<string[]>) => removeSights(log, ids),
    setSightMotion(log, action: PayloadAction<Motion>) {
      log.motion = action.payload;
    },
  },
});

export const { saveSight, setSightExcluded, deleteSights, setSightMotion } = sightLogSlice.actions;

export const sightLogFormat: StorageFormat = {
  sliceName: sightLogSlice.name,
  dataKind: 'sights',
  layout: 'single',
  startUpValueCount: 0,
  version: 1,
  getSchema: () => sightLogSchema,
};
