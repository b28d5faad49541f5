import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { FlagGrid } from './FlagGrid';
import { FlagSignalList } from './FlagSignalList';
import { HoistSpeller } from './HoistSpeller';

const VIEWS = ['flags', 'signals', 'spell'] as const;

export function FlagListScreen() {
  const { t } = useTranslation('flags');
  const [view, setView] = useState<(typeof VIEWS)[number]>('flags');
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <Segments
        label={t('view')}
        options={VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'flags' && <FlagGrid />}
      {view === 'signals' && <FlagSignalList />}
      {view === 'spell' && <HoistSpeller />}
    </Screen>
  );
}
