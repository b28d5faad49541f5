import { groupItems } from '../../domain/arrays';
import { readStoredValue, retryRead } from './readStoredValue';
import {
  findKeyFormat,
  isKeyCovered,
  parseStorageKey,
  type StorageEntry,
  type StorageFormat,
  type StorageServices,
} from './storageFormat';
import type { ReadFailure } from './storageStatusSlice';
import { isValidatedOnWrite } from './validatedValue';

export interface StoredState {
  requestedKeys: string[];
  entries: StorageEntry[];
  /** The keys of the `entries` that the next start-up would have to validate again. */
  unmarkedKeys: string[];
  deferredKeys: string[];
  readFailures: ReadFailure[];
}

function createEmptyState(requestedKeys: string[]): StoredState {
  return { requestedKeys, entries: [], unmarkedKeys: [], deferredKeys: [], readFailures: [] };
}

/** Adds the value of `key` to `state`, or the failure to read it. */
async function loadKey(
  services: StorageServices,
  key: string,
  format: StorageFormat,
  state: StoredState,
): Promise<void> {
  const { data, failure, isUnmarked } = await readStoredValue(services, key, format);
  if (data !== undefined) state.entries.push({ key, format, data });
  if (isUnmarked && isValidatedOnWrite(format)) state.unmarkedKeys.push(key);
  if (failure) state.readFailures.push(failure);
}

/**
 * Reads the values of `requestedKeys`, in which a slice name stands for all of its shards. It only
 * lists archived shards, and, with `isStartUp`, those beyond their format's `startUpValueCount`.
 */
export async function loadStoredState(
  services: StorageServices,
  formats: readonly StorageFormat[],
  requestedKeys = formats.map(format => format.sliceName),
  { isStartUp = false } = {},
): Promise<StoredState> {
  const listing = await retryRead(services, () => services.storage.getAllKeys());
  const keysBySliceName = groupItems(
    listing.ok ? listing.value : requestedKeys,
    key => parseStorageKey(key).sliceName,
  );
  const state = createEmptyState(requestedKeys);
  const reads: Promise<void>[] = [];

  for (const format of formats) {
    const { sliceName, dataKind, layout, startUpValueCount = Infinity } = format;
    const sliceKeys = keysBySliceName.get(sliceName) ?? [];
    const keys = sliceKeys.filter(key => isKeyCovered(requestedKeys, key));
    if (!listing.ok) {
      for (const key of keys) state.readFailures.push({ key, dataKind, cause: 'unreadable' });
    } else if (layout === 'archive') {
      for (const key of keys) state.entries.push({ key, format, data: null });
    } else {
      const deferredCount = isStartUp ? keys.length - startUpValueCount : 0;
      if (deferredCount > 0) state.deferredKeys.push(...keys.sort().splice(0, deferredCount));
      reads.push(...keys.map(key => loadKey(services, key, format, state)));
    }
  }
  await Promise.all(reads);
  return state;
}

/** Reads one value at a time, so that touches and renders are handled in between. */
export async function loadDeferredState(
  services: StorageServices,
  formats: readonly StorageFormat[],
  deferredKeys: string[],
): Promise<StoredState> {
  const state = createEmptyState(deferredKeys);
  for (const key of deferredKeys) {
    const format = findKeyFormat(formats, key);
    if (format) await loadKey(services, key, format, state);
  }
  return state;
}
