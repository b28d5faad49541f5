import dayjs from 'dayjs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Pill } from '../../../components/common/Pill';
import { Section } from '../../../components/common/Section';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { formatUtcOffset } from '../../../domain/timeZones';
import {
  listHourlyConditions,
  summarizeForecast,
  type Forecast,
} from '../../../domain/weather/conditions';
import { useAppSelector } from '../../../hooks/useStore';
import { useUnits } from '../../../hooks/useUnits';
import { describeForecastSummary } from '../../../i18n/describeForecast';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTheme } from '../../../styles/theme';
import { WIND_COLOR_SCALES } from '../../../styles/windColors';
import { HourlyChart } from './HourlyChart';

const MIN_WIND_AXIS_KN = 20;
const MIN_WAVE_AXIS_M = 1.5;

interface OutlookSectionProps {
  forecast: Forecast;
  /** The start of the present hour. */
  startMs: number;
}

function convertValue(units: ReturnType<typeof useUnits>, value: number | null = null) {
  return value === null ? null : units.convertToDisplay(value);
}

/** Memoized, because the screen renders on each fix. */
export const OutlookSection = memo(function OutlookSection({
  forecast,
  startMs,
}: OutlookSectionProps) {
  const { t } = useTranslation('seaState');
  const { language } = useLanguage();
  const { name: themeName, colors } = useTheme();
  const units = useAppSelector(state => state.preferences.units);
  const speedUnits = useUnits('speed');
  const heightUnits = useUnits('depth');
  const hours = listHourlyConditions(forecast, { startMs, endMs: startMs + DAY_MS });
  const summary = summarizeForecast(forecast, { startMs, endMs: startMs + DAY_MS });
  const formatHour = (index: number) => formatDate(startMs + index * HOUR_MS, 'time', language);

  function getWindColor(windKn = 0): string {
    // The low end of the night scale is too dark to show on a card.
    const stops = themeName === 'night' ? [] : WIND_COLOR_SCALES[themeName];
    return stops.filter(stop => stop.speedKn <= windKn).pop()?.color ?? colors.primary;
  }

  return (
    <Section
      title={t('outlook')}
      accessory={<Pill tone="neutral" label={formatUtcOffset(dayjs(startMs).utcOffset())} />}
    >
      <Card>
        <AppText>
          {summary ? describeForecastSummary(summary, language, units) : t('partial')}
        </AppText>
        <HourlyChart
          title={t('windChart', { unit: speedUnits.symbol })}
          plotHeight={84}
          minAxisValue={speedUnits.convertToDisplay(MIN_WIND_AXIS_KN)}
          fractionDigitCount={0}
          bars={hours.map((hour, index) => ({
            timeText: formatHour(index),
            value: convertValue(speedUnits, hour?.windKn),
            peakValue: convertValue(speedUnits, hour?.gustKn),
            windFromDeg: hour?.windFromDeg,
            color: getWindColor(hour?.windKn),
          }))}
        />
        {hours.some(hour => hour && hour.waveM !== null) && (
          <HourlyChart
            title={t('waveChart', { unit: heightUnits.symbol })}
            plotHeight={44}
            minAxisValue={heightUnits.convertToDisplay(MIN_WAVE_AXIS_M)}
            fractionDigitCount={1}
            bars={hours.map((hour, index) => ({
              timeText: formatHour(index),
              value: convertValue(heightUnits, hour?.waveM),
              color: colors.primary,
            }))}
          />
        )}
      </Card>
    </Section>
  );
});
