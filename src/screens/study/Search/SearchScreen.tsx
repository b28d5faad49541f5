import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadSearchDocuments } from '../../../catalog/search';
import { EmptyState } from '../../../components/common/EmptyState';
import { NoMatches } from '../../../components/common/NoMatches';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { SearchField } from '../../../components/common/SearchField';
import { detectLanguage } from '../../../domain/search/detectLanguage';
import { searchStudyItems } from '../../../domain/search/searchStudyItems';
import { getStudyItemKey } from '../../../domain/studyItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { SearchResultRow } from './SearchResultRow';

export function SearchScreen() {
  const { t } = useTranslation('study');
  const { language } = useLanguage();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const queryLanguage = detectLanguage(query, language);
  // The empty query of the first render loads the text, so that no keystroke has to.
  const results = useMemo(
    () => searchStudyItems(loadSearchDocuments(queryLanguage), query),
    [query, queryLanguage],
  );

  return (
    <Screen
      title={t('search')}
      subtitle={query === '' ? t('searchScope') : t('resultCount', { count: results.length })}
      headerContent={
        <SearchField
          autoFocus
          label={t('searchPlaceholder')}
          value={typedQuery}
          onChangeText={setTypedQuery}
        />
      }
      isScrollable={false}
    >
      <ScreenList
        filterKey={query}
        data={results}
        keyExtractor={result => getStudyItemKey(result.item)}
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
    </Screen>
  );
}
