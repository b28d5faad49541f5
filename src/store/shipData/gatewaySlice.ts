import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Receiver } from '../../domain/location/observedFix';
import { receiverSchema } from '../../domain/location/observedFixSchema';
import { gatewayAddressSchema, type GatewayAddress } from '../../domain/nmea/gatewayAddress';
import type { StorageFormat } from '../persistence/storageFormat';

function createStateSchema() {
  return z.object({
    /** Kept while `isEnabled` is false. */
    address: gatewayAddressSchema.nullable(),
    isEnabled: z.boolean(),
    /** The receiver that gives the position while both have a fix. */
    preferredReceiver: receiverSchema,
  });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = {
  address: null,
  isEnabled: false,
  preferredReceiver: 'ship',
};

/** The settings of the connection to the ship's instruments. */
export const gatewaySlice = createSlice({
  name: 'gateway',
  initialState,
  reducers: {
    enableGateway(state, action: PayloadAction<GatewayAddress>) {
      state.address = action.payload;
      state.isEnabled = true;
    },
    disableGateway(state) {
      state.isEnabled = false;
    },
    setPreferredReceiver(state, action: PayloadAction<Receiver>) {
      state.preferredReceiver = action.payload;
    },
  },
});

export const { enableGateway, disableGateway, setPreferredReceiver } = gatewaySlice.actions;

/** Not in a backup, so that a restored file cannot make the app contact an address. */
export const gatewayFormat: StorageFormat = {
  sliceName: gatewaySlice.name,
  dataKind: 'navigation',
  layout: 'single',
  version: 1,
  getSchema: createStateSchema,
};
