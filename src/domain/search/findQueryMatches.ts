import type { TextRange } from '../text/textRange';
import { compileQuery } from './compileQuery';

/** One array, so that a text without matches does not render again for a new query. */
const NO_MATCHES: readonly TextRange[] = [];

/** Finds each word of `query` in `text`. */
export function findQueryMatches(text: string, query: string): readonly TextRange[] {
  if (query === '') return NO_MATCHES;
  const matches = compileQuery(query).words.flatMap(word => word.findRanges(text));
  return matches.length > 0 ? matches : NO_MATCHES;
}

/** Returns the first item that has `query` as a phrase, or else the most of its words. */
export function findBestMatch<Item extends { text: string }>(
  items: readonly Item[],
  query: string,
): Item | undefined {
  const { phrase, words } = compileQuery(query);
  const scores = items.map(
    ({ text }) => [phrase, ...words].filter(part => part.findRanges(text).length > 0).length,
  );
  return items[scores.indexOf(Math.max(1, ...scores))];
}
