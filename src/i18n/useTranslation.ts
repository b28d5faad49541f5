import type { DefaultNamespace, FlatNamespace, TFunction } from 'i18next';
import { use } from 'react';
import type { Language } from '../domain/language';
import { getPluralForm } from './getPluralForm';
import { getTranslator } from './getTranslator';
import { NAMESPACES } from './namespaces';
import { LanguageContext } from './useLanguage';

type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];
type Options = Record<string, unknown>;
type Translate = (key: string, options?: Options) => string;

const PLAIN_PLACEHOLDER = /\{\{(\w+)\}\}/g;
/** Matches the start of a placeholder such as `{{range, nm}}`. */
const FORMATTED_PLACEHOLDER = /\{\{\w+,/;

const translationsByLanguage: Record<Language, Record<string, { t: Translate }>> = {
  en: {},
  ar: {},
};

/** For a message with plural forms, `key` must include the form's suffix. */
function findMessage(language: Language, namespace: FlatNamespace, key: string) {
  const separatorIndex = key.indexOf(':');
  const name = separatorIndex < 0 ? namespace : (key.slice(0, separatorIndex) as FlatNamespace);
  const messages: Record<string, string> = NAMESPACES[name]()[language];
  return messages[key.slice(separatorIndex + 1)];
}

/** As in i18next, a null value is empty, and a placeholder that `options` lacks stays as it is. */
function fillPlaceholders(message: string, options: Options): string {
  return message.replace(PLAIN_PLACEHOLDER, (placeholder, name: string) =>
    name in options ? String(options[name] ?? '') : placeholder,
  );
}

/**
 * Loading i18next slows start-up, and its search for a key costs seven times its interpolation. So
 * only a message with a formatted placeholder, or an unknown key, goes through it.
 */
function createTranslation(language: Language, namespace: FlatNamespace): { t: Translate } {
  const messagesByKey: Record<string, string | undefined> = Object.create(null);
  const findCachedMessage = (key: string) =>
    (messagesByKey[key] ??= findMessage(language, namespace, key));
  function translate(key: string, options?: Options): string {
    let message = findCachedMessage(key);
    if (message === undefined && typeof options?.count === 'number')
      message = findCachedMessage(`${key}_${getPluralForm(options.count, language)}`);
    if (message === undefined)
      return (getTranslator(language).t as Translate)(key, { ...options, ns: namespace });
    if (!options) return message;
    return FORMATTED_PLACEHOLDER.test(message)
      ? getTranslator(language).services.interpolator.interpolate(message, options, language, {})
      : fillPlaceholders(message, options);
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
