import { getItemAt } from '../../arrays';
import type { TermRange } from '../../glossary/createTermFinder';
import { LANGUAGE_SUFFIXES, type Language } from '../../language';
import { sampleItems, shuffleItems, type RandomSource } from '../../random';
import { splitTextByRanges } from '../../text/textRange';
import { findCitations } from '../citations';
import type { KeyTerm } from './keyTerm';

const MAX_BLANK_COUNT = 4;
const DISTRACTOR_COUNT = 3;
/** A number, with whatever makes it part of a label, name or expression: "2(a)", "A.1070", "10⁶". */
const FIGURE = /[A-Za-z.(]*\d+(?:\.\d+)?(?:\(\w+|\/\d+|[⁰-⁻])?/g;
const LIST_SEPARATOR = /^[,،]? (?:and |or |أو )?(?:an? )?$/;
/** Figures that occur in the rules, which makes them plausible distractors. */
const COMMON_FIGURES = [
  1, 2, 3, 4, 5, 6, 7, 10, 12, 20, 25, 50, 100, 120, 135, 150, 200, 225, 360, 500, 1000,
];
const COMMON_DECIMALS = [0.6, 0.9, 1.5, 2.5, 4.5, 7.5, 22.5, 67.5, 112.5];

/** The `termId` of a figure is the figure itself. */
export type Blank = TermRange & { answer: string };

interface ClozeSource {
  text: string;
  blanks: readonly Blank[];
}

/**
 * Returns the key terms and figures of `text` in order, without overlaps. Rule numbers are blanks
 * only in a text that has no others.
 */
export function listBlanks(text: string, termRanges: readonly TermRange[]): Blank[] {
  const figureRanges = [...text.matchAll(FIGURE)]
    .filter(([figure]) => /^[\d.]+$/.test(figure))
    .map(({ 0: figure, index }) => ({
      termId: figure,
      startIndex: index,
      endIndex: index + figure.length,
    }));
  const citations = findCitations(text);
  const ranges = [
    ...termRanges,
    ...figureRanges.filter(
      ({ startIndex }) =>
        !citations.some(
          citation => citation.startIndex <= startIndex && startIndex < citation.endIndex,
        ),
    ),
  ];
  return splitTextByRanges(text, ranges.length > 0 ? ranges : figureRanges).flatMap(
    ({ text: answer, range }) => (range ? { ...range, answer } : []),
  );
}

function findTerm(blank: Blank, terms: readonly KeyTerm[]): KeyTerm | undefined {
  return terms.find(term => term.id === blank.termId);
}

function getPhrases(term: KeyTerm, language: Language): string[] {
  return term[`linkPhrases${LANGUAGE_SUFFIXES[language]}`];
}

function listDistractors(blank: Blank, terms: readonly KeyTerm[], language: Language) {
  const group = findTerm(blank, terms)?.group;
  if (group !== undefined) {
    return terms
      .filter(term => term.group === group)
      .map(term => ({
        termId: term.id,
        answer: getItemAt(getPhrases(term, language), 0),
      }));
  }
  const value = Number(blank.answer);
  return [...(Number.isInteger(value) ? COMMON_FIGURES : COMMON_DECIMALS)]
    .sort((left, right) => Math.abs(left - value) - Math.abs(right - value))
    .slice(0, DISTRACTOR_COUNT + 2)
    .map(figure => ({ termId: String(figure), answer: String(figure) }));
}

/** Splits `blanks` into lists of one kind, such as "sidelights and a sternlight". */
function groupListedBlanks({ text, blanks }: ClozeSource, terms: readonly KeyTerm[]): Blank[][] {
  const lists: Blank[][] = [];
  for (const [index, blank] of blanks.entries()) {
    const previous = blanks[index - 1];
    const continuesList =
      previous !== undefined &&
      findTerm(previous, terms)?.group === findTerm(blank, terms)?.group &&
      LIST_SEPARATOR.test(text.slice(previous.endIndex, blank.startIndex));
    if (continuesList) getItemAt(lists, lists.length - 1).push(blank);
    else lists.push([blank]);
  }
  return lists;
}

/** Omits the capital or the Arabic prefix that would tell the answer from its distractors. */
function formatAnswer(blank: Blank, terms: readonly KeyTerm[], language: Language): string {
  const term = findTerm(blank, terms);
  const phrases = term ? getPhrases(term, language) : [];
  const answer = blank.answer.toLowerCase();
  return phrases.find(phrase => answer.endsWith(phrase.toLowerCase())) ?? blank.answer;
}

/**
 * Draws some blanks of `source`, and shuffles their answers with distractors of the same kinds.
 * A list has at most one blank, because two could be filled correctly in either order.
 */
export function drawCloze(
  source: ClozeSource,
  terms: readonly KeyTerm[],
  language: Language,
  random: RandomSource,
): { blanks: Blank[]; answers: string[]; options: string[] } {
  const candidates = groupListedBlanks(source, terms).flatMap(list => sampleItems(list, 1, random));
  const blanks = sampleItems(candidates, MAX_BLANK_COUNT, random).sort(
    (left, right) => left.startIndex - right.startIndex,
  );
  const answers = blanks.map(blank => formatAnswer(blank, terms, language));
  const distractors = blanks
    .flatMap(blank => listDistractors(blank, terms, language))
    .filter(({ termId }) => !blanks.some(blank => blank.termId === termId))
    .map(({ answer }) => answer);
  const options = new Set([
    ...answers,
    ...sampleItems([...new Set(distractors)], DISTRACTOR_COUNT, random),
  ]);
  return { blanks, answers, options: shuffleItems([...options], random) };
}
