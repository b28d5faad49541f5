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

/** Returns undefined for a message with plural forms, whose keys have suffixes. */
function findMessage(language: Language, namespace: FlatNamespace, key: string) {
  const separatorIndex = key.indexOf(':');
  const name = separatorIndex < 0 ? namespace : (key.slice(0, separatorIndex) as FlatNamespace);
  const messages: Record<string, string> = NAMESPACES[name]()[language];
  return messages[key.slice(separatorIndex + 1)];
}

/** i18next's search for a key costs seven times its interpolation, so only plurals go through it. */
function createTranslation(language: Language, namespace: FlatNamespace): { t: Translate } {
  const messagesByKey: Record<string, string | undefined> = Object.create(null);
  function translate(key: string, options?: object): string {
    const message = (messagesByKey[key] ??= findMessage(language, namespace, key));
    if (message !== undefined && !options) return message;
    const translator = getTranslator(language);
    return message === undefined
      ? (translator.t as Translate)(key, { ...options, ns: namespace })
      : translator.services.interpolator.interpolate(message, options ?? {}, language, {});
  }
  return { t: translate };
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
