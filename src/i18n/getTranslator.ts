// Hermes has no Intl.PluralRules. Without it, i18next picks the wrong Arabic plural form.
import 'intl-pluralrules';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import type { Language } from '../domain/language';
import { formatMeasure } from './formatMeasure';
import type { GrammaticalCase } from './messages/units';
import { NAMESPACES } from './namespaces';

/** In a message, `{{range, nm}}` appends the unit in the form that agrees with the number. */
const MESSAGE_UNITS = ['nm', 'mile', 'kn', 'minute'] as const;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: ReturnType<(typeof NAMESPACES)[Name]>['en'] };
    keySeparator: false;
    interpolationFormatTypeMap: Record<(typeof MESSAGE_UNITS)[number], string | number>;
  }
}

const translators: Partial<Record<Language, i18n>> = {};

/** Each namespace loads when its first message is read. */
function createLazyResources(language: Language): ResourceLanguage {
  const resources = {};
  for (const [name, loadMessages] of Object.entries(NAMESPACES))
    Object.defineProperty(resources, name, {
      enumerable: true,
      get: () => loadMessages()[language],
    });
  return resources;
}

function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: createLazyResources(language) },
    defaultNS: 'common',
    keySeparator: false,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  for (const unit of MESSAGE_UNITS) {
    translator.services.formatter?.add(
      unit,
      (figure: string | number, _language, options: { case?: GrammaticalCase }) =>
        formatMeasure(figure, unit, language, options.case ?? 'genitive'),
    );
  }
  return translator;
}

/** Returns the i18next instance of `language`. Components use `useTranslation` instead. */
export function getTranslator(language: Language): i18n {
  return (translators[language] ??= createTranslator(language));
}
