import { memo } from 'react';
import { bookCatalog, chapterCatalog } from '../../../catalog/books';
import { AppText } from '../../../components/common/AppText';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import type { Language } from '../../../domain/language';
import { createExcerpt } from '../../../domain/search/createExcerpt';
import type { SearchResult } from '../../../domain/search/searchStudyItems';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { StudyItemRow } from '../shared/StudyItemRow';

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
  /** The language of the result's text. */
  language: Language;
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  query,
  language,
}: SearchResultRowProps) {
  const { item, anchor, text, isTitleMatch } = result;
  const { t } = useTranslation('study');
  const { getText } = useLanguage();
  const isChapter = item.type === 'chapter';
  return (
    <StudyItemRow item={item} anchor={anchor} match={{ query, language, text, isTitleMatch }}>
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
});
