import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StorageFormat } from '../persistence/storageFormat';

/** Port ids, in the order in which they were added. */
export const favouritePortsSlice = createSlice({
  name: 'favouritePorts',
  initialState: [] as string[],
  reducers: {
    toggleFavouritePort(state, { payload: portId }: PayloadAction<string>) {
      return state.includes(portId) ? state.filter(id => id !== portId) : [...state, portId];
    },
  },
});

export const { toggleFavouritePort } = favouritePortsSlice.actions;

export const favouritePortsFormat: StorageFormat = {
  sliceName: favouritePortsSlice.name,
  dataKind: 'bookmarks',
  layout: 'single',
  version: 1,
  schema: z.array(z.string()),
};
