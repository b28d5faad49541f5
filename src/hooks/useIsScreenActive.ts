import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Tells whether the screen has focus and the app is in the foreground. Work stops otherwise. */
export function useIsScreenActive(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return useIsFocused() && appState !== 'background';
}
