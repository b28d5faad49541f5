import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsAppVisible(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.addChangeListener, lifecycle.isVisible);
}

/** Tells whether the screen has focus and the app is visible. Work stops otherwise. */
export function useIsScreenActive(): boolean {
  const isAppVisible = useIsAppVisible();
  return useIsFocused() && isAppVisible;
}
