import { groupItems } from '../arrays';
import { LANGUAGE_SUFFIXES, type Language } from '../language';
import { normalizeSearchText } from '../text/findTextMatches';
import type { TextRange } from '../text/textRange';
import type { GlossaryTerm } from './glossaryTerm';

export type TermRange = TextRange & { termId: string };

const WORD = /[A-Za-z0-9\u0621-\u0671]+/g;
const ARABIC_CONJUNCTIONS = ['', 'و', 'ف'];
const ARABIC_PREPOSITIONS_AND_ARTICLES = ['', 'ال', 'ب', 'بال', 'ك', 'كال', 'ل', 'لل'];
const ARABIC_PREFIXES = ARABIC_CONJUNCTIONS.flatMap(conjunction =>
  ARABIC_PREPOSITIONS_AND_ARTICLES.map(prefix => conjunction + prefix),
);

const LATIN_WORD = /^\w+$/;
const stemsByWord = new Map<string, string[]>();

/** Returns the normalized `word`, whole and with each prefix that it could carry removed. */
function computeStems(word: string): string[] {
  if (LATIN_WORD.test(word)) return [word.toLowerCase()];
  const normalizedWord = normalizeSearchText(word);
  return ARABIC_PREFIXES.filter(prefix => normalizedWord.startsWith(prefix)).map(prefix =>
    normalizedWord.slice(prefix.length),
  );
}

function listStems(word: string): string[] {
  const stems = stemsByWord.get(word) ?? computeStems(word);
  stemsByWord.set(word, stems);
  return stems;
}

function splitWords(text: string) {
  return [...text.matchAll(WORD)].map(match => ({
    startIndex: match.index,
    endIndex: match.index + match[0].length,
    stems: listStems(match[0]),
  }));
}

/**
 * Returns a function that finds the first occurrence of each term in a text. The longest phrase
 * wins, so "towing light" is not reported as "towing".
 */
export function createTermFinder(
  terms: readonly Pick<GlossaryTerm, 'id' | 'linkPhrasesEn' | 'linkPhrasesAr'>[],
  language: Language,
): (text: string) => TermRange[] {
  const phrases = terms.flatMap(term =>
    (term[`linkPhrases${LANGUAGE_SUFFIXES[language]}`] ?? []).map(phrase => ({
      termId: term.id,
      words: normalizeSearchText(phrase).match(WORD) ?? [],
    })),
  );
  const phrasesByFirstWord = groupItems(phrases, phrase => phrase.words[0]);
  const isFirstWord = (stem: string) => phrasesByFirstWord.has(stem);

  return text => {
    const words = splitWords(text);
    const rangesByTermId = new Map<string, TermRange>();
    let matchedEndIndex = 0;
    for (const [wordIndex, { startIndex, stems }] of words.entries()) {
      if (startIndex < matchedEndIndex || !stems.some(isFirstWord)) continue;
      const [phrase] = stems
        .flatMap(stem => phrasesByFirstWord.get(stem) ?? [])
        .filter(candidate =>
          candidate.words.every((word, offset) => words[wordIndex + offset]?.stems.includes(word)),
        )
        .sort((left, right) => right.words.length - left.words.length);
      const lastWord = phrase && words[wordIndex + phrase.words.length - 1];
      if (!phrase || !lastWord) continue;
      matchedEndIndex = lastWord.endIndex;
      if (!rangesByTermId.has(phrase.termId)) {
        rangesByTermId.set(phrase.termId, {
          termId: phrase.termId,
          startIndex,
          endIndex: matchedEndIndex,
        });
      }
    }
    return [...rangesByTermId.values()];
  };
}
