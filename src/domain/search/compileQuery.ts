import { lruMemoize } from '@reduxjs/toolkit';
import {
  ARABIC_PREFIXES,
  buildPhrasePattern,
  createTextMatcher,
  isNarrowerWord,
  splitQuery,
} from '../text/findTextMatches';
import type { TextRange } from '../text/textRange';

const WORD_CHARACTERS = 'a-z0-9\\u0621-\\u065f';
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
    anywhere: new RegExp(source, 'i'),
    atWordStart: new RegExp(`${wordStart}${source}`, 'i'),
    asWholeWord: new RegExp(`${wordStart}${source}(?![${WORD_CHARACTERS}])`, 'i'),
    findRanges: createTextMatcher(phrase),
  };
}

function listQueryWords(query: string): string[] {
  const words = new Set(splitQuery(query));
  return [...words].sort((left, right) => right.length - left.length);
}

/** Memoized, because every text on a screen is matched against the same query. */
export const compileQuery = lruMemoize(
  (query: string): CompiledQuery => {
    const phrase = compilePhrase(splitQuery(query).join(' '));
    return {
      phrase: { ...phrase, text: query },
      words: listQueryWords(query).map(word =>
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
