import type { DefaultNamespace, FlatNamespace, TFunction } from 'i18next';
import { use } from 'react';
import type { Language } from '../domain/language';
import { getTranslator } from './getTranslator';
import { NAMESPACES } from './namespaces';
import { LanguageContext } from './useLanguage';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];
type Translate = (key: string, options?: object) => string;

const translationsByLanguage: Record<Language, Record<string, { t: Translate }>> = {
  en: {},
  ar: {},
};

/** Returns the message of `key` if it has no placeholder, as most have none. */
function findPlainMessage(language: Language, namespace: FlatNamespace, key: string) {
  const separatorIndex = key.indexOf(':');
  const name = separatorIndex < 0 ? namespace : (key.slice(0, separatorIndex) as FlatNamespace);
  const messages: Record<string, string> = NAMESPACES[name]()[language];
  const message = messages[key.slice(separatorIndex + 1)];
  return message?.includes('{{') ? undefined : message;
}

function createTranslation(language: Language, namespace: FlatNamespace): { t: Translate } {
  let fixedT: Translate | undefined;
  const translate: Translate = (key, options) =>
    (fixedT ??= getTranslator(language).getFixedT(language, namespace) as Translate)(key, options);
  // A message without options never changes.
  const textsByKey: Record<string, string> = Object.create(null);
  return {
    t: (key, options) =>
      options
        ? translate(key, options)
        : (textsByKey[key] ??= findPlainMessage(language, namespace, key) ?? translate(key)),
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
