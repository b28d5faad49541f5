import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Tells whether the screen has focus and the app is visible. Work stops otherwise. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useServices();
  const isAppVisible = useSyncExternalStore(lifecycle.addChangeListener, lifecycle.isVisible);
  return useIsFocused() && isAppVisible;
}
