import type { Language } from '../../language';

const WORD_PATTERNS = {
  en: /\n|\S+/g,
  ar: /\n|\S+(?:[ \u00a0][^\s\u0621-\u064a]+(?!\S))*/g,
};

/**
 * Splits `text` into line breaks and words, to be laid out one by one. In Arabic, numbers and Latin
 * words stay with the preceding word: alone, they would be reversed and their punctuation misplaced.
 */
export function splitLayoutWords(text: string, language: Language): string[] {
  return text.match(WORD_PATTERNS[language]) ?? [];
}
