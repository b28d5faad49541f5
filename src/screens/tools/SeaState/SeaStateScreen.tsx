import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { useChosenPosition } from '../../../hooks/usePosition';
import { PositionChooser } from '../../shared/position/PositionChooser';
import { BeaufortScale } from './BeaufortScale';
import { DouglasScale } from './DouglasScale';
import { ForecastPanel } from './ForecastPanel';

const VIEWS = ['forecast', 'beaufort', 'douglas'] as const;

function ChosenPositionForecast() {
  const chosenPosition = useChosenPosition();
  return (
    <>
      <PositionChooser {...chosenPosition} />
      {chosenPosition.position && <ForecastPanel position={chosenPosition.position} />}
    </>
  );
}

export function SeaStateScreen() {
  const { t } = useTranslation('seaState');
  const [view, setView] = useState<(typeof VIEWS)[number]>('forecast');
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <Segments
        label={t('view')}
        options={VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'forecast' && <ChosenPositionForecast />}
      {view === 'beaufort' && <BeaufortScale />}
      {view === 'douglas' && <DouglasScale />}
    </Screen>
  );
}
