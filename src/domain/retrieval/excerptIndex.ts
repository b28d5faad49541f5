import MiniSearch, { type AsPlainObject, type Options } from 'minisearch';
import { createRange, getItemAt } from '../arrays';
import { findCitations } from '../rules/citations';
import { compressText, decompressText } from '../text/compression';
import { normalizeDigits } from '../text/digits';
import type { Excerpt, ExcerptRef } from './excerpt';
import { expandQuestion } from './expandQuestion';
import { extractTerms } from './extractTerms';

const OPEN_CHAPTER_BOOST = 1.25;
/** Lifts a rule that the question names above the excerpts that only mention it. */
const CITED_RULE_BOOST = 5;
const TERMS_PER_CHUNK = 100;

type IndexedExcerpt = Excerpt & { id: number };

/** A MiniSearch index as compressed JSON, in parts, so that a question loads only its own terms. */
export interface ExcerptIndex {
  /** Every field of the index except its terms. */
  documents: string;
  /** In ascending order of their terms. */
  termChunks: { lastTerm: string; entries: string }[];
}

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

export function buildExcerptIndex(excerpts: readonly Excerpt[]): ExcerptIndex {
  const miniSearch = new MiniSearch(INDEX_OPTIONS);
  miniSearch.addAll(excerpts.map((excerpt, id) => ({ ...excerpt, id })));
  const { index: termEntries, ...documents } = miniSearch.toJSON();
  termEntries.sort(([left], [right]) => (left < right ? -1 : 1));
  return {
    documents: compressText(JSON.stringify(documents)),
    termChunks: createRange(Math.ceil(termEntries.length / TERMS_PER_CHUNK)).map(chunkIndex => {
      const startIndex = chunkIndex * TERMS_PER_CHUNK;
      const entries = termEntries.slice(startIndex, startIndex + TERMS_PER_CHUNK);
      const [lastTerm] = getItemAt(entries, entries.length - 1);
      return { lastTerm, entries: compressText(JSON.stringify(entries)) };
    }),
  };
}

/** A BM25 score depends only on the query's terms, so it is the same as with the whole index. */
function loadTerms({ documents, termChunks }: ExcerptIndex, terms: readonly string[]) {
  const chunks = new Set(
    terms.flatMap(term => termChunks.find(({ lastTerm }) => term <= lastTerm) ?? []),
  );
  const index = [...chunks]
    .flatMap(({ entries }): AsPlainObject['index'] => JSON.parse(decompressText(entries)))
    .filter(([term]) => terms.includes(term));
  return MiniSearch.loadJS({ ...JSON.parse(decompressText(documents)), index }, INDEX_OPTIONS);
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

  const query = expandQuestion(question);
  return loadTerms(index, extractTerms(query))
    .search(query, {
      boostDocument: (_id, _term, fields) => getBoost(fields as Pick<Excerpt, 'ref' | 'bookId'>),
    })
    .map(({ id, ref }) => ({ excerptIndex: id, ref }));
}
