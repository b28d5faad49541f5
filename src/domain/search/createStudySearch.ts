import type { Citation } from '../rules/citations';
import type { StudyItem } from '../studyItem';
import {
  compileQuery,
  hasAllWords,
  isNarrowerQuery,
  type CompiledQuery,
  type PhrasePatterns,
} from './compileQuery';
import { parseRuleQuery } from './parseRuleQuery';
import type { ResultSequence } from './resultSequence';

export interface SearchExcerpt {
  anchor?: string;
  text: string;
}

/** An item's text in one language. */
export interface SearchDocument {
  item: StudyItem;
  title: string;
  excerpts: SearchExcerpt[];
}

/** An item with its best excerpt. It has no anchor if the item as a whole is the match. */
export interface SearchResult extends SearchExcerpt {
  item: StudyItem;
  isTitleMatch: boolean;
}

/** The kinds of match, from best to worst. */
const RANKS = {
  citedRule: 0,
  titleWords: 1,
  titleWordStarts: 2,
  excerptPhrase: 3,
  titleSubstrings: 4,
  excerptWordStarts: 5,
  excerptSubstrings: 6,
};

/** A document, without the excerpts that are known not to match. */
interface Candidate {
  document: SearchDocument;
  /** Orders the matches that tie. */
  documentIndex: number;
  excerpts: SearchExcerpt[];
}

interface Match extends Candidate {
  rank: number;
  /** Orders the matches of one rank, lowest first. */
  tieBreaker: number;
  /** Absent if the item as a whole is the match. */
  bestExcerpt?: SearchExcerpt;
}

/** The documents that match `words`, not yet ranked. */
interface Selection {
  words: PhrasePatterns[];
  /** Each of `words` starts a word of the title. These rank above all of `byText`. */
  byTitle: Candidate[];
  byText: Candidate[];
}

/** Returns the words that start no word of the title, for a document of `Selection.byText`. */
function listMissingWords({ title }: SearchDocument, words: PhrasePatterns[]): PhrasePatterns[] {
  return words.length === 1 ? words : words.filter(word => !word.atWordStart.test(title));
}

/** Reads only as far as the first matching excerpt, and drops the excerpts before it. */
function narrowCandidate(candidate: Candidate, words: PhrasePatterns[]): Candidate | undefined {
  const { document, documentIndex, excerpts } = candidate;
  const missingWords = listMissingWords(document, words);
  const index = excerpts.findIndex(({ text }) => hasAllWords(text, missingWords, 'anywhere'));
  if (index === 0) return candidate;
  if (index > 0) return { document, documentIndex, excerpts: excerpts.slice(index) };
  return hasAllWords(document.title, missingWords, 'anywhere')
    ? { document, documentIndex, excerpts: [] }
    : undefined;
}

/** `words` must match only where `selection.words` do. */
function narrowSelection(selection: Selection, words: PhrasePatterns[]): Selection {
  const byTitle: Candidate[] = [];
  const otherCandidates = [...selection.byText];
  for (const candidate of selection.byTitle) {
    const isTitleMatch = hasAllWords(candidate.document.title, words, 'atWordStart');
    (isTitleMatch ? byTitle : otherCandidates).push(candidate);
  }
  const byText = otherCandidates
    .map(candidate => narrowCandidate(candidate, words))
    .filter(candidate => candidate !== undefined);
  return { words, byTitle, byText };
}

/** The cited paragraph must exist, or "12 m" would be taken for Rule 12(m). */
function matchCitation(
  candidates: readonly Candidate[],
  { ruleId, label }: Citation,
): Match | undefined {
  const candidate = candidates.find(
    ({ document: { item } }) => item.type === 'rule' && item.id === ruleId,
  );
  if (!candidate) return undefined;
  const match = { ...candidate, rank: RANKS.citedRule, tieBreaker: 0 };
  if (!label) return match;
  const bestExcerpt = candidate.excerpts.find(({ anchor }) => anchor?.startsWith(label));
  return bestExcerpt && { ...match, bestExcerpt };
}

/** Rules come first, in their own order, then shorter titles, which the query covers better. */
function createTitleMatch({ document, documentIndex, excerpts }: Candidate, rank: number): Match {
  const tieBreaker = document.item.type === 'rule' ? 0 : document.title.length;
  return { document, documentIndex, excerpts, rank, tieBreaker };
}

