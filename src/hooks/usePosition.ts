import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useState, useSyncExternalStore } from 'react';
import {
  resolveChosenPosition,
  resolveOwnPosition,
  type OwnPositionState,
  type ResolvedPosition,
} from '../domain/location/positionChoice';
import { memoizeByObject } from '../domain/memoizeByObject';
import type { Services } from '../services/Services';
import type { AppStore } from '../store/createAppStore';
import { createStabilizer } from '../store/createStabilizer';
import { createOwnPositionReader } from '../store/position/createOwnPositionReader';
import { RECKONING_INTERVAL_MS } from '../store/position/readOwnFix';
import type { RootState } from '../store/rootReducer';
import { useActiveSelector } from './useActiveSelector';
import { useActiveSubscription } from './useActiveSubscription';
import { useServices } from './useServices';
import { useAppStore } from './useStore';

type PositionResolver = typeof resolveOwnPosition;
type PositionSelector<Value> = (position: ResolvedPosition) => Value;

/** Without dead reckoning the time is no input, so all hooks share one result per change. */
const getSharedReader = memoizeByObject((services: Services) => {
  const readOwnPosition = createOwnPositionReader(services);
  // The receivers' snapshots are arguments only to invalidate the cache.
  const readCachedPosition: (state: RootState, ...snapshots: object[]) => OwnPositionState =
    lruMemoize((state: RootState) => readOwnPosition(state, 0));
  return (state: RootState) =>
    readCachedPosition(
      state,
      services.locationTracker.getSnapshot(),
      services.shipData.getSnapshot(),
    );
});

/** Without `needsReceivers`, the phone's receiver stays off and only the store notifies. */
function createPositionSource(
  store: AppStore,
  services: Services,
  resolvePosition: PositionResolver,
  needsReceivers: boolean,
) {
  const readReceivedPosition = getSharedReader(services);
  const readReckonedPosition = createOwnPositionReader(services);
  const getResolvedPosition = lruMemoize(resolvePosition);
  let nowMs = Date.now();

  function subscribe(onChange: () => void): () => void {
    if (!needsReceivers) return store.subscribe(onChange);
    nowMs = Date.now();
    const timer = setInterval(() => {
      nowMs = Date.now();
      if (store.getState().ownPosition.reckoning) onChange();
    }, RECKONING_INTERVAL_MS);
    const unsubscribeFunctions = [
      store.subscribe(onChange),
      services.locationTracker.subscribe({ onChange }),
      services.shipData.subscribe({ onChange }),
    ];
    return () => {
      clearInterval(timer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }

  function readPosition(): ResolvedPosition {
    const state = store.getState();
    const own = state.ownPosition.reckoning
      ? readReckonedPosition(state, nowMs)
      : readReceivedPosition(state);
    return getResolvedPosition(state.positionChoice, own);
  }

  return { subscribe, readPosition };
}

function usePositionSelector<Value>(
  resolvePosition: PositionResolver,
  needsReceivers: boolean,
  selector: PositionSelector<Value>,
): Value {
  const store = useAppStore();
  const services = useServices();
  const source = useMemo(
    () => createPositionSource(store, services, resolvePosition, needsReceivers),
    [needsReceivers, resolvePosition, services, store],
  );
  const [stabilizeValue] = useState(createStabilizer);
  return useSyncExternalStore(useActiveSubscription(source.subscribe), () =>
    stabilizeValue(selector(source.readPosition())),
  );
}

/** Selects from `useChosenPosition()`, and renders only if the result is not shallowly equal. */
export function useChosenPositionSelector<Value>(selector: PositionSelector<Value>): Value {
  const needsReceivers = useActiveSelector(state => state.positionChoice.source !== 'manual');
  return usePositionSelector(resolveChosenPosition, needsReceivers, selector);
}

/** Selects from `useOwnPosition()`, and renders only if the result is not shallowly equal. */
export function useOwnPositionSelector<Value>(selector: PositionSelector<Value>): Value {
  return usePositionSelector(resolveOwnPosition, true, selector);
}

/** Returns the position set in `PositionChooser`: the ship's own, a port's or a typed one. */
export function useChosenPosition(): ResolvedPosition {
  return useChosenPositionSelector(position => position);
}

/** Returns the ship's own position, which a port chosen in another tool does not override. */
export function useOwnPosition(): ResolvedPosition {
  return useOwnPositionSelector(position => position);
}
