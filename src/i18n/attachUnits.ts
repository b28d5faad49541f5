import { LANGUAGES } from '../domain/language';
import { INFLECTED_SYMBOLS, unitsMessages } from './messages/units';

const SYMBOLS = LANGUAGES.flatMap(language => [
  ...Object.entries(unitsMessages[language]).flatMap(([key, text]) =>
    key.startsWith('symbol.') ? text : [],
  ),
  ...Object.values(INFLECTED_SYMBOLS[language]).flatMap(forms => Object.values(forms)),
]);
const SPACE_BEFORE_UNIT = new RegExp(`(\\d) (?=(?:${SYMBOLS.join('|')})(?![a-zء-ي]))`, 'g');

/**
 * Makes the space between each number and its unit a no-break space. `AppText` applies it, so that
 * exported and shared text keeps its plain spaces.
 */
export function attachUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00a0');
}
