import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { glossaryCatalog } from '../../../catalog/glossary';
import { NoMatches } from '../../../components/common/NoMatches';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { SearchField } from '../../../components/common/SearchField';
import { searchGlossary, sortGlossary } from '../../../domain/glossary/searchGlossary';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { TermSheet } from '../../shared/TermSheet';
import { TermCard } from './TermCard';

export function GlossaryScreen({
  route,
}: StaticScreenProps<{ termId: string; match?: SearchMatch } | undefined>) {
  const { t } = useTranslation('study');
  const navigation = useAppNavigation();
  const { language } = useLanguage();
  const [query, setQuery] = useState('');
  const termSheet = useSheetItem(route.params && glossaryCatalog.getById(route.params.termId));
  const allTerms = useMemo(() => sortGlossary(glossaryCatalog.listAll(), language), [language]);
  const terms = useMemo(() => searchGlossary(allTerms, query), [allTerms, query]);

  return (
    <Screen
      title={t('glossary')}
      subtitle={t('termCount', { count: terms.length })}
      actions={
        <QuizMeButton
          onPress={() => navigation.navigate('FlashcardReview', { deckId: 'glossary' })}
        />
      }
      headerContent={
        <SearchField label={t('searchGlossary')} value={query} onChangeText={setQuery} />
      }
      isScrollable={false}
    >
      <ScreenList
        data={terms}
        filterKey={query}
        renderItem={({ item }) => (
          <TermCard term={item} query={query} onPress={() => termSheet.open(item)} />
        )}
        ListEmptyComponent={NoMatches}
      />
      {termSheet.item && (
        <TermSheet
          term={termSheet.item}
          query={query || route.params?.match?.query}
          isVisible={termSheet.isVisible}
          onClose={termSheet.close}
        />
      )}
    </Screen>
  );
}
