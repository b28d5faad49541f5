import { useState } from 'react';
import { roundToWeatherPoint } from '../../../../protocol/feeds/coarsePositions';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { useChosenPositionSelector } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { ChosenPositionRows } from '../shared/ChosenPositionRows';
import { BeaufortScale } from './BeaufortScale';
import { DouglasScale } from './DouglasScale';
import { ForecastPanel } from './ForecastPanel';

const VIEWS = ['forecast', 'beaufort', 'douglas'] as const;

function ChosenPositionForecast() {
  const point = useChosenPositionSelector(
    ({ position }) => position && roundToWeatherPoint(position),
  );
  return (
    <>
      <ChosenPositionRows />
      {point && <ForecastPanel position={point} initialChartCount={0} />}
    </>
  );
}

export function SeaStateScreen() {
  const { t } = useTranslation('seaState');
  const [view, setView] = useState<(typeof VIEWS)[number]>('forecast');
  return (
    <Screen title={t('title')}>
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
