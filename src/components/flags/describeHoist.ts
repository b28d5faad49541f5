import type { Flag } from '../../domain/flags/flag';
import { getLocalizedText, type Language } from '../../domain/language';
import { getTranslator } from '../../i18n/getTranslator';

/** Describes the colours and patterns of `flags` from the top down, without naming them. */
export function describeHoist(flags: readonly Flag[], language: Language): string {
  const separator = getTranslator(language).t('hoistSeparator', { ns: 'flags' });
  return flags.map(flag => getLocalizedText(flag, 'appearance', language)).join(separator);
}
