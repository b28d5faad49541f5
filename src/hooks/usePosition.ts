import { useState, useSyncExternalStore } from 'react';
import type { ResolvedPosition } from '../domain/location/positionChoice';
import { createStabilizer } from '../store/createStabilizer';
import { getPositionSource } from '../store/position/getPositionSource';
import { useActiveSelector } from './useActiveSelector';
import { useActiveSubscription } from './useActiveSubscription';
import { useServices } from './useServices';
import { useAppStore } from './useStore';

type PositionSelector<Value> = (position: ResolvedPosition) => Value;

/** Without `needsReceivers`, the phone's receiver stays off and only the store notifies. */
function usePositionSelector<Value>(
  readerName: 'readOwnPosition' | 'readChosenPosition',
  needsReceivers: boolean,
  selector: PositionSelector<Value>,
): Value {
  const store = useAppStore();
  const source = getPositionSource(store, useServices());
  const [stabilizeValue] = useState(createStabilizer);
  const subscribe = useActiveSubscription(needsReceivers ? source.subscribe : store.subscribe);
  return useSyncExternalStore(subscribe, () => stabilizeValue(selector(source[readerName]())));
}

/** Selects from `useChosenPosition()`, and renders only if the result is not shallowly equal. */
export function useChosenPositionSelector<Value>(selector: PositionSelector<Value>): Value {
  const needsReceivers = useActiveSelector(state => state.positionChoice.source !== 'manual');
  return usePositionSelector('readChosenPosition', needsReceivers, selector);
}

/** Selects from `useOwnPosition()`, and renders only if the result is not shallowly equal. */
export function useOwnPositionSelector<Value>(selector: PositionSelector<Value>): Value {
  return usePositionSelector('readOwnPosition', true, selector);
}

/** Returns the position set in `PositionChooser`: the ship's own, a port's or a typed one. */
export function useChosenPosition(): ResolvedPosition {
  return useChosenPositionSelector(position => position);
}

/** Returns the ship's own position, which a port chosen in another tool does not override. */
export function useOwnPosition(): ResolvedPosition {
  return useOwnPositionSelector(position => position);
}
