import { AppState } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';

export const deviceLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
  isVisible: () => AppState.currentState !== 'background',
  addChangeListener(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
