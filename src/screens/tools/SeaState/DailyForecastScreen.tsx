import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useAppSelector } from '../../../hooks/useStore';
import { describeForecastLocation } from '../../../i18n/describeForecast';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { ForecastPanel } from './ForecastPanel';

/** Opened by the daily notification. It leaves the position of the other tools unchanged. */
export function DailyForecastScreen() {
  const { t } = useTranslation('dailyForecast');
  const { language } = useLanguage();
  const location = useAppSelector(state => state.preferences.dailyForecast.location);
  return location ? (
    <Screen title={describeForecastLocation(location, language)} subtitle={t('title')}>
      <ForecastPanel position={location} initialChartCount={1} />
    </Screen>
  ) : (
    <Screen title={t('title')}>
      <EmptyState icon="map-marker-off" title={t('noLocation')} />
    </Screen>
  );
}
