import { useMemo, useRef, useState } from 'react';
import { loadSearchDocuments } from '../../../catalog/search';
import { EmptyState } from '../../../components/common/EmptyState';
import { NoMatches } from '../../../components/common/NoMatches';
import { Screen } from '../../../components/common/Screen';
import { EXCERPT_LENGTH } from '../../../domain/search/createExcerpt';
import { createStudySearch, type SearchResult } from '../../../domain/search/createStudySearch';
import { detectLanguage } from '../../../domain/search/detectLanguage';
import { getStudyItemKey } from '../../../domain/studyItem';
import { useOpenStudyItem } from '../../../hooks/useOpenStudyItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { SearchList } from '../../shared/SearchList/SearchList';
import { SearchResultRow } from './SearchResultRow';

const ROW_HEIGHT = 78;

/** The excerpt of a match in the text starts anywhere, so only its first line is certain. */
function getExcerptLength({ text, isTitleMatch }: SearchResult): number {
  return isTitleMatch ? Math.min(text.length, EXCERPT_LENGTH) : 1;
}

function SearchResults() {
  const { t } = useTranslation('study');
  const { language } = useLanguage();
  const [query, setQuery] = useState('');
  // Keeps `openResult` stable, so that a keystroke renders only the rows whose texts change.
  const queryRef = useRef(query);
  const queryLanguage = detectLanguage(query, language);
  const openStudyItem = useOpenStudyItem();
  // The first render loads the text, so that no keystroke has to.
  const searchItems = useMemo(
    () => createStudySearch(loadSearchDocuments(queryLanguage)),
    [queryLanguage],
  );
  const results = searchItems(query);

  function changeQuery(nextQuery: string) {
    queryRef.current = nextQuery;
    setQuery(nextQuery);
  }

  function openResult({ item, anchor, ...match }: SearchResult) {
    openStudyItem(item, anchor, { ...match, query: queryRef.current, language: queryLanguage });
  }

  return (
    <SearchList
      autoFocus
      label={t('searchPlaceholder')}
      query={query}
      onQueryChange={changeQuery}
      summary={query === '' ? t('searchScope') : t('resultCount', { count: results.length })}
      results={results}
      getResultId={result => getStudyItemKey(result.item)}
      rowHeight={ROW_HEIGHT}
      getCaptionLength={getExcerptLength}
      renderRow={result => (
        <SearchResultRow {...result} query={query} language={queryLanguage} onOpen={openResult} />
      )}
      emptyState={
        query === '' ? (
          <EmptyState
            icon="magnify"
            title={t('searchEmptyTitle')}
            message={t('searchEmptyMessage')}
          />
        ) : (
          <NoMatches />
        )
      }
    />
  );
}

export function SearchScreen() {
  const { t } = useTranslation('study');
  return (
    <Screen title={t('search')} isScrollable={false}>
      <SearchResults />
    </Screen>
  );
}
