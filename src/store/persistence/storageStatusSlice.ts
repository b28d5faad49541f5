import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DataKind, DecodeErrorCode } from './storageFormat';

export interface ReadFailure {
  key: string;
  dataKind: DataKind;
  /** `not_exported` is an archived shard, which is first read for a backup. */
  cause: DecodeErrorCode | 'unreadable' | 'not_exported';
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
    addReadFailure(state, { payload: failure }: PayloadAction<ReadFailure>) {
      state.readFailures = [
        ...state.readFailures.filter(({ key }) => key !== failure.key),
        failure,
      ];
    },
    setWriteFailure(state, action: PayloadAction<WriteFailure | null>) {
      state.writeFailure = action.payload;
    },
  },
});

export const { addReadFailure, setReadFailures, setWriteFailure } = storageStatusSlice.actions;
