import MiniSearch, { type Options } from 'minisearch';
import { findCitations } from '../rules/citations';
import { normalizeDigits } from '../text/digits';
import { expandQuestion } from './expandQuestion';
import { extractTerms } from './extractTerms';
import type { Passage, PassageRef } from './passage';

const OPEN_CHAPTER_BOOST = 1.25;
/** Lifts a rule that the question names above the passages that only mention it. */
const CITED_RULE_BOOST = 5;

type IndexedPassage = Passage & { id: number };

export type PassageIndex = MiniSearch<IndexedPassage>;

const INDEX_OPTIONS: Options<IndexedPassage> = {
  fields: ['title', 'heading', 'text'],
  storeFields: ['ref', 'bookId'],
  tokenize: extractTerms,
};

/** Where the question was asked. It limits the search to that book and the rules. */
export interface RetrievalScope {
  bookId: string;
  chapterId: string;
}

export interface RankedPassage {
  /** An index into the array from which the index was built. */
  passageIndex: number;
  ref: PassageRef;
}

export function buildSerializedIndex(passages: readonly Passage[]): string {
  const index = new MiniSearch(INDEX_OPTIONS);
  index.addAll(passages.map((passage, id) => ({ ...passage, id })));
  return JSON.stringify(index);
}

export function parseIndex(serializedIndex: string): PassageIndex {
  return MiniSearch.loadJSON(serializedIndex, INDEX_OPTIONS);
}

/** Returns the passages that share a term with `question`, by descending BM25 score. */
export function rankPassages(
  index: PassageIndex,
  question: string,
  scope?: RetrievalScope,
): RankedPassage[] {
  const citations = findCitations(normalizeDigits(question).replace(/\brule/gi, 'Rule'));

  function getBoost({ ref, bookId }: Pick<Passage, 'ref' | 'bookId'>): number {
    if (citations.some(({ citation }) => citation.ruleId === ref.id)) return CITED_RULE_BOOST;
    if (!scope || bookId === undefined) return 1;
    // MiniSearch omits a document whose boost is 0.
    if (bookId !== scope.bookId) return 0;
    return ref.id === scope.chapterId ? OPEN_CHAPTER_BOOST : 1;
  }

  return index
    .search(expandQuestion(question), {
      boostDocument: (_id, _term, fields) => getBoost(fields as Pick<Passage, 'ref' | 'bookId'>),
    })
    .map(({ id, ref }) => ({ passageIndex: id, ref }));
}
