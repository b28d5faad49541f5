import type { RootState } from '../rootReducer';
import { STORAGE_FORMATS } from '../storageFormats';
import { findKeyFormat, type DataKind } from './storageFormat';
import { selectLockedKeys } from './storageStatusSlice';

/** True if storage holds a value of `dataKind` that the store lacks. */
export function selectHasLockedData(state: RootState, dataKind: DataKind): boolean {
  return selectLockedKeys(state).some(
    key => findKeyFormat(STORAGE_FORMATS, key)?.dataKind === dataKind,
  );
}
