import type { Language } from '../domain/language';

const ARABIC_SMALL_FORMS = ['zero', 'one', 'two'] as const;

/**
 * Returns the CLDR plural category of `count`. Hermes has no `Intl.PluralRules`, and its polyfill
 * would load the rules of every language at start-up.
 */
export function getPluralForm(count: number, language: Language): Intl.LDMLPluralRule {
  const magnitude = Math.abs(count);
  if (language === 'en') return magnitude === 1 ? 'one' : 'other';
  if (!Number.isInteger(magnitude)) return 'other';
  const lastTwoDigits = magnitude % 100;
  if (lastTwoDigits >= 11) return 'many';
  if (lastTwoDigits >= 3) return 'few';
  return ARABIC_SMALL_FORMS[magnitude] ?? 'other';
}
