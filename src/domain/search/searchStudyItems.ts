import { getLocalizedText, type Language } from '../language';
import type { StudyItem } from '../studyItem';
import { createTextMatcher, normalizeSearchText } from '../text/findTextMatches';
import { containsArabic } from '../text/isolateLatinRuns';
import type { TextRange } from '../text/textRange';

const EXCERPT_LEAD_LENGTH = 40;
const EXCERPT_LENGTH = 150;

export interface SearchResult {
  item: StudyItem;
  anchor?: string;
  /** The language of the excerpt. */
  language: Language;
  excerpt: string;
  excerptMatches: TextRange[];
}

function detectLanguage(query: string, fallbackLanguage: Language): Language {
  if (containsArabic(query)) return 'ar';
  return /[a-z]/i.test(query) ? 'en' : fallbackLanguage;
}

/** Cuts whole words from around `matchIndex`. */
function createExcerpt(text: string, matchIndex: number): string {
  const startIndex = text.lastIndexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  const endIndex = text.indexOf(' ', startIndex + EXCERPT_LENGTH);
  const excerpt = endIndex < 0 ? text.slice(startIndex) : `${text.slice(startIndex, endIndex)}…`;
  return (startIndex > 0 ? `…${excerpt}` : excerpt).replace(/\s+/g, ' ');
}

/**
 * Returns the items whose title, or one of whose passages, has every word of `query`. Title
 * matches come first, then passages with the words in sequence. The query's script decides the
 * language searched.
 */
export function searchStudyItems(
  items: readonly StudyItem[],
  query: string,
  fallbackLanguage: Language,
): SearchResult[] {
  const language = detectLanguage(query, fallbackLanguage);
  const findPhrase = createTextMatcher(query);
  const wordMatchers = normalizeSearchText(query).split(' ').map(createTextMatcher);
  const hasAllWords = (text: string) => wordMatchers.every(findWord => findWord(text).length > 0);
  const findWords = (text: string) => wordMatchers.flatMap(findWord => findWord(text));

  const rankedResults = items.flatMap(item => {
    const passages = item.passages.map(passage => ({
      anchor: passage.anchor,
      text: getLocalizedText(passage, 'text', language),
    }));
    const matchingPassages = passages.filter(({ text }) => hasAllWords(text));
    const phrasePassage = matchingPassages.find(({ text }) => findPhrase(text).length > 0);
    const isTitleMatch = hasAllWords(getLocalizedText(item, 'title', language));
    const passage = isTitleMatch ? passages[0] : (phrasePassage ?? matchingPassages[0]);
    if (!passage) return [];

    const [firstMatch] = [...findPhrase(passage.text), ...findWords(passage.text)];
    const excerpt = createExcerpt(passage.text, isTitleMatch ? 0 : (firstMatch?.startIndex ?? 0));
    const score = isTitleMatch ? 2 : Number(phrasePassage !== undefined);
    return {
      score,
      result: {
        item,
        anchor: passage.anchor,
        language,
        excerpt,
        excerptMatches: findWords(excerpt),
      },
    };
  });
  return rankedResults.sort((left, right) => right.score - left.score).map(({ result }) => result);
}
