import { languageSchema, type Language } from '../domain/language';
import type { Locale } from '../services/locale/Locale';
import type { Services } from '../services/Services';
import { createAppStore, type AppStore } from './createAppStore';
import { loadStoredState } from './persistence/loadStoredState';
import { startPersistence } from './persistence/startPersistence';
import { setReadFailures } from './persistence/storageStatusSlice';
import { DEFAULT_SETTINGS } from './settings/settingsSlice';
import { startListeners } from './startListeners';
import { STORAGE_FORMATS } from './storageFormats';

const storesByServices = new WeakMap<Services, Promise<AppStore>>();

function findDeviceLanguage(locale: Locale): Language {
  const languages = locale
    .getLanguageCodes()
    .flatMap(code => languageSchema.safeParse(code).data ?? []);
  return languages[0] ?? DEFAULT_SETTINGS.language;
}

async function loadAppStore(services: Services): Promise<AppStore> {
  const { slices, readFailures } = await loadStoredState(services.storage, STORAGE_FORMATS);
  const store = createAppStore(services, {
    settings: { ...DEFAULT_SETTINGS, language: findDeviceLanguage(services.locale) },
    ...slices,
  });
  startPersistence(store, services.storage, STORAGE_FORMATS, readFailures);
  store.dispatch(setReadFailures(readFailures));
  startListeners(store, services);
  return store;
}

/**
 * Returns the one store of `services`, loading it on the first call. It outlives React: Android
 * unmounts the app when its activity closes, while the JavaScript runtime keeps running.
 */
export function openAppStore(services: Services): Promise<AppStore> {
  const store = storesByServices.get(services) ?? loadAppStore(services);
  storesByServices.set(services, store);
  return store;
}
