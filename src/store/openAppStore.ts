import { languageSchema, type Language } from '../domain/language';
import type { Locale } from '../services/locale/Locale';
import type { Services } from '../services/Services';
import { createAppStore, type AppStore } from './createAppStore';
import { loadStoredState } from './persistence/loadStoredState';
import { startPersistence } from './persistence/startPersistence';
import { setReadFailures } from './persistence/storageStatusSlice';
import { DEFAULT_PREFERENCES } from './preferences/preferencesSchema';
import { startListeners } from './startListeners';
import { READABLE_FORMATS, STORAGE_FORMATS } from './storageFormats';

function findDeviceLanguage(locale: Locale): Language {
  const languages = locale
    .getLanguageCodes()
    .flatMap(code => languageSchema.safeParse(code).data ?? []);
  return languages[0] ?? DEFAULT_PREFERENCES.language;
}

/** Loads the stored state and starts the listeners. An entry point calls this once. */
export async function openAppStore(services: Services): Promise<AppStore> {
  const storedState = await loadStoredState(services.storage, READABLE_FORMATS);
  const preferences = { ...DEFAULT_PREFERENCES, language: findDeviceLanguage(services.locale) };
  const store = createAppStore(services, { preferences, ...storedState.slices });
  startPersistence(store, services.storage, STORAGE_FORMATS, storedState, preferences);
  store.dispatch(setReadFailures(storedState.readFailures));
  startListeners(store, services);
  return store;
}
