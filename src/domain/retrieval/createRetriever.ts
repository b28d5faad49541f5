import type { Language } from '../language';
import { detectLanguage } from '../search/detectLanguage';
import {
  rankExcerpts,
  type ExcerptIndex,
  type RankedExcerpt,
  type RetrievalScope,
} from './excerptIndex';

export const MAX_EXCERPT_COUNT = 5;

interface RetrievalQuery extends RetrievalScope {
  question: string;
  /** The language to search if the question has no letters. */
  language: Language;
}

interface Retrieval {
  /** The language that was searched. */
  language: Language;
  results: RankedExcerpt[];
}

/** Returns the search that the server and the device share. Each index is loaded on first use. */
export function createRetriever(
  indexLoaders: Record<Language, () => ExcerptIndex>,
): (query: RetrievalQuery) => Retrieval {
  return query => {
    const language = detectLanguage(query.question, query.language);
    const index = indexLoaders[language]();
    return {
      language,
      results: rankExcerpts(index, query.question, query).slice(0, MAX_EXCERPT_COUNT),
    };
  };
}
