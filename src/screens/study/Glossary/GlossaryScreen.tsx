import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { glossaryCatalog } from '../../../catalog/glossary';
import { NoMatches } from '../../../components/common/NoMatches';
import { Screen } from '../../../components/common/Screen';
import { createGlossarySearch, sortGlossary } from '../../../domain/glossary/searchGlossary';
import type { SearchMatch } from '../../../domain/search/searchMatch';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSheetItem } from '../../../hooks/useSheetItem';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { SearchList } from '../../shared/SearchList/SearchList';
import { TermSheet } from '../../shared/TermSheet';
import { TermCard } from './TermCard';

const ROW_HEIGHT = 64;

/** The screen opens with this term's sheet. */
type GlossaryParams = { termId: string; match?: SearchMatch } | undefined;

function GlossaryTerms({ params }: { params: GlossaryParams }) {
  const { t } = useTranslation('study');
  const { language, getText } = useLanguage();
  const [query, setQuery] = useState('');
  const { open: openTerm, ...termSheet } = useSheetItem(
    params && glossaryCatalog.getById(params.termId),
  );
  const searchTerms = useMemo(
    () => createGlossarySearch(sortGlossary(glossaryCatalog.listAll(), language)),
    [language],
  );
  const results = useMemo(() => searchTerms(query), [searchTerms, query]);

  return (
    <>
      <SearchList
        label={t('searchGlossary')}
        query={query}
        onQueryChange={setQuery}
        summary={t('termCount', { count: results.length })}
        results={results}
        getResultId={({ term }) => term.id}
        rowHeight={ROW_HEIGHT}
        getCaptionLength={({ term }) => getText(term, 'definition').length}
        renderRow={result => <TermCard {...result} query={query} onOpen={openTerm} />}
        emptyState={<NoMatches />}
      />
      {termSheet.item && (
        <TermSheet
          term={termSheet.item}
          query={query || params?.match?.query}
          isVisible={termSheet.isVisible}
          onClose={termSheet.close}
        />
      )}
    </>
  );
}

export function GlossaryScreen({ route }: StaticScreenProps<GlossaryParams>) {
  const { t } = useTranslation('study');
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('glossary')}
      actions={
        <QuizMeButton
          onPress={() => navigation.navigate('FlashcardReview', { deckId: 'glossary' })}
        />
      }
      isScrollable={false}
    >
      <GlossaryTerms params={route.params} />
    </Screen>
  );
}
