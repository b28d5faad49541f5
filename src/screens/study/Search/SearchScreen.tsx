import { useMemo, useState } from 'react';
import { loadSearchDocuments } from '../../../catalog/search';
import { EmptyState } from '../../../components/common/EmptyState';
import { NoMatches } from '../../../components/common/NoMatches';
import { Screen } from '../../../components/common/Screen';
import { detectLanguage } from '../../../domain/search/detectLanguage';
import { searchStudyItems } from '../../../domain/search/searchStudyItems';
import { getStudyItemKey } from '../../../domain/studyItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { SearchList } from '../../shared/SearchList';
import { SearchResultRow } from './SearchResultRow';

const ROW_HEIGHT = 120;

function SearchResults() {
  const { t } = useTranslation('study');
  const { language } = useLanguage();
  const [query, setQuery] = useState('');
  const queryLanguage = detectLanguage(query, language);
  // The empty query of the first render loads the text, so that no keystroke has to.
  const results = useMemo(
    () => searchStudyItems(loadSearchDocuments(queryLanguage), query),
    [query, queryLanguage],
  );

  return (
    <SearchList
      autoFocus
      label={t('searchPlaceholder')}
      query={query}
      onQueryChange={setQuery}
      summary={query === '' ? t('searchScope') : t('resultCount', { count: results.length })}
      results={results}
      keyExtractor={result => getStudyItemKey(result.item)}
      rowHeight={ROW_HEIGHT}
      renderItem={({ item: result }) => (
        <SearchResultRow result={result} query={query} language={queryLanguage} />
      )}
      ListEmptyComponent={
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
