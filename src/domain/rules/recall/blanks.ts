import { getItemAt } from '../../arrays';
import type { TermRange } from '../../glossary/createTermFinder';
import { LANGUAGE_SUFFIXES, type Language } from '../../language';
import { sampleItems, shuffleItems, type RandomSource } from '../../random';
import { splitTextByRanges } from '../../text/textRange';
import { findCitations } from '../citations';
import type { KeyTerm } from './keyTerm';

const MAX_BLANK_COUNT = 4;
const DISTRACTOR_COUNT = 3;
/** A number, unless it is part of a label or a name: "2(a)", "A.1070". */
const FIGURE = /[A-Za-z.(]*\d+(?:\.\d+)?(?:\(\w+)?/g;
/** Figures that occur in the rules, which makes them plausible distractors. */
const COMMON_FIGURES = [
  1, 2, 3, 4, 5, 6, 7, 10, 12, 20, 25, 50, 100, 120, 135, 150, 200, 225, 360, 500, 1000,
];
const COMMON_DECIMALS = [0.6, 0.9, 1.5, 2.5, 4.5, 7.5, 22.5, 67.5, 112.5];

/** The `termId` of a figure is the figure itself. */
export type Blank = TermRange & { answer: string };

/** Returns the key terms and figures of `text` in order, without overlaps or rule numbers. */
export function listBlanks(text: string, termRanges: readonly TermRange[]): Blank[] {
  const figureRanges = [...text.matchAll(FIGURE)]
    .filter(([figure]) => /^[\d.]+$/.test(figure))
    .map(({ 0: figure, index }) => ({
      termId: figure,
      startIndex: index,
      endIndex: index + figure.length,
    }));
  return splitTextByRanges(text, [...findCitations(text), ...termRanges, ...figureRanges]).flatMap(
    ({ text: answer, range }) => (range && 'termId' in range ? { ...range, answer } : []),
  );
}

function listDistractors(blank: Blank, terms: readonly KeyTerm[], language: Language) {
  const group = terms.find(term => term.id === blank.termId)?.group;
  if (group !== undefined) {
    return terms
      .filter(term => term.group === group)
      .map(term => ({
        termId: term.id,
        answer: getItemAt(term[`linkPhrases${LANGUAGE_SUFFIXES[language]}`], 0),
      }));
  }
  const value = Number(blank.answer);
  return [...(Number.isInteger(value) ? COMMON_FIGURES : COMMON_DECIMALS)]
    .sort((left, right) => Math.abs(left - value) - Math.abs(right - value))
    .slice(0, DISTRACTOR_COUNT + 2)
    .map(figure => ({ termId: String(figure), answer: String(figure) }));
}

/** Draws some of `candidates`, and shuffles their answers with distractors of the same kinds. */
export function drawCloze(
  candidates: readonly Blank[],
  terms: readonly KeyTerm[],
  language: Language,
  random: RandomSource,
): { blanks: Blank[]; options: string[] } {
  const blanks = sampleItems(candidates, MAX_BLANK_COUNT, random).sort(
    (left, right) => left.startIndex - right.startIndex,
  );
  const distractors = blanks
    .flatMap(blank => listDistractors(blank, terms, language))
    .filter(({ termId }) => !blanks.some(blank => blank.termId === termId))
    .map(formatOption);
  const options = new Set([
    ...blanks.map(formatOption),
    ...sampleItems([...new Set(distractors)], DISTRACTOR_COUNT, random),
  ]);
  return { blanks, options: shuffleItems([...options], random) };
}

/** Removes the capital that would reveal the first word of a sentence. */
export function formatOption({ answer }: Pick<Blank, 'answer'>): string {
  return /^[A-Z][^A-Z]*$/.test(answer) ? answer.toLowerCase() : answer;
}
