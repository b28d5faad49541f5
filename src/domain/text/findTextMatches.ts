import { normalizeDigits } from './digits';
import { findContentWord } from './searchSynonyms';
import type { TextRange } from './textRange';

/** Arabic vowel marks, the superscript alef and the tatweel. */
const IGNORED_CHARACTER_CLASS = '[\\u064b-\\u065f\\u0670\\u0640]';
const IGNORED_CHARACTERS = new RegExp(IGNORED_CHARACTER_CLASS, 'g');

/** Each key stands for all the characters of its value, which people type interchangeably. */
const CHARACTER_VARIANTS: Record<string, string> = {
  ا: 'اأإآٱ',
  ي: 'يىی',
  ه: 'هة',
  ك: 'كک',
  "'": "'’‘′",
};
const VARIANT_REPLACEMENTS = Object.entries(CHARACTER_VARIANTS).map(([character, variants]) => ({
  character,
  pattern: new RegExp(`[${variants}]`, 'g'),
}));
const WORD_SEPARATOR = '[\\s\\-–]+';
const WORD_SEPARATORS = new RegExp(WORD_SEPARATOR, 'g');

/** Returns the form in which two spellings of one phrase are equal. */
export function normalizeSearchText(text: string): string {
  const plainText = normalizeDigits(text).toLowerCase().replace(IGNORED_CHARACTERS, '');
  return VARIANT_REPLACEMENTS.reduce(
    (result, { pattern, character }) => result.replace(pattern, character),
    plainText.replace(WORD_SEPARATORS, ' ').trim(),
  );
}

function buildCharacterPattern(character: string): string {
  const variants = CHARACTER_VARIANTS[character];
  const pattern = variants ? `[${variants}]` : character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  return `${pattern}${IGNORED_CHARACTER_CLASS}*`;
}

function buildSpellingPattern(word: string): string {
  return [...word].map(buildCharacterPattern).join('');
}

function buildWordPattern(word: string): string {
  const contentWord = findContentWord(word);
  if (!contentWord) return buildSpellingPattern(word);
  return `(?:${buildSpellingPattern(word)}|${buildSpellingPattern(contentWord)})`;
}

/** Returns the source of a regular expression for every spelling and synonym of `phrase`. */
export function buildPhrasePattern(phrase: string): string {
  return normalizeSearchText(phrase).split(' ').map(buildWordPattern).join(WORD_SEPARATOR);
}

/** Compiles `query` once, for searching many texts. A blank query matches nothing. */
export function createTextMatcher(query: string): (text: string) => TextRange[] {
  const source = buildPhrasePattern(query);
  if (source === '') return () => [];
  const pattern = new RegExp(source, 'gi');
  return text => {
    const ranges: TextRange[] = [];
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      ranges.push({ startIndex: match.index, endIndex: pattern.lastIndex });
    }
    return ranges;
  };
}

/** Finds `query` in `text`, ignoring case, hyphens, Arabic vowel marks, tatweel and alef forms. */
export function findTextMatches(text: string, query: string): TextRange[] {
  return createTextMatcher(query)(text);
}

/** Returns the items whose text contains every word of `query`; all of them for a blank query. */
export function filterItemsByQuery<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => string[],
): Item[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  const patterns = words.map(word => new RegExp(buildPhrasePattern(word), 'i'));
  return items.filter(item => {
    const text = getTexts(item).join('\n');
    return patterns.every(pattern => pattern.test(text));
  });
}
