import { useMemo, useRef, useState } from 'react';
import { loadSearchDocuments } from '../../../catalog/search';
import { EmptyState } from '../../../components/common/EmptyState';
import { NoMatches } from '../../../components/common/NoMatches';
import { Screen } from '../../../components/common/Screen';
import { createStudySearch, type SearchResult } from '../../../domain/search/createStudySearch';
import { detectLanguage } from '../../../domain/search/detectLanguage';
import { useOpenStudyItem } from '../../../hooks/useOpenStudyItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { SearchList, useSearchQuery } from '../../shared/SearchList';
import { SearchResultRow } from './SearchResultRow';

const ROW_HEIGHT = 120;

function NoResults() {
  const { t } = useTranslation('study');
  if (useSearchQuery() !== '') return <NoMatches />;
  return (
    <EmptyState icon="magnify" title={t('searchEmptyTitle')} message={t('searchEmptyMessage')} />
  );
}

function SearchResults() {
  const { t } = useTranslation('study');
  const { language } = useLanguage();
  const [query, setQuery] = useState('');
  // Keeps `openResult` stable, so that a keystroke renders only the rows' excerpts.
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
      rowHeight={ROW_HEIGHT}
      renderRow={result => (
        <SearchResultRow {...result} language={queryLanguage} onOpen={openResult} />
      )}
      ListEmptyComponent={NoResults}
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
