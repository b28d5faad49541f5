import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../store/rootReducer';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

/**
 * Like `useAppSelector`, but ignores changes while the screen is inactive, so that a covered screen
 * does not recompute after each answer. `selector` must be memoized if it returns a new object.
 */
export function useActiveSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const { lifecycle } = useServices();
  // `useIsScreenActive` would render the caller again whenever another screen opens over it.
  const subscribeToStore = useCallback(
    (onChange: () => void) => {
      function notifyIfActive() {
        if (lifecycle.isVisible() && navigation.isFocused()) onChange();
      }
      const unsubscribeCallbacks = [
        store.subscribe(notifyIfActive),
        lifecycle.addChangeListener(notifyIfActive),
        navigation.addListener('focus', notifyIfActive),
      ];
      return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
    },
    [lifecycle, navigation, store],
  );
  return useSyncExternalStore(subscribeToStore, () => selector(store.getState()));
}
