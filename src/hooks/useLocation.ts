import { useCallback, useSyncExternalStore } from 'react';
import type { LocationSnapshot } from '../domain/location/locationStatus';
import { useActiveSubscription } from './useActiveSubscription';
import { useServices } from './useServices';

/**
 * Runs the phone's receiver while `isEnabled` and the screen is active, and renders when the
 * selected value changes. `selector` must not return a new object.
 */
export function useLocationSelector<Value>(
  selector: (snapshot: LocationSnapshot) => Value,
  isEnabled = true,
): Value {
  const { locationTracker } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => (isEnabled ? locationTracker.subscribe({ onChange }) : () => {}),
    [isEnabled, locationTracker],
  );
  return useSyncExternalStore(useActiveSubscription(subscribe), () =>
    selector(locationTracker.getSnapshot()),
  );
}

/** Renders on each fix of the phone's receiver. */
export function useLocation(isEnabled = true): LocationSnapshot {
  return useLocationSelector(snapshot => snapshot, isEnabled);
}
