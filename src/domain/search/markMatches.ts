import { splitTextByRanges, type TextRange } from '../text/textRange';
import { findQueryMatches } from './findQueryMatches';

/** Encloses each match in a marked text. Unlike a list of ranges, such a text compares by value. */
export const MATCH_DELIMITER = '\u001f';

const WORD_CHARACTER = /[a-z0-9\u00c0-\u024f\u0621-\u0669]/i;

/** A match that starts a word covers that word, so the word's further letters change nothing. */
function extendToWordEnd(text: string, range: TextRange): TextRange {
  if (WORD_CHARACTER.test(text.charAt(range.startIndex - 1))) return range;
  let { endIndex } = range;
  while (WORD_CHARACTER.test(text.charAt(endIndex))) endIndex++;
  return { startIndex: range.startIndex, endIndex };
}

/** Returns `text` with `MATCH_DELIMITER` around each of `matches`, for a row of search results. */
export function markMatches(text: string, matches: readonly TextRange[]): string {
  if (matches.length === 0) return text;
  const ranges = matches.map(range => extendToWordEnd(text, range));
  return splitTextByRanges(text, ranges)
    .map(({ text: part, range }) => (range ? MATCH_DELIMITER + part + MATCH_DELIMITER : part))
    .join('');
}

export function markQueryMatches(text: string, query: string): string {
  return markMatches(text, findQueryMatches(text, query));
}
