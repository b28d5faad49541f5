import type { DefaultNamespace, FlatNamespace, TFunction } from 'i18next';
import { use } from 'react';
import type { Language } from '../domain/language';
import { getTranslator } from './getTranslator';
import { LanguageContext } from './useLanguage';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];
type Translate = (key: string, options?: object) => string;

const translationsByLanguage: Record<Language, Record<string, { t: Translate }>> = {
  en: {},
  ar: {},
};

function createTranslation(language: Language, namespace: FlatNamespace): { t: Translate } {
  const translate = getTranslator(language).getFixedT(language, namespace) as Translate;
  // A message without options never changes, and most messages have none.
  const textsByKey: Record<string, string> = Object.create(null);
  return {
    t: (key, options) => (options ? translate(key, options) : (textsByKey[key] ??= translate(key))),
  };
}

function getTranslation(language: Language, namespace: FlatNamespace): { t: Translate } {
  return (translationsByLanguage[language][namespace] ??= createTranslation(language, namespace));
}

/**
 * Returns `t` in the language of the enclosing `LanguageScope`. Keys of the first of `namespaces` have
 * no prefix, and the others are written `namespace:key`.
 */
export function useTranslation<const Names extends Namespaces = DefaultNamespace>(
  namespaces?: Names,
): { t: TFunction<Names> } {
  const language = use(LanguageContext);
  const names: Namespaces = namespaces ?? 'common';
  const namespace = typeof names === 'string' ? names : names[0];
  return getTranslation(language, namespace) as { t: TFunction<Names> };
}
