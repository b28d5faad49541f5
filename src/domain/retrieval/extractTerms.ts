import { normalizeSearchText } from '../text/findTextMatches';
import { containsArabic } from '../text/isolateLatinRuns';
import { findContentWord } from '../text/searchSynonyms';
import { STOP_WORDS } from './stopWords';

const WORD = /[a-z]+|\d+|[\u0621-\u064a]+/g;
const MIN_STEM_LENGTH = 3;

/** Applied in order, so "bearings", "bearing" and "bear" share a stem. */
const ENGLISH_AFFIXES = [
  /(?<![su])s$/,
  /(?:ing|(?<!e)ed|ion|ly)$/,
  /(?:ie|[eiy])$/,
  /(?<=([a-z]))\1$/,
];

/** A light stemmer: conjunction, article, attached pronoun, plural or dual, then gender ending. */
const ARABIC_AFFIXES = [
  /^و/,
  /^(?:[بكف]?ال|لل)/,
  /(?:ها|هم|نا)$/,
  /(?:ان|ات|ون|ين)$/,
  /(?:يه|[هيات])$/,
];

/** Approximates the root of a stem: no particle, no verb or noun prefix, and no long vowels. */
const ARABIC_PATTERN_LETTERS = [/^(?:[لبف](?=ا)|س(?=[يت]))/, /^[اتينم]/, /(?<=.)ا/, /(?<=.)[وي]/];
/** Keeps a root from matching a stem that has the same letters. */
const ROOT_MARKER = '~';

function removeAffixes(word: string, affixes: RegExp[]): string {
  return affixes.reduce((stem, affix) => {
    const shorterStem = stem.replace(affix, '');
    return shorterStem.length >= MIN_STEM_LENGTH ? shorterStem : stem;
  }, word);
}

/** Returns the stems of the content words of `text`, in English, Arabic or both. */
export function extractStems(text: string): string[] {
  const words = normalizeSearchText(text).match(WORD) ?? [];
  return words
    .filter(word => !STOP_WORDS.has(word))
    .map(word => findContentWord(word) ?? word)
    .map(word => removeAffixes(word, containsArabic(word) ? ARABIC_AFFIXES : ENGLISH_AFFIXES));
}

/** An Arabic word yields its stem and its root, so that أحسب also matches حساب, with less weight. */
export function extractTerms(text: string): string[] {
  return extractStems(text).flatMap(stem =>
    containsArabic(stem) ? [stem, ROOT_MARKER + removeAffixes(stem, ARABIC_PATTERN_LETTERS)] : stem,
  );
}
