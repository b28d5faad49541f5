import type { UnknownAction } from '@reduxjs/toolkit';
import { SECOND_MS } from '../../domain/time';
import type { AppStore } from '../createAppStore';
import { isLegacyEntry, mergeLegacySettings } from '../preferences/legacySettings';
import { preferencesFormat, updatePreferences } from '../preferences/preferencesSlice';
import { rebuildProgress } from '../progress/rebuildProgress';
import { resetProgress, rootReducer, type RootState } from '../rootReducer';
import { READABLE_FORMATS } from '../storageFormats';
import type { StateWriter } from './createStateWriter';
import { loadStoredState } from './loadStoredState';
import {
  assembleSlices,
  findKeyFormat,
  parseStorageKey,
  type StorageEntry,
  type StorageServices,
} from './storageFormat';
import { applyLoadResult, selectFailedKeys, selectIsKeyLocked } from './storageStatusSlice';

export const READ_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Omits archived shards, which `readEntries` retries on demand. */
function selectUnreadableKeys(state: RootState): string[] {
  return selectFailedKeys(state, ({ cause }) => cause === 'unreadable').filter(key => {
    const format = findKeyFormat(READABLE_FORMATS, key);
    return format?.layout !== 'archive' || key === format.sliceName;
  });
}

/** Returns the slices of `state` to which `keys` belong, by name. */
function pickSlices(state: RootState, keys: string[]): Record<string, unknown> {
  const sliceNames = keys.map(key => parseStorageKey(key).sliceName);
  return Object.fromEntries(Object.entries(state).filter(([name]) => sliceNames.includes(name)));
}

function affectsUnreadableSlice(action: UnknownAction, state: RootState, previousState: RootState) {
  const keys = selectUnreadableKeys(state);
  if (keys.length === 0 || applyLoadResult.match(action)) return false;
  const previousSlices = pickSlices(previousState, keys);
  return (
    resetProgress.match(action) ||
    Object.entries(pickSlices(state, keys)).some(([name, slice]) => slice !== previousSlices[name])
  );
}

/**
 * Loads every stored value into `store`, and resolves after the first pass. An unreadable value is
 * retried until it loads, and the actions dispatched in the meantime are then replayed on it.
 */
export function startLoading(
  store: AppStore,
  services: StorageServices,
  writer: StateWriter,
): Promise<void> {
  const initialState = store.getState();
  const loadedEntries: StorageEntry[] = [];
  const pendingLegacyEntries: StorageEntry[] = [];
  const actionsToReplay: UnknownAction[] = [];

  /** Queues the removal of each legacy key in the same transaction as its fields. */
  function migrateLegacySettings(): void {
    const state = store.getState();
    if (selectIsKeyLocked(state, preferencesFormat.sliceName)) return;
    const entries = pendingLegacyEntries.splice(0);
    const preferences = mergeLegacySettings(state.preferences, entries, initialState.preferences);
    store.dispatch(updatePreferences(preferences));
    for (const entry of entries) writer.queue.enqueueChange({ ...entry, data: undefined });
  }

  async function loadKeys(requestedKeys: string[]): Promise<void> {
    const { entries, readFailures } = await loadStoredState(
      services,
      READABLE_FORMATS,
      requestedKeys,
    );
    loadedEntries.push(...entries.filter(entry => !isLegacyEntry(entry)));
    pendingLegacyEntries.push(...entries.filter(isLegacyEntry));
    const loadedState = { ...initialState, ...assembleSlices(loadedEntries) };
    const settledKeys = requestedKeys.filter(
      key => !readFailures.some(failure => failure.key === key && failure.cause === 'unreadable'),
    );
    const slices = pickSlices(actionsToReplay.reduce(rootReducer, loadedState), settledKeys);
    const storedSlices = pickSlices(loadedState, settledKeys);
    store.dispatch(applyLoadResult({ settledKeys, storedSlices, slices, readFailures }));
    if (pendingLegacyEntries.length > 0) migrateLegacySettings();
  }

  async function runPass(selectKeys: (state: RootState) => string[]): Promise<void> {
    const requestedKeys = selectKeys(store.getState());
    await writer.queue.runExclusiveTask(() => loadKeys(selectKeys(store.getState())));
    const unreadableKeys = selectUnreadableKeys(store.getState());
    const hasSettledKeys = requestedKeys.some(key => !unreadableKeys.includes(key));
    if (hasSettledKeys) await store.dispatch(rebuildProgress());
    if (unreadableKeys.length > 0) {
      setTimeout(() => runPass(selectUnreadableKeys), READ_RETRY_DELAY_MS);
    }
  }

  store.startListening({
    predicate: affectsUnreadableSlice,
    effect: action => void actionsToReplay.push(action),
  });
  return runPass(() => READABLE_FORMATS.map(format => format.sliceName));
}
