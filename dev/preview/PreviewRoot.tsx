import { useLayoutEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { App } from '../../App';
import { getDirection } from '../../src/domain/language';
import type { Services } from '../../src/services/Services';
import type { AppStore } from '../../src/store/createAppStore';

interface PreviewRootProps {
  services: Services;
  store: AppStore;
}

/** Sets the `dir` attribute, from which the browser and react-native-web resolve start and end. */
export function PreviewRoot({ services, store }: PreviewRootProps) {
  const language = useSyncExternalStore(store.subscribe, () => store.getState().settings.language);
  const localeAttributes = { dir: getDirection(language), lang: language };

  useLayoutEffect(() => {
    Object.assign(document.documentElement, localeAttributes);
  });

  return (
    <View style={{ flex: 1 }} {...localeAttributes}>
      <App services={services} />
    </View>
  );
}
