import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DataKind, DecodeErrorCode } from './storageFormat';

export interface ReadFailure {
  key: string;
  dataKind: DataKind;
  cause: DecodeErrorCode | 'unreadable';
}

export type WriteFailure = 'unwritable' | 'too_large';

interface StorageStatus {
  readFailures: ReadFailure[];
  writeFailure: WriteFailure | null;
}

const initialState: StorageStatus = { readFailures: [], writeFailure: null };

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    setReadFailures(state, action: PayloadAction<ReadFailure[]>) {
      state.readFailures = action.payload;
    },
    setWriteFailure(state, action: PayloadAction<WriteFailure | null>) {
      state.writeFailure = action.payload;
    },
  },
});

export const { setReadFailures, setWriteFailure } = storageStatusSlice.actions;
