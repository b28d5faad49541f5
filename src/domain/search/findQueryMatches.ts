import type { TextRange } from '../text/textRange';
import { compileQuery } from './compileQuery';

/** Finds each word of `query` in `text`. */
export function findQueryMatches(text: string, query: string): TextRange[] {
  return compileQuery(query).words.flatMap(word => word.findRanges(text));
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
