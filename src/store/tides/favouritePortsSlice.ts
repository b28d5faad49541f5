import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StorageFormat } from '../persistence/storageFormat';

/** Port ids, in the order in which they were added. */
export const favouritePortsSlice = createSlice({
  name: 'favouritePorts',
  initialState: [] as string[],
  reducers: {
    addFavouritePort(state, { payload: portId }: PayloadAction<string>) {
      if (!state.includes(portId)) state.push(portId);
    },
    removeFavouritePort(state, { payload: portId }: PayloadAction<string>) {
      return state.filter(id => id !== portId);
    },
  },
});

const { addFavouritePort, removeFavouritePort } = favouritePortsSlice.actions;

export function toggleFavouritePort(portId: string) {
  return (dispatch: Dispatch, getState: () => { favouritePorts: string[] }): void => {
    const isFavourite = getState().favouritePorts.includes(portId);
    dispatch(isFavourite ? removeFavouritePort(portId) : addFavouritePort(portId));
  };
}

export const favouritePortsFormat: StorageFormat = {
  sliceName: favouritePortsSlice.name,
  dataKind: 'bookmarks',
  layout: 'single',
  version: 1,
  getSchema: () => z.array(z.string()),
};
