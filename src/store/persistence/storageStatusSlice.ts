import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isKeyCovered, type DataKind, type DecodeErrorCode } from './storageFormat';

export interface ReadFailure {
  /** A storage key, or the name of a slice whose keys could not be listed. */
  key: string;
  dataKind: DataKind;
  cause: DecodeErrorCode | 'unreadable';
  isDismissed?: boolean;
}

export type WriteFailure = 'unwritable' | 'too_large';

interface StorageStatus {
  /** The keys that start-up did not wait for, until they have been read. */
  deferredKeys: string[];
  readFailures: ReadFailure[];
  writeFailure: WriteFailure | null;
}

interface LoadResult {
  /** The requested keys that are no longer unreadable. */
  settledKeys: string[];
  /** What storage holds of each slice that `settledKeys` belong to, by name. */
  storedSlices: Record<string, unknown>;
  /** `storedSlices` with the changes made since start-up. */
  slices: Record<string, unknown>;
  deferredKeys: string[];
  readFailures: ReadFailure[];
}

/** Asks persistence to erase the stored values of these locked keys, and to resume saving them. */
export const requestErasure = createAction<string[]>('requestErasure');

const initialState: StorageStatus = { deferredKeys: [], readFailures: [], writeFailure: null };

function addNewFailure({ readFailures }: StorageStatus, failure: ReadFailure): void {
  const isKnown = readFailures.some(
    ({ key, cause }) => key === failure.key && cause === failure.cause,
  );
  if (!isKnown) readFailures.push(failure);
}

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    /** `rootReducer` applies the `slices`. */
    applyLoadResult(state, { payload }: PayloadAction<LoadResult>) {
      const { settledKeys, deferredKeys, readFailures } = payload;
      state.deferredKeys = deferredKeys;
      state.readFailures = state.readFailures.filter(({ key }) => !settledKeys.includes(key));
      for (const failure of readFailures) addNewFailure(state, failure);
    },
    addReadFailure(state, { payload: failure }: PayloadAction<ReadFailure>) {
      addNewFailure(state, failure);
    },
    removeReadFailures(state, { payload: keys }: PayloadAction<string[]>) {
      state.readFailures = state.readFailures.filter(({ key }) => !isKeyCovered(keys, key));
    },
    dismissReadFailures(state, { payload: cause }: PayloadAction<ReadFailure['cause']>) {
      for (const failure of state.readFailures) failure.isDismissed ||= failure.cause === cause;
    },
    showLockingFailures(state) {
      for (const failure of state.readFailures.filter(isLockingFailure))
        failure.isDismissed = false;
    },
    setWriteFailure(state, action: PayloadAction<WriteFailure | null>) {
      state.writeFailure = action.payload;
    },
  },
});

export const {
  addReadFailure,
  applyLoadResult,
  dismissReadFailures,
  removeReadFailures,
  setWriteFailure,
  showLockingFailures,
} = storageStatusSlice.actions;

/** True if the key still holds data that did not load, which a write would destroy. */
export function isLockingFailure({ cause }: Pick<ReadFailure, 'cause'>): boolean {
  return cause !== 'corrupt';
}

export function selectFailedKeys(
  state: { storageStatus: StorageStatus },
  isSelected: (failure: ReadFailure) => boolean,
): string[] {
  return state.storageStatus.readFailures.filter(isSelected).map(({ key }) => key);
}

/** Selects the keys whose stored values are not in the store. */
export function selectLockedKeys(state: { storageStatus: StorageStatus }): string[] {
  return [...state.storageStatus.deferredKeys, ...selectFailedKeys(state, isLockingFailure)];
}

export function selectIsKeyLocked(state: { storageStatus: StorageStatus }, key: string): boolean {
  return isKeyCovered(selectLockedKeys(state), key);
}
