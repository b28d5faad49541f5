import { lruMemoize } from '@reduxjs/toolkit';
import {
  ARABIC_PREFIXES,
  buildPhrasePattern,
  createPatternMatcher,
  isNarrowerWord,
  splitQuery,
} from '../text/findTextMatches';
import type { TextRange } from '../text/textRange';

const WORD_CHARACTERS = 'a-zA-Z0-9\\u0621-\\u065f';
const ARABIC_WORD_START = `(?:^|[^${WORD_CHARACTERS}])${ARABIC_PREFIXES}`;

/** Matches one phrase, with three degrees of strictness. */
export interface PhrasePatterns {
  text: string;
  anywhere: RegExp;
  atWordStart: RegExp;
  asWholeWord: RegExp;
  findRanges(text: string): TextRange[];
}

export interface CompiledQuery {
  phrase: PhrasePatterns;
  /** The longest is first, because it rejects the most excerpts. */
  words: PhrasePatterns[];
}

function compilePhrase(phrase: string): PhrasePatterns {
  const source = buildPhrasePattern(phrase);
  const wordStart = /^\w/.test(phrase) ? '\\b' : ARABIC_WORD_START;
  return {
    text: phrase,
    anywhere: new RegExp(source),
    atWordStart: new RegExp(`${wordStart}${source}`),
    asWholeWord: new RegExp(`${wordStart}${source}(?![${WORD_CHARACTERS}])`),
    findRanges: createPatternMatcher(source),
  };
}

function sortDistinctWords(words: string[]): string[] {
  return [...new Set(words)].sort((left, right) => right.length - left.length);
}

/** Memoized, because every text on a screen is matched against the same query. */
export const compileQuery = lruMemoize(
  (query: string): CompiledQuery => {
    const queryWords = splitQuery(query);
    const phrase = compilePhrase(queryWords.join(' '));
    return {
      phrase: { ...phrase, text: query },
      words: sortDistinctWords(queryWords).map(word =>
        word === phrase.text ? phrase : compilePhrase(word),
      ),
    };
  },
  { maxSize: 4 },
);

export function hasAllWords(
  text: string,
  words: PhrasePatterns[],
  strictness: 'anywhere' | 'atWordStart' | 'asWholeWord',
) {
  // An iterator would cost more than most of these tests.
  for (let index = 0; index < words.length; index++)
    if (!words[index]?.[strictness].test(text)) return false;
  return true;
}

/** True if `words` match only texts that `previousWords` match. */
export function isNarrowerQuery(words: PhrasePatterns[], previousWords: PhrasePatterns[]): boolean {
  return previousWords.every(prefix => words.some(word => isNarrowerWord(word.text, prefix.text)));
}
