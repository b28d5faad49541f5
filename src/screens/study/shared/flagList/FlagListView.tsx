import { useState } from 'react';
import { flagCatalog } from '../../../../catalog/flags';
import { Screen } from '../../../../components/common/Screen';
import { Segments } from '../../../../components/common/Segments';
import { ListDetailLayout } from '../../../../components/frame/ListDetailLayout';
import type { SearchMatch } from '../../../../domain/search/searchMatch';
import { useScrollReset } from '../../../../hooks/useScrollReset';
import { useStartQuiz } from '../../../../hooks/useStartQuiz';
import { useTranslation } from '../../../../i18n/useTranslation';
import { QuizMeButton } from '../../../shared/QuizMeButton';
import { FlagDetailView } from '../flagDetail/FlagDetailView';
import { FlagGrid } from './FlagGrid';
import { FlagSignalList } from './FlagSignalList';
import { HoistSpeller } from './HoistSpeller';

const VIEWS = ['flags', 'signals', 'spell'] as const;

interface FlagListViewProps {
  /** The entry in a tablet's detail pane. */
  flagId: string;
  /** The search match within that entry. */
  match?: SearchMatch;
  onSelect(flagId: string): void;
}

export function FlagListView({ flagId, match, onSelect }: FlagListViewProps) {
  const { t } = useTranslation('flags');
  const startQuiz = useStartQuiz();
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    flagCatalog.getById(flagId).kind === 'signal' ? 'signals' : 'flags',
  );
  const scrollRef = useScrollReset(view);
  return (
    <ListDetailLayout
      selectedId={flagId}
      onSelect={onSelect}
      renderDetail={() => <FlagDetailView flagId={flagId} match={match} onSelect={onSelect} />}
    >
      <Screen
        title={t('title')}
        subtitle={view === 'flags' ? t('subtitle') : undefined}
        actions={
          <QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'flags' })} />
        }
        headerContent={
          <Segments
            label={t('view')}
            options={VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
            value={view}
            onChange={setView}
          />
        }
        isScrollable={view !== 'signals'}
        scrollRef={scrollRef}
      >
        {view === 'flags' && <FlagGrid />}
        {view === 'signals' && <FlagSignalList />}
        {view === 'spell' && <HoistSpeller />}
      </Screen>
    </ListDetailLayout>
  );
}
