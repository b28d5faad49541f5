import { normalizeSearchText } from '../text/findTextMatches';
import { containsArabic } from '../text/isolateLatinRuns';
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

function stemWord(word: string): string {
  const affixes = containsArabic(word) ? ARABIC_AFFIXES : ENGLISH_AFFIXES;
  return affixes.reduce((stem, affix) => {
    const shorterStem = stem.replace(affix, '');
    return shorterStem.length >= MIN_STEM_LENGTH ? shorterStem : stem;
  }, word);
}

/** Returns the stems of the content words of `text`, in English, Arabic or both. */
export function extractTerms(text: string): string[] {
  const words = normalizeSearchText(text).match(WORD) ?? [];
  return words.filter(word => !STOP_WORDS.has(word)).map(stemWord);
}
