import { useCallback, useSyncExternalStore } from 'react';
import type { RootState } from '../store/rootReducer';
import { useActiveSubscription } from './useActiveSubscription';
import { useAppNavigation } from './useAppNavigation';
import { useAppStore } from './useStore';

/**
 * Like `useAppSelector`, but ignores changes while the screen is inactive, so that a covered screen
 * does not recompute after each answer. `selector` must be memoized if it returns a new object.
 */
export function useActiveSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const navigation = useAppNavigation();
  // The mount effects of the next screen can dispatch before this one receives its blur event.
  const subscribeToStore = useCallback(
    (onChange: () => void) => store.subscribe(() => navigation.isFocused() && onChange()),
    [navigation, store],
  );
  const subscribe = useActiveSubscription(subscribeToStore);
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
