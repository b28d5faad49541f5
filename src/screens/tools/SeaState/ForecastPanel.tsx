import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { computeDistanceNm } from '../../../domain/geodesy/greatCircle';
import type { Position } from '../../../domain/geodesy/position';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { getConditions, getPressureTendencyHpa } from '../../../domain/weather/conditions';
import { useLocalForecast } from '../../../hooks/feeds/useLocalForecast';
import { useNowMs } from '../../../hooks/useNowMs';
import { useTranslation } from '../../../i18n/useTranslation';
import { AttributionLink } from '../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import { GridSpacingLabel } from '../../shared/feeds/GridSpacingLabel';
import { OutlookSection } from '../shared/outlook/OutlookSection';
import { AirReading } from './AirReading';
import { PresentReading } from './PresentReading';

interface ForecastPanelProps {
  position: Position;
  /** See `OutlookSection`. */
  initialChartCount: number;
}

export function ForecastPanel({ position, initialChartCount }: ForecastPanelProps) {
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
          <OutlookSection
            forecast={data}
            startMs={nowMs - (nowMs % HOUR_MS)}
            initialChartCount={initialChartCount}
          />
          <View>
            <AppText variant="caption" color="muted">
              {t('caution')}
            </AppText>
            <AttributionLink attribution={data.attribution} />
          </View>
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
}
