import { LANGUAGES } from '../domain/language';
import { INFLECTED_SYMBOLS, unitsMessages } from './messages/units';

const SYMBOLS = LANGUAGES.flatMap(language => [
  ...Object.entries(unitsMessages[language]).flatMap(([key, text]) =>
    key.startsWith('symbol.') ? text : [],
  ),
  ...Object.values(INFLECTED_SYMBOLS[language]).flatMap(forms => Object.values(forms)),
]);
const SPELLED_UNITS = '(?:metre|mile|knot|degree|second|minute|hour)s?|متر|أمتار|درجة|درجات';
const SPACE_BEFORE_UNIT = new RegExp(
  `(\\d) (?=(?:${SYMBOLS.join('|')}|${SPELLED_UNITS})(?![a-zء-ي]))`,
  'g',
);

/**
 * Makes the space between each number and its unit a no-break space. `AppText` applies it, so that
 * exported and shared text keeps its plain spaces.
 */
export function bindUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00a0');
}

/** Joins each number to whatever word follows it. For a short label, such as "2 short blasts". */
export function bindNumbers(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

/** Joins the first word of `citation`, such as "Rule", to its number with a no-break space. */
export function bindCitation(citation: string): string {
  return citation.replace(' ', '\u00a0');
}
