import { lruMemoize } from '@reduxjs/toolkit';
import {
  resolveChosenPosition,
  resolveOwnPosition,
  type OwnPositionState,
} from '../../domain/location/positionChoice';
import { memoizeByObject } from '../../domain/memoizeByObject';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import type { RootState } from '../rootReducer';
import { createOwnPositionReader } from './createOwnPositionReader';
import { RECKONING_INTERVAL_MS } from './readOwnFix';

function createPositionSource(store: AppStore, services: Services) {
  const { locationTracker, shipData } = services;
  // The receivers' snapshots are arguments only to invalidate the cache.
  const readCachedState: (
    state: RootState,
    nowMs: number,
    ...snapshots: object[]
  ) => OwnPositionState = lruMemoize(createOwnPositionReader(services));
  const listeners = new Set<() => void>();
  let stopUpdates: (() => void) | undefined;
  let reckoningTimeMs = 0;

  function readOwnState(): OwnPositionState {
    const state = store.getState();
    const isReckoning = state.ownPosition.reckoning !== null;
    // The timer does not run without a listener.
    if (isReckoning && Math.abs(Date.now() - reckoningTimeMs) >= RECKONING_INTERVAL_MS)
      reckoningTimeMs = Date.now();
    const nowMs = isReckoning ? reckoningTimeMs : 0;
    return readCachedState(state, nowMs, locationTracker.getSnapshot(), shipData.getSnapshot());
  }

  function createReader(resolvePosition: typeof resolveOwnPosition) {
    const getPosition = lruMemoize(resolvePosition);
    return () => getPosition(store.getState().positionChoice, readOwnState());
  }

  const readOwnPosition = createReader(resolveOwnPosition);

  function startUpdates(): () => void {
    // It changes with either input of a resolver, so it stands for the chosen position too.
    let notifiedPosition = readOwnPosition();
    function notifyListeners(): void {
      const position = readOwnPosition();
      if (position === notifiedPosition) return;
      notifiedPosition = position;
      for (const listener of [...listeners]) listener();
    }
    const timer = setInterval(() => {
      reckoningTimeMs = Date.now();
      notifyListeners();
    }, RECKONING_INTERVAL_MS);
    const unsubscribeFunctions = [
      store.subscribe(notifyListeners),
      locationTracker.subscribe({ onChange: notifyListeners }),
      shipData.subscribe({ onChange: notifyListeners }),
    ];
    return () => {
      clearInterval(timer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }

  /** Runs the phone's receiver until the returned function is called. */
  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    stopUpdates ??= startUpdates();
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      stopUpdates?.();
      stopUpdates = undefined;
    };
  }

  return { subscribe, readOwnPosition, readChosenPosition: createReader(resolveChosenPosition) };
}

const getSourceFactory = memoizeByObject((services: Services) =>
  memoizeByObject((store: AppStore) => createPositionSource(store, services)),
);

/** All position hooks share one subscription, one timer and one result for each change. */
export function getPositionSource(store: AppStore, services: Services) {
  return getSourceFactory(services)(store);
}
