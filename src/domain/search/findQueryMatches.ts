import { findTextMatches } from '../text/findTextMatches';
import type { TextRange } from '../text/textRange';
import { listQueryWords } from './compileQuery';

/** Finds each word of `query` in `text`. */
export function findQueryMatches(text: string, query: string): TextRange[] {
  return listQueryWords(query).flatMap(word => findTextMatches(text, word));
}

/** Returns the first item that has `query` as a phrase, or else the most of its words. */
export function findBestMatch<Item extends { text: string }>(
  items: readonly Item[],
  query: string,
): Item | undefined {
  const phrases = [query, ...listQueryWords(query)];
  const scores = items.map(
    ({ text }) => phrases.filter(phrase => findTextMatches(text, phrase).length > 0).length,
  );
  return items[scores.indexOf(Math.max(1, ...scores))];
}
