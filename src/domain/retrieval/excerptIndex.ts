import MiniSearch, { type Options } from 'minisearch';
import { findCitations } from '../rules/citations';
import { compressText, decompressText } from '../text/compression';
import { normalizeDigits } from '../text/digits';
import type { Excerpt, ExcerptRef } from './excerpt';
import { expandQuestion } from './expandQuestion';
import { extractTerms } from './extractTerms';

const OPEN_CHAPTER_BOOST = 1.25;
/** Lifts a rule that the question names above the excerpts that only mention it. */
const CITED_RULE_BOOST = 5;

type IndexedExcerpt = Excerpt & { id: number };

export type ExcerptIndex = MiniSearch<IndexedExcerpt>;

const INDEX_OPTIONS: Options<IndexedExcerpt> = {
  fields: ['title', 'heading', 'text'],
  storeFields: ['ref', 'bookId'],
  tokenize: extractTerms,
};

/** Where the question was asked. It limits the search to that book and the rules. */
export interface RetrievalScope {
  bookId: string;
  chapterId: string;
}

export interface RankedExcerpt {
  /** An index into the array from which the index was built. */
  excerptIndex: number;
  ref: ExcerptRef;
}

export function buildSerializedIndex(excerpts: readonly Excerpt[]): string {
  const index = new MiniSearch(INDEX_OPTIONS);
  index.addAll(excerpts.map((excerpt, id) => ({ ...excerpt, id })));
  return compressText(JSON.stringify(index));
}

export function parseIndex(serializedIndex: string): ExcerptIndex {
  return MiniSearch.loadJSON(decompressText(serializedIndex), INDEX_OPTIONS);
}

/** Returns the excerpts that share a term with `question`, by descending BM25 score. */
export function rankExcerpts(
  index: ExcerptIndex,
  question: string,
  scope?: RetrievalScope,
): RankedExcerpt[] {
  const citations = findCitations(normalizeDigits(question).replace(/\brule/gi, 'Rule'));

  function getBoost({ ref, bookId }: Pick<Excerpt, 'ref' | 'bookId'>): number {
    if (citations.some(({ citation }) => citation.ruleId === ref.id)) return CITED_RULE_BOOST;
    if (!scope || bookId === undefined) return 1;
    // MiniSearch omits a document whose boost is 0.
    if (bookId !== scope.bookId) return 0;
    return ref.id === scope.chapterId ? OPEN_CHAPTER_BOOST : 1;
  }

  return index
    .search(expandQuestion(question), {
      boostDocument: (_id, _term, fields) => getBoost(fields as Pick<Excerpt, 'ref' | 'bookId'>),
    })
    .map(({ id, ref }) => ({ excerptIndex: id, ref }));
}
