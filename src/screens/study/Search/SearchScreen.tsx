import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listStudyItems } from '../../../catalog/studyItems';
import { EmptyState } from '../../../components/common/EmptyState';
import { HighlightedText } from '../../../components/common/HighlightedText';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { NoMatches } from '../../../components/common/NoMatches';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { SearchField } from '../../../components/common/SearchField';
import { searchStudyItems } from '../../../domain/search/searchStudyItems';
import { getStudyItemKey } from '../../../domain/studyItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { StudyItemRow } from '../shared/StudyItemRow';

export function SearchScreen() {
  const { t } = useTranslation('study');
  const { language } = useLanguage();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const results = useMemo(
    () => searchStudyItems(listStudyItems(), query, language),
    [query, language],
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
        data={results}
        keyExtractor={result => getStudyItemKey(result.item)}
        renderItem={({ item: result }) => (
          <StudyItemRow item={result.item} anchor={result.anchor}>
            <LanguageScope language={result.language}>
              <HighlightedText
                variant="caption"
                color="muted"
                text={result.excerpt}
                matches={result.excerptMatches}
              />
            </LanguageScope>
          </StudyItemRow>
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
