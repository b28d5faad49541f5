import { useCallback, useSyncExternalStore } from 'react';
import type { LocationSnapshot } from '../domain/location/locationStatus';
import { getLocationTracker } from '../services/location/locationTracker';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/** Holds the location subscription while `isEnabled` and the screen is active. Renders on each fix. */
export function useLocation(isEnabled = true): LocationSnapshot {
  const tracker = getLocationTracker(useServices().location);
  const isSubscribed = useIsScreenActive() && isEnabled;
  const subscribe = useCallback(
    (onChange: () => void) => (isSubscribed ? tracker.subscribe({ onChange }) : () => {}),
    [isSubscribed, tracker],
  );
  return useSyncExternalStore(subscribe, () => tracker.getSnapshot());
}
