import { LANGUAGES, type Language } from '../domain/language';
import type { Locale } from '../services/locale/Locale';
import type { Services } from '../services/Services';
import { createAppStore, type AppStore } from './createAppStore';
import { startPersistence } from './persistence/startPersistence';
import { DEFAULT_PREFERENCES } from './preferences/defaultPreferences';
import { startListeners } from './startListeners';

export function findDeviceLanguage(locale: Locale): Language {
  const languages = locale
    .getLanguageCodes()
    .flatMap(code => LANGUAGES.filter(language => language === code));
  return languages[0] ?? DEFAULT_PREFERENCES.language;
}

/** Loads the stored state and starts the listeners. An entry point calls this once. */
export async function openAppStore(services: Services): Promise<AppStore> {
  const preferences = { ...DEFAULT_PREFERENCES, language: findDeviceLanguage(services.locale) };
  const store = createAppStore(services, { preferences });
  await startPersistence(store, services);
  startListeners(store, services);
  return store;
}
