import { getLocales } from 'react-native-localize';
import type { Locale } from './Locale';

export const deviceLocale: Locale = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};
