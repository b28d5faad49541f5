import type { TextRange } from '../text/textRange';
import { compileQuery, type PhrasePatterns } from './compileQuery';
import { findQueryMatches } from './findQueryMatches';

const LEAD_LENGTH = 40;
export const EXCERPT_LENGTH = 150;

interface Excerpt {
  text: string;
  matches: readonly TextRange[];
}

/** Returns `query` if `text` has it as a phrase, or else its longest word that `text` has. */
export function findMatchedPhrase(text: string, query: string): PhrasePatterns | undefined {
  const { phrase, words } = compileQuery(query);
  return [phrase, ...words].find(candidate => candidate.anywhere.test(text));
}

/** Cuts whole words from around `index`. */
export function cutExcerpt(fullText: string, index: number): string {
  const startIndex = fullText.lastIndexOf(' ', index - LEAD_LENGTH) + 1;
  const endIndex = fullText.indexOf(' ', startIndex + EXCERPT_LENGTH);
  return [
    startIndex > 0 ? '…' : '',
    endIndex < 0 ? fullText.slice(startIndex) : `${fullText.slice(startIndex, endIndex)}…`,
  ]
    .join('')
    .replace(/\s+/g, ' ')
    .replace(/[.,;:،؛]…$/, '…');
}

/** Cuts around the best match of `query`, and marks its words. */
export function createExcerpt(fullText: string, query: string): Excerpt {
  const phrase = findMatchedPhrase(fullText, query);
  const match = phrase?.atWordStart.exec(fullText) ?? phrase?.anywhere.exec(fullText);
  const text = cutExcerpt(fullText, match?.index ?? 0);
  return { text, matches: findQueryMatches(text, query) };
}
