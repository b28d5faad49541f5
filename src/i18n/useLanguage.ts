import { createContext, use } from 'react';
import { getDirection, getLocalizedText, type Bilingual, type Language } from '../domain/language';

export const LanguageContext = createContext<Language>('en');

/** Changes the language of the whole app. */
export const SetLanguageContext = createContext<((language: Language) => void) | null>(null);

function createLanguageHelpers(language: Language) {
  return {
    language,
    direction: getDirection(language),
    isRtl: getDirection(language) === 'rtl',
    /** `getText(rule, 'title')` returns `rule.titleEn` or `rule.titleAr`. */
    getText: <Field extends string>(record: Bilingual<NoInfer<Field>>, field: Field) =>
      getLocalizedText(record, field, language),
  };
}

const HELPERS_BY_LANGUAGE = { en: createLanguageHelpers('en'), ar: createLanguageHelpers('ar') };

export function useLanguage() {
  return HELPERS_BY_LANGUAGE[use(LanguageContext)];
}
