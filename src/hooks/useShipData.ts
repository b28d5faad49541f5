import { useCallback, useSyncExternalStore } from 'react';
import type { ShipDataSnapshot } from '../services/shipData/ShipDataLink';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/**
 * Returns a part of the state of the ship's instruments, and renders when that part changes while
 * the screen is active. `selector` must not return a new object.
 */
export function useShipData<Value>(selector: (snapshot: ShipDataSnapshot) => Value): Value {
  const { shipData } = useServices();
  const isActive = useIsScreenActive();
  const subscribe = useCallback(
    (onChange: () => void) => (isActive ? shipData.subscribe({ onChange }) : () => {}),
    [isActive, shipData],
  );
  return useSyncExternalStore(subscribe, () => selector(shipData.getSnapshot()));
}
