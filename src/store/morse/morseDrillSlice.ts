import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { morseDrillSchema, type MorseDrill } from '../../domain/morse/morseDrill';
import type { StorageFormat } from '../persistence/storageFormat';

function createStateSchema() {
  return z.object({ drill: morseDrillSchema.nullable() });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = { drill: null };

/** The receiving drill, from its start until its result is dismissed. */
export const morseDrillSlice = createSlice({
  name: 'morseDrill',
  initialState,
  reducers: {
    saveMorseDrill(state, { payload: drill }: PayloadAction<MorseDrill | null>) {
      state.drill = drill;
    },
  },
});

export const { saveMorseDrill } = morseDrillSlice.actions;

export const morseDrillFormat: StorageFormat = {
  sliceName: morseDrillSlice.name,
  dataKind: 'progress',
  layout: 'single',
  startUpValueCount: 0,
  version: 1,
  getSchema: createStateSchema,
};
