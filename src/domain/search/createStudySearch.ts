import type { Citation } from '../rules/citations';
import type { StudyItem } from '../studyItem';
import { isNarrowerWord } from '../text/findTextMatches';
import { compileQuery, type CompiledQuery, type PhrasePatterns } from './compileQuery';
import { parseRuleQuery } from './parseRuleQuery';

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

/** A document, with those of its excerpts that a query can match. */
interface Candidate {
  document: SearchDocument;
  excerpts: SearchExcerpt[];
}

interface Match extends Candidate {
  rank: number;
  /** Orders the matches of one rank, lowest first. */
  tieBreaker: number;
  /** Absent if the item as a whole is the match. */
  bestExcerpt?: SearchExcerpt;
}

function hasAllWords(
  text: string,
  words: PhrasePatterns[],
  strictness: 'anywhere' | 'atWordStart' | 'asWholeWord',
) {
  for (const word of words) if (!word[strictness].test(text)) return false;
  return true;
}

/** The cited paragraph must exist, or "12 m" would be taken for Rule 12(m). */
function matchCitation(
  documents: readonly SearchDocument[],
  { ruleId, label }: Citation,
): Match | undefined {
  const document = documents.find(({ item }) => item.type === 'rule' && item.id === ruleId);
  if (!document) return undefined;
  const match = { document, excerpts: document.excerpts, rank: RANKS.citedRule, tieBreaker: 0 };
  if (!label) return match;
  const bestExcerpt = document.excerpts.find(({ anchor }) => anchor?.startsWith(label));
  return bestExcerpt && { ...match, bestExcerpt };
}

/** Rules come first, in their own order, then shorter titles, which the query covers better. */
function matchTitle(document: SearchDocument, rank: number): Match {
  const tieBreaker = document.item.type === 'rule' ? 0 : document.title.length;
  return { document, excerpts: document.excerpts, rank, tieBreaker };
}

function matchCandidate(candidate: Candidate, { phrase, words }: CompiledQuery): Match | undefined {
  const { document } = candidate;
  const { title } = document;
  const missingWords = words.filter(word => !word.atWordStart.test(title));
  if (missingWords.length === 0) {
    const hasWholeWords = hasAllWords(title, words, 'asWholeWord');
    return matchTitle(document, hasWholeWords ? RANKS.titleWords : RANKS.titleWordStarts);
  }

  const excerpts = candidate.excerpts.filter(({ text }) =>
    hasAllWords(text, missingWords, 'anywhere'),
  );
  const tieBreaker = -excerpts.length;
  const phraseExcerpt = excerpts.find(({ text }) => phrase.atWordStart.test(text));
  if (phraseExcerpt) {
    return {
      document,
      excerpts,
      rank: RANKS.excerptPhrase,
      tieBreaker,
      bestExcerpt: phraseExcerpt,
    };
  }
  if (hasAllWords(title, missingWords, 'anywhere'))
    return matchTitle(document, RANKS.titleSubstrings);
  if (excerpts.length === 0) return undefined;
  const wordExcerpt = excerpts.find(({ text }) => hasAllWords(text, missingWords, 'atWordStart'));
  const rank = wordExcerpt ? RANKS.excerptWordStarts : RANKS.excerptSubstrings;
  return { document, excerpts, rank, tieBreaker, bestExcerpt: wordExcerpt ?? excerpts[0] };
}

function convertToResult({ document, rank, bestExcerpt }: Match): SearchResult {
  return {
    item: document.item,
    anchor: bestExcerpt?.anchor,
    text: (bestExcerpt ?? document.excerpts[0])?.text ?? '',
    isTitleMatch: !bestExcerpt || rank === RANKS.citedRule,
  };
}

/**
 * Returns a function that lists, best first, the items whose title and one excerpt together have
 * every word of `query`. If `query` narrows the previous one, only that one's matches are searched.
 */
export function createStudySearch(
  documents: readonly SearchDocument[],
): (query: string) => SearchResult[] {
  const allCandidates = documents.map(document => ({ document, excerpts: document.excerpts }));
  let previousWords: PhrasePatterns[] = [];
  let previousMatches: Candidate[] = allCandidates;

  function matchText(query: CompiledQuery): Match[] {
    const isNarrower = previousWords.every(prefix =>
      query.words.some(word => isNarrowerWord(word.text, prefix.text)),
    );
    const matches = (isNarrower ? previousMatches : allCandidates)
      .map(candidate => matchCandidate(candidate, query))
      .filter(match => match !== undefined);
    previousWords = query.words;
    previousMatches = matches;
    return matches;
  }

  return query => {
    const compiledQuery = compileQuery(query);
    if (compiledQuery.words.length === 0) return [];
    const citation = parseRuleQuery(query);
    const citedMatch = citation && matchCitation(documents, citation);
    return matchText(compiledQuery)
      .filter(match => match.document !== citedMatch?.document)
      .concat(citedMatch ?? [])
      .sort((left, right) => left.rank - right.rank || left.tieBreaker - right.tieBreaker)
      .map(convertToResult);
  };
}
