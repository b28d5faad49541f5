import type { RootState } from '../rootReducer';
import { STORAGE_FORMATS } from '../storageFormats';
import { findKeyFormat, type DataKind } from './storageFormat';
import { selectLockedKeys } from './storageStatusSlice';

function includesDataKind(keys: string[], dataKind: DataKind): boolean {
  return keys.some(key => findKeyFormat(STORAGE_FORMATS, key)?.dataKind === dataKind);
}

/** True if storage holds a value of `dataKind` that the store lacks. */
export function selectHasLockedData(state: RootState, dataKind: DataKind): boolean {
  return includesDataKind(selectLockedKeys(state), dataKind);
}

/** True if start-up deferred a value of `dataKind`, and its read has not ended. */
export function selectHasDeferredData(state: RootState, dataKind: DataKind): boolean {
  return includesDataKind(state.storageStatus.deferredKeys, dataKind);
}
