import { lruMemoize } from '@reduxjs/toolkit';
import { normalizeDigits } from './digits';
import { listEquivalentPhrases } from './searchSynonyms';
import type { TextRange } from './textRange';

/** Combining accents, Arabic vowel marks, the tatweel, and characters without width. */
const IGNORED_CHARACTER_CLASS =
  '[\\u0300-\\u036f\\u064b-\\u065f\\u0670\\u0640\\u00ad\\u200b-\\u200d\\ufeff]';
const IGNORED_CHARACTERS = new RegExp(IGNORED_CHARACTER_CLASS, 'g');
/** The shaped letters and ligatures of Arabic text that was copied from a PDF. */
const PRESENTATION_FORMS = /[\ufb50-\ufdff\ufe70-\ufefc]+/g;

/** Each key stands for all the characters of its value, which people type interchangeably. */
const CHARACTER_VARIANTS: Record<string, string> = {
  ا: 'اأإآٱ',
  و: 'وؤ',
  ي: 'يىیئ',
  ه: 'هة',
  ك: 'كک',
  a: 'aàáâãäå',
  e: 'eèéêë',
  o: 'oóôöø',
  u: 'uúü',
  "'": "'’‘′",
};
const CHARACTERS_BY_VARIANT = new Map(
  Object.entries(CHARACTER_VARIANTS).flatMap(([character, variants]) =>
    [...variants.slice(1)].map(variant => [variant, character] as const),
  ),
);
const VARIANTS = new RegExp(`[${[...CHARACTERS_BY_VARIANT.keys()].join('')}]`, 'g');

const PUNCTUATION = `"“”„«»'’‘′?؟!.,،;؛:…`;
const EDGE_PUNCTUATION = new RegExp(`^[${PUNCTUATION}]+|[${PUNCTUATION}]+$`, 'g');
/** Can be empty, so that "stern light" finds "sternlight". */
const WORD_SEPARATOR = `[\\s\\-–${PUNCTUATION}]*`;

/** Arabic joins the article, conjunctions and some prepositions to the start of a word. */
export const ARABIC_PREFIXES = '[وف]?(?:[بك]?ال|لل|[بل])?';
const ARTICLE = /^[وف]?(?:[بك]?ال|لل)(?=..)/;
/** Normalized words, such as ألوان and آلية, whose first letters only look like the article. */
const FALSE_ARTICLE = /^ال(?:وا[نح]|ي[ها]|يا[تف]|ا[تف]|غا[مء]|زام|زاميه?|قاء)$/;

/** Returns the form in which two spellings of one phrase are equal. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .replace(PRESENTATION_FORMS, forms => forms.normalize('NFKC'))
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ئء](?=[وؤ])/g, 'و')
    .replace(VARIANTS, variant => CHARACTERS_BY_VARIANT.get(variant) ?? variant)
    .replace(/يء+/g, 'ي')
    .replace(/[\s\-–]+/g, ' ')
    .trim();
}

function removeArticle(word: string): string {
  return FALSE_ARTICLE.test(word) ? word : word.replace(ARTICLE, '');
}

const DOTTED_ACRONYM = /^(?:[a-z]\.){2,}[a-z]$/;

/** Returns the normalized words of `query`, without the quotes and punctuation around them. */
export function splitQuery(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .map(word => word.replace(EDGE_PUNCTUATION, ''))
    .map(word => (DOTTED_ACRONYM.test(word) ? word.replace(/\./g, '') : word))
    .filter(Boolean);
}

/** A pattern that lists both cases compiles faster than one with the `i` flag. */
function addUpperCase(characters: string): string {
  const upperCase = characters.toUpperCase();
  const hasCases = upperCase !== characters && upperCase.length === characters.length;
  return hasCases ? characters + upperCase : characters;
}

/** Inverts `normalizeSearchText` for one character. A hyphen may join two Latin letters. */
function buildCharacterPattern(character: string, nextCharacter = ''): string {
  const isHamzaSeat = character === 'و' && nextCharacter === 'و';
  const variants = addUpperCase(
    isHamzaSeat ? 'وؤئء' : (CHARACTER_VARIANTS[character] ?? character),
  );
  return [
    variants === character ? character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&') : `[${variants}]`,
    `${IGNORED_CHARACTER_CLASS}*`,
    character === 'ي' ? `(?:ء${IGNORED_CHARACTER_CLASS}*)*` : '',
    /^[a-z]{2}$/.test(character + nextCharacter) ? '-?' : '',
  ].join('');
}

function buildSpellingPattern(word: string): string {
  return [...word]
    .map((character, index, characters) => buildCharacterPattern(character, characters[index + 1]))
    .join('');
}

/** Memoized, because a keystroke needs the patterns of its words and of the previous ones several times. */
const listWordPatterns = lruMemoize(
  (word: string): string[] => {
    const stem = removeArticle(word);
    return [...listEquivalentPhrases(stem), stem].map(phrase =>
      phrase.split(' ').map(buildSpellingPattern).join(WORD_SEPARATOR),
    );
  },
  { maxSize: 4 },
);

function buildWordPattern(word: string): string {
  return `(?:${listWordPatterns(word).join('|')})`;
}

/**
 * True if the normalized `word` matches only where `prefix` does. One more letter can match more:
 * "ram" has a synonym, and "ra" has none.
 */
export function isNarrowerWord(word: string, prefix: string): boolean {
  if (word === prefix) return true;
  if (!word.startsWith(prefix)) return false;
  const prefixPatterns = listWordPatterns(prefix);
  return listWordPatterns(word).every(pattern =>
    prefixPatterns.some(prefixPattern => pattern.startsWith(prefixPattern)),
  );
}

/**
 * Returns the source of a regular expression for every spelling and synonym of `phrase`, with or
 * without the Arabic article. A match begins after the first word's prefixes.
 */
export function buildPhrasePattern(phrase: string): string {
  return splitQuery(phrase)
    .map(buildWordPattern)
    .join(WORD_SEPARATOR + ARABIC_PREFIXES);
}

/** Compiles a `source` from `buildPhrasePattern`. An empty one matches nothing. */
export function createPatternMatcher(source: string): (text: string) => TextRange[] {
  if (source === '') return () => [];
  const pattern = new RegExp(`(?:ال|لل)?${source}`, 'g');
  return text => {
    const ranges: TextRange[] = [];
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      ranges.push({ startIndex: match.index, endIndex: pattern.lastIndex });
    }
    return ranges;
  };
}

/** Compiles `query` once, for searching many texts. A blank query matches nothing. */
export function createTextMatcher(query: string): (text: string) => TextRange[] {
  return createPatternMatcher(buildPhrasePattern(query));
}

/** Finds the phrase `query` in `text`, in any spelling that `buildPhrasePattern` accepts. */
export function findTextMatches(text: string, query: string): TextRange[] {
  return createTextMatcher(query)(text);
}

/** Returns the items whose text contains every word of `query`; all of them for a blank query. */
export function filterItemsByQuery<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => string[],
): Item[] {
  const patterns = splitQuery(query).map(word => new RegExp(buildWordPattern(word)));
  if (patterns.length === 0) return [...items];
  return items.filter(item => {
    const text = getTexts(item).join('\n');
    return patterns.every(pattern => pattern.test(text));
  });
}
