import { useState } from 'react';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { QuizMeButton } from '../../shared/QuizMeButton';
import { FlagGrid } from './FlagGrid';
import { FlagSignalList } from './FlagSignalList';
import { HoistSpeller } from './HoistSpeller';

const VIEWS = ['flags', 'signals', 'spell'] as const;

export function FlagListScreen() {
  const { t } = useTranslation('flags');
  const startQuiz = useStartQuiz();
  const [view, setView] = useState<(typeof VIEWS)[number]>('flags');
  const scrollRef = useScrollReset(view);
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      actions={<QuizMeButton onPress={() => startQuiz({ mode: 'category', category: 'flags' })} />}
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
  );
}
