import { useState } from 'react';
import { flagCatalog } from '../../../catalog/flags';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { ListDetailLayout } from '../../../components/frame/ListDetailLayout';
import { getItemAt } from '../../../domain/arrays';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { FlagDetailView } from '../shared/flagDetail/FlagDetailView';
import { FlagGrid } from './FlagGrid';
import { FlagSignalList } from './FlagSignalList';
import { HoistSpeller } from './HoistSpeller';

const VIEWS = ['flags', 'signals', 'spell'] as const;

export function FlagListScreen() {
  const { t } = useTranslation('flags');
  const startQuiz = useStartQuiz();
  const [view, setView] = useState<(typeof VIEWS)[number]>('flags');
  const scrollRef = useScrollReset(view);
  const [flagId, setFlagId] = useState(() => getItemAt(flagCatalog.listAll(), 0).id);
  return (
    <ListDetailLayout
      selectedId={flagId}
      onSelect={setFlagId}
      renderDetail={() => <FlagDetailView flagId={flagId} onSelect={setFlagId} />}
    >
      <Screen
        title={t('title')}
        subtitle={t('subtitle')}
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
