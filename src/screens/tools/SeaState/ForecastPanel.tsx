import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { useMountedRange } from '../../../components/common/useMountedRange';
import { computeDistanceNm } from '../../../domain/geodesy/greatCircle';
import type { Position } from '../../../domain/geodesy/position';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import {
  getConditions,
  getPressureTendencyHpa,
  type Forecast,
} from '../../../domain/weather/conditions';
import { useLocalForecast } from '../../../hooks/feeds/useLocalForecast';
import { useNowMs } from '../../../hooks/useNowMs';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Provenance } from '../../../store/feeds/feedResult';
import { AttributionLink } from '../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import { GridSpacingLabel } from '../../shared/feeds/GridSpacingLabel';
import { OutlookSection } from '../shared/outlook/OutlookSection';
import { AirReading } from './AirReading';
import { PresentReading } from './PresentReading';

/** The present reading and the outlook. In a window up to this high, the reading fills the page. */
const PAGE_BLOCKS = { blockCount: 2, initialIndex: 0, blockHeight: 860 };

function Outlook({ forecast, startMs }: { forecast: Forecast & Provenance; startMs: number }) {
  const { t } = useTranslation('seaState');
  if (useMountedRange(PAGE_BLOCKS).endIndex < PAGE_BLOCKS.blockCount) return null;
  return (
    <>
      <OutlookSection forecast={forecast} startMs={startMs} />
      <View>
        <AppText variant="caption" color="muted">
          {t('caution')}
        </AppText>
        <AttributionLink attribution={forecast.attribution} />
      </View>
    </>
  );
}

export const ForecastPanel = memo(function ForecastPanel({ position }: { position: Position }) {
  const { t } = useTranslation(['seaState', 'common']);
  const weather = useLocalForecast(position);
  const nowMs = useNowMs(MINUTE_MS);
  const { data } = weather;
  if (!data) return <FeedStatus feed={weather} subject="weather" />;

  const conditions = getConditions(data, nowMs);
  return (
    <>
      <DataAgeLabel data={data} distanceNm={computeDistanceNm(position, data)} />
      <GridSpacingLabel spacingDeg={data.gridSpacingDeg} />
      {conditions ? (
        <>
          <PresentReading conditions={conditions} />
          <AirReading conditions={conditions} tendencyHpa={getPressureTendencyHpa(data, nowMs)} />
          <Outlook forecast={data} startMs={nowMs - (nowMs % HOUR_MS)} />
        </>
      ) : (
        <EmptyState
          icon="clock-alert-outline"
          title={t('expiredTitle')}
          message={t('expiredMessage')}
        >
          <Button label={t('common:retry')} isBusy={weather.isFetching} onPress={weather.refetch} />
        </EmptyState>
      )}
    </>
  );
});
