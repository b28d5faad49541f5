import { useState } from 'react';
import { roundToWeatherPoint } from '../../../../protocol/feeds/coarsePositions';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { useChosenPosition, useChosenPositionSelector } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { PositionChooser } from '../../shared/position/PositionChooser';
import { BeaufortScale } from './BeaufortScale';
import { DouglasScale } from './DouglasScale';
import { ForecastPanel } from './ForecastPanel';

const VIEWS = ['forecast', 'beaufort', 'douglas'] as const;

function ChosenPositionChooser() {
  return <PositionChooser {...useChosenPosition()} />;
}

function ChosenPositionForecast() {
  const point = useChosenPositionSelector(
    ({ position }) => position && roundToWeatherPoint(position),
  );
  return (
    <>
      <ChosenPositionChooser />
      {point && <ForecastPanel position={point} />}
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
