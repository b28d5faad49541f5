import { useLayoutEffect, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { getDirection } from '../../src/domain/language';
import type { AppStore } from '../../src/store/createAppStore';

interface PreviewRootProps {
  store: AppStore;
  children: ReactNode;
}

/** Sets the `dir` attribute, from which the browser and react-native-web resolve start and end. */
export function PreviewRoot({ store, children }: PreviewRootProps) {
  const language = useSyncExternalStore(
    store.subscribe,
    () => store.getState().preferences.language,
  );
  const localeAttributes = { dir: getDirection(language), lang: language };

  useLayoutEffect(() => {
    Object.assign(document.documentElement, localeAttributes);
  });

  return (
    <View style={{ flex: 1 }} {...localeAttributes}>
      {children}
    </View>
  );
}
