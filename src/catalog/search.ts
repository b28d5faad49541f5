import { getBlockPlainText } from '../domain/books/blocks';
import { getLocalizedText, type Language } from '../domain/language';
import type { SearchDocument, SearchExcerpt } from '../domain/search/createStudySearch';
import type { StudyItem } from '../domain/studyItem';
import { loadChapterBlocks } from './books';
import { listStudyItems } from './studyItems';

function listExcerpts(item: StudyItem, language: Language): SearchExcerpt[] {
  if (item.type === 'chapter') {
    // The first block is the title.
    return loadChapterBlocks(item.id, language)
      .map((block, index) => ({ anchor: String(index), text: getBlockPlainText(block) }))
      .slice(1);
  }
  return item.excerpts
    .map(excerpt => ({ anchor: excerpt.anchor, text: getLocalizedText(excerpt, 'text', language) }))
    .filter(({ text }) => text !== '');
}

const documentsByLanguage: Partial<Record<Language, SearchDocument[]>> = {};

/** The first call for a language loads every chapter in it. */
export function loadSearchDocuments(language: Language): SearchDocument[] {
  return (documentsByLanguage[language] ??= listStudyItems().map(item => ({
    item,
    title: getLocalizedText(item, 'title', language),
    excerpts: listExcerpts(item, language),
  })));
}