function rankByTitle(candidate: Candidate, { words }: CompiledQuery): Match {
  const hasWholeWords = hasAllWords(candidate.document.title, words, 'asWholeWord');
  return createTitleMatch(candidate, hasWholeWords ? RANKS.titleWords : RANKS.titleWordStarts);
}

function rankByText(candidate: Candidate, { phrase, words }: CompiledQuery): Match {
  const { document, documentIndex } = candidate;
  const missingWords = listMissingWords(document, words);
  const excerpts = candidate.excerpts.filter(({ text }) =>
    hasAllWords(text, missingWords, 'anywhere'),
  );
  const createMatch = (rank: number, bestExcerpt?: SearchExcerpt): Match => {
    return { document, documentIndex, excerpts, rank, tieBreaker: -excerpts.length, bestExcerpt };
  };
  const phraseExcerpt = excerpts.find(({ text }) => phrase.atWordStart.test(text));
  if (phraseExcerpt) return createMatch(RANKS.excerptPhrase, phraseExcerpt);
  if (hasAllWords(document.title, missingWords, 'anywhere'))
    return createTitleMatch(candidate, RANKS.titleSubstrings);
  const wordExcerpt = excerpts.find(({ text }) => hasAllWords(text, missingWords, 'atWordStart'));
  return wordExcerpt
    ? createMatch(RANKS.excerptWordStarts, wordExcerpt)
    : createMatch(RANKS.excerptSubstrings, excerpts[0]);
}

function compareMatches(left: Match, right: Match): number {
  return (
    left.rank - right.rank ||
    left.tieBreaker - right.tieBreaker ||
    left.documentIndex - right.documentIndex
  );
}

function convertToResult({ document, rank, bestExcerpt }: Match): SearchResult {
  return {
    item: document.item,
    anchor: bestExcerpt?.anchor,
    text: (bestExcerpt ?? document.excerpts[0])?.text ?? '',
    isTitleMatch: !bestExcerpt || rank === RANKS.citedRule,
  };
}

/** Ranks `selection.byText`, which reads all their excerpts, only for a slice that reaches them. */
function rankSelection(
  selection: Selection,
  query: CompiledQuery,
  citedMatch?: Match,
): ResultSequence<SearchResult> {
  const omitCited = <Item extends Candidate>(candidates: Item[]) =>
    citedMatch ? candidates.filter(({ document }) => document !== citedMatch.document) : candidates;
  const leadingMatches = omitCited(selection.byTitle)
    .map(candidate => rankByTitle(candidate, query))
    .concat(citedMatch ?? [])
    .sort(compareMatches);
  const length = leadingMatches.length + omitCited(selection.byText).length;
  let allMatches: Match[] | undefined;

  function rankAll(): Match[] {
    const textMatches = selection.byText.map(candidate => rankByText(candidate, query));
    // These have only their matching excerpts, which shortens the next search.
    selection.byText = textMatches.sort(compareMatches);
    return leadingMatches.concat(omitCited(textMatches));
  }

  return {
    length,
    slice(startIndex = 0, endIndex = length) {
      const matches =
        endIndex <= leadingMatches.length ? leadingMatches : (allMatches ??= rankAll());
      return matches.slice(startIndex, endIndex).map(convertToResult);
    },
  };
}

/**
 * Returns a function that lists, best first, the items whose title and one excerpt together have
 * every word of `query`. If `query` narrows the previous one, only that one's matches are searched.
 */
export function createStudySearch(
  documents: readonly SearchDocument[],
): (query: string) => ResultSequence<SearchResult> {
  const allCandidates = documents.map((document, documentIndex) => ({
    document,
    documentIndex,
    excerpts: document.excerpts,
  }));
  const fullSelection: Selection = { words: [], byTitle: allCandidates, byText: [] };
  let selection = fullSelection;

  return query => {
    const compiledQuery = compileQuery(query);
    const { words } = compiledQuery;
    if (words.length === 0) return [];
    const isNarrower = isNarrowerQuery(words, selection.words);
    selection = narrowSelection(isNarrower ? selection : fullSelection, words);
    const citation = parseRuleQuery(query);
    const citedMatch = citation && matchCitation(allCandidates, citation);
    return rankSelection(selection, compiledQuery, citedMatch);
  };
}
