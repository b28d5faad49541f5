import { ARABIC_PREFIXES, buildPhrasePattern, splitQuery } from '../text/findTextMatches';

const WORD_CHARACTERS = 'a-z0-9\\u0621-\\u065f';
const ARABIC_WORD_START = `(?:^|[^${WORD_CHARACTERS}])${ARABIC_PREFIXES}`;

/** Matches one phrase, with three degrees of strictness. */
export interface PhrasePatterns {
  anywhere: RegExp;
  atWordStart: RegExp;
  asWholeWord: RegExp;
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
    anywhere: new RegExp(source, 'i'),
    atWordStart: new RegExp(`${wordStart}${source}`, 'i'),
    asWholeWord: new RegExp(`${wordStart}${source}(?![${WORD_CHARACTERS}])`, 'i'),
  };
}

export function listQueryWords(query: string): string[] {
  const words = new Set(splitQuery(query));
  return [...words].sort((left, right) => right.length - left.length);
}

export function compileQuery(query: string): CompiledQuery {
  return {
    phrase: compilePhrase(splitQuery(query).join(' ')),
    words: listQueryWords(query).map(compilePhrase),
  };
}
