import { useCallback, useSyncExternalStore } from 'react';
import type { ShipDataSnapshot } from '../services/shipData/ShipDataLink';
import { useActiveSubscription } from './useActiveSubscription';
import { useServices } from './useServices';

/**
 * Returns a part of the state of the ship's instruments, and renders when that part changes while
 * the screen is active. `selector` must not return a new object.
 */
export function useShipData<Value>(selector: (snapshot: ShipDataSnapshot) => Value): Value {
  const { shipData } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => shipData.subscribe({ onChange }),
    [shipData],
  );
  return useSyncExternalStore(useActiveSubscription(subscribe), () =>
    selector(shipData.getSnapshot()),
  );
}
