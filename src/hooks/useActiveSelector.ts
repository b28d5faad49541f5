import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../store/rootReducer';
import { useIsScreenActive } from './useIsScreenActive';

/**
 * Like `useAppSelector`, but unsubscribed while the screen is inactive, so that a covered screen
 * does not recompute after each answer. `selector` must be memoized if it returns a new object.
 */
export function useActiveSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useStore<RootState>();
  const isActive = useIsScreenActive();
  const subscribeToStore = useCallback(
    (onChange: () => void) => (isActive ? store.subscribe(onChange) : () => undefined),
    [isActive, store],
  );
  return useSyncExternalStore(subscribeToStore, () => selector(store.getState()));
}
