import { useCallback, useSyncExternalStore } from 'react';
import type { LocationSnapshot } from '../domain/location/locationStatus';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/** Holds the location subscription while `isEnabled` and the screen is active. Renders on each fix. */
export function useLocation(isEnabled = true): LocationSnapshot {
  const { locationTracker } = useServices();
  const isSubscribed = useIsScreenActive() && isEnabled;
  const subscribe = useCallback(
    (onChange: () => void) => (isSubscribed ? locationTracker.subscribe({ onChange }) : () => {}),
    [isSubscribed, locationTracker],
  );
  return useSyncExternalStore(subscribe, () => locationTracker.getSnapshot());
}
