import { useCallback } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

type Subscribe = (onChange: () => void) => () => void;

/**
 * Returns a `subscribe` for `useSyncExternalStore` that holds its subscription only while the screen
 * is active. Unlike `useIsScreenActive`, it causes no render when the screen is covered.
 * `subscribe` must be stable.
 */
export function useActiveSubscription(subscribe: Subscribe): Subscribe {
  const navigation = useAppNavigation();
  const { lifecycle } = useServices();
  return useCallback(
    onChange => {
      let unsubscribe: (() => void) | undefined;

      function updateSubscription() {
        if (!lifecycle.isVisible() || !navigation.isFocused()) {
          unsubscribe?.();
          unsubscribe = undefined;
        } else if (!unsubscribe) {
          unsubscribe = subscribe(onChange);
          onChange();
        }
      }

      const removers = [
        lifecycle.addChangeListener(updateSubscription),
        navigation.addListener('focus', updateSubscription),
        navigation.addListener('blur', updateSubscription),
      ];
      updateSubscription();
      return () => {
        for (const removeListener of removers) removeListener();
        unsubscribe?.();
      };
    },
    [lifecycle, navigation, subscribe],
  );
}
