import type { Citation } from '../rules/citations';
import type { StudyItem } from '../studyItem';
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

interface Match {
  rank: number;
  /** Orders the matches of one rank, lowest first. */
  tieBreaker: number;
  excerpt: SearchExcerpt;
  isTitleMatch?: boolean;
}

function hasAllWords(
  text: string,
  words: PhrasePatterns[],
  strictness: 'anywhere' | 'atWordStart' | 'asWholeWord',
) {
  for (const word of words) if (!word[strictness].test(text)) return false;
  return true;
}

function getOpeningExcerpt({ excerpts }: SearchDocument): SearchExcerpt {
  return { text: excerpts[0]?.text ?? '' };
}

/** The cited paragraph must exist, or "12 m" would be taken for Rule 12(m). */
function matchCitation(document: SearchDocument, citation?: Citation): Match | undefined {
  const { item, excerpts } = document;
  if (item.type !== 'rule' || item.id !== citation?.ruleId) return undefined;
  const excerpt = citation.label
    ? excerpts.find(({ anchor }) => anchor?.startsWith(citation.label))
    : getOpeningExcerpt(document);
  return excerpt && { rank: RANKS.citedRule, tieBreaker: 0, excerpt, isTitleMatch: true };
}

/** Rules come first, in their own order, then shorter titles, which the query covers better. */
function matchTitle(document: SearchDocument, rank: number): Match {
  const tieBreaker = document.item.type === 'rule' ? 0 : document.title.length;
  return { rank, tieBreaker, excerpt: getOpeningExcerpt(document), isTitleMatch: true };
}

function matchDocument(document: SearchDocument, query: CompiledQuery): Match | undefined {
  const { title } = document;
  const missingWords = query.words.filter(word => !word.atWordStart.test(title));
  if (missingWords.length === 0) {
    const hasWholeWords = hasAllWords(title, query.words, 'asWholeWord');
    return matchTitle(document, hasWholeWords ? RANKS.titleWords : RANKS.titleWordStarts);
  }

  const excerpts = document.excerpts.filter(({ text }) =>
    hasAllWords(text, missingWords, 'anywhere'),
  );
  const tieBreaker = -excerpts.length;
  const phraseExcerpt = excerpts.find(({ text }) => query.phrase.atWordStart.test(text));
  if (phraseExcerpt) return { rank: RANKS.excerptPhrase, tieBreaker, excerpt: phraseExcerpt };
  if (hasAllWords(title, missingWords, 'anywhere'))
    return matchTitle(document, RANKS.titleSubstrings);
  const excerpt = excerpts.find(({ text }) => hasAllWords(text, missingWords, 'atWordStart'));
  if (excerpt) return { rank: RANKS.excerptWordStarts, tieBreaker, excerpt };
  return excerpts[0] && { rank: RANKS.excerptSubstrings, tieBreaker, excerpt: excerpts[0] };
}

/** Returns, best first, the items whose title and one excerpt together have every word of `query`. */
export function searchStudyItems(
  documents: readonly SearchDocument[],
  query: string,
): SearchResult[] {
  const compiledQuery = compileQuery(query);
  if (compiledQuery.words.length === 0) return [];
  const citation = parseRuleQuery(query);
  return documents
    .flatMap(document => {
      const match = matchCitation(document, citation) ?? matchDocument(document, compiledQuery);
      return match ? { item: document.item, match } : [];
    })
    .sort(
      ({ match: left }, { match: right }) =>
        left.rank - right.rank || left.tieBreaker - right.tieBreaker,
    )
    .map(({ item, match }) => ({
      item,
      ...match.excerpt,
      isTitleMatch: Boolean(match.isTitleMatch),
    }));
}
