import type { UnknownAction } from '@reduxjs/toolkit';
import { SECOND_MS } from '../../domain/time';
import type { AppStore } from '../createAppStore';
import { isLegacyEntry, mergeLegacySettings } from '../preferences/legacySettings';
import { preferencesFormat, updatePreferences } from '../preferences/preferencesSlice';
import { rebuildProgress } from '../progress/rebuildProgress';
import { resetProgress, rootReducer, type RootState } from '../rootReducer';
import { READABLE_FORMATS } from '../storageFormats';
import type { StateWriter } from './createStateWriter';
import { loadDeferredState, loadStoredState, type StoredState } from './loadStoredState';
import {
  assembleSlices,
  findKeyFormat,
  parseStorageKey,
  type StorageEntry,
  type StorageServices,
} from './storageFormat';
import { applyLoadResult, selectFailedKeys, selectIsKeyLocked } from './storageStatusSlice';

export const READ_RETRY_DELAY_MS = 5 * SECOND_MS;
/** The values of an earlier release are rewritten once, after the first screen has settled. */
export const MARKING_DELAY_MS = 30 * SECOND_MS;

/** Omits archived shards, which `readEntries` retries on demand. */
function selectUnreadableKeys(state: RootState): string[] {
  return selectFailedKeys(state, ({ cause }) => cause === 'unreadable').filter(key => {
    const format = findKeyFormat(READABLE_FORMATS, key);
    return format?.layout !== 'archive' || key === format.sliceName;
  });
}

/** Returns the slices of `state` to which `keys` belong, by name. */
function pickSlices(state: RootState, keys: string[]): Record<string, unknown> {
  const sliceNames = new Set(keys.map(key => parseStorageKey(key).sliceName));
  return Object.fromEntries(Object.entries(state).filter(([name]) => sliceNames.has(name)));
}

function affectsUnloadedSlice(action: UnknownAction, state: RootState, previousState: RootState) {
  const keys = [...state.storageStatus.deferredKeys, ...selectUnreadableKeys(state)];
  if (keys.length === 0 || applyLoadResult.match(action)) return false;
  const previousSlices = pickSlices(previousState, keys);
  return (
    resetProgress.match(action) ||
    Object.entries(pickSlices(state, keys)).some(([name, slice]) => slice !== previousSlices[name])
  );
}

/**
 * Loads every stored value into `store`, and resolves after the first pass. Deferred values follow at
 * once, and an unreadable value is retried until it loads. The actions dispatched in the meantime are
 * replayed on both.
 */
export async function startLoading(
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

  function applyStoredState({
    requestedKeys,
    entries,
    unmarkedKeys,
    deferredKeys,
    readFailures,
  }: StoredState): void {
    loadedEntries.push(...entries.filter(entry => !isLegacyEntry(entry)));
    pendingLegacyEntries.push(...entries.filter(isLegacyEntry));
    const loadedState = { ...initialState, ...assembleSlices(loadedEntries) };
    const settledKeys = requestedKeys.filter(
      key => !readFailures.some(failure => failure.key === key && failure.cause === 'unreadable'),
    );
    const slices = pickSlices(actionsToReplay.reduce(rootReducer, loadedState), settledKeys);
    const storedSlices = pickSlices(loadedState, settledKeys);
    store.dispatch(
      applyLoadResult({ settledKeys, storedSlices, slices, deferredKeys, readFailures }),
    );
    if (pendingLegacyEntries.length > 0) migrateLegacySettings();
    if (unmarkedKeys.length > 0) setTimeout(() => writer.saveKeys(unmarkedKeys), MARKING_DELAY_MS);
  }

  function scheduleRetry(): void {
    const unreadableKeys = selectUnreadableKeys(store.getState());
    if (unreadableKeys.length > 0) setTimeout(retryUnreadableKeys, READ_RETRY_DELAY_MS);
  }

  /** No write, restore or erasure runs between the start of `loadState` and its result. */
  function runPass(loadState: () => Promise<StoredState>): Promise<void> {
    return writer.queue.runExclusiveTask(async () => applyStoredState(await loadState()));
  }

  async function retryUnreadableKeys(): Promise<void> {
    const requestedKeys = selectUnreadableKeys(store.getState());
    await runPass(() =>
      loadStoredState(services, READABLE_FORMATS, selectUnreadableKeys(store.getState())),
    );
    const unreadableKeys = selectUnreadableKeys(store.getState());
    const hasSettledKeys = requestedKeys.some(key => !unreadableKeys.includes(key));
    if (hasSettledKeys) await store.dispatch(rebuildProgress());
    scheduleRetry();
  }

  async function loadDeferredKeys(): Promise<void> {
    const { deferredKeys } = store.getState().storageStatus;
    if (deferredKeys.length > 0) {
      // Not an exclusive task: `deferredKeys` are locked, and changes to other keys must be saved.
      applyStoredState(await loadDeferredState(services, READABLE_FORMATS, deferredKeys));
      await store.dispatch(rebuildProgress());
    }
    scheduleRetry();
  }

  store.startListening({
    predicate: affectsUnloadedSlice,
    effect: action => void actionsToReplay.push(action),
  });
  const sliceNames = READABLE_FORMATS.map(format => format.sliceName);
  await runPass(() => loadStoredState(services, READABLE_FORMATS, sliceNames, { isStartUp: true }));
  await store.dispatch(rebuildProgress());
  void loadDeferredKeys();
}
