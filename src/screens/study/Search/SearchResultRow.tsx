import { useTranslation } from 'react-i18next';
import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { addQueryToAnchor } from '../../../domain/books/chapterAnchor';
import type { Language } from '../../../domain/language';
import { createExcerpt, findMatchedPhrase } from '../../../domain/search/createExcerpt';
import type { SearchResult } from '../../../domain/search/searchStudyItems';
import { useLanguage } from '../../../i18n/useLanguage';
import { StudyItemRow } from '../shared/StudyItemRow';

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
  /** The language of the result's text. */
  language: Language;
}

export function SearchResultRow({ result, query, language }: SearchResultRowProps) {
  const { item, anchor, text } = result;
  const { t } = useTranslation('study');
  const { language: appLanguage, getText } = useLanguage();
  const isChapter = item.type === 'chapter';
  // The reader opens in the app's language, where a query in the other one would match nothing.
  const canHighlight = isChapter && anchor !== undefined && language === appLanguage;
  return (
    <StudyItemRow
      item={item}
      anchor={canHighlight ? addQueryToAnchor(anchor, findMatchedPhrase(text, query)) : anchor}
    >
      <AppText variant="caption" weight="semibold" color="primary">
        {isChapter
          ? getText(bookCatalog.getById(chapterCatalog.getById(item.id).bookId), 'title')
          : t(`itemType.${item.type}`)}
      </AppText>
      <LanguageScope language={language}>
        <HighlightedText variant="caption" color="muted" {...createExcerpt(text, query)} />
      </LanguageScope>
    </StudyItemRow>
  );
}
