import { StyleSheet, View } from 'react-native';
import { useHasTwoColumns } from '../../../../components/frame/pane';
import { DAY_MS, HOUR_MS } from '../../../../domain/time';
import { listHourlyConditions, type Forecast } from '../../../../domain/weather/conditions';
import { useUnits } from '../../../../hooks/useUnits';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SPACING } from '../../../../styles/metrics';
import { useTheme } from '../../../../styles/theme';
import { getScaleColor, WEATHER_SCALES } from '../../../../styles/weatherColors';
import { HourlyChart } from './HourlyChart';

const WIND_PLOT_HEIGHT = 84;
const WAVE_PLOT_HEIGHT = 44;
const MIN_WIND_AXIS_KN = 20;
const MIN_WAVE_AXIS_M = 1.5;

interface HourlyChartsProps {
  forecast: Forecast;
  startMs: number;
  isWindOnly?: boolean;
}

function convertValue(units: ReturnType<typeof useUnits>, value: number | null = null) {
  return value === null ? null : units.convertToDisplay(value);
}

/** The wind and the waves of the 24 hours from `startMs`, side by side if there is room. */
export function HourlyCharts({ forecast, startMs, isWindOnly }: HourlyChartsProps) {
  const { t } = useTranslation('seaState');
  const { language } = useLanguage();
  const { name: themeName, colors } = useTheme();
  const speedUnits = useUnits('speed');
  const heightUnits = useUnits('depth');
  const isSideBySide = useHasTwoColumns();
  const hours = listHourlyConditions(forecast, { startMs, endMs: startMs + DAY_MS });
  const formatHour = (index: number) => formatDate(startMs + index * HOUR_MS, 'time', language);

  function getWindColor(windKn = 0): string {
    // The low end of the night scale is too dark to show on a card.
    return themeName === 'night'
      ? colors.primary
      : getScaleColor(WEATHER_SCALES[themeName].wind, windKn);
  }

  return (
    <View style={styles.charts}>
      <HourlyChart
        title={t('windChart', { unit: speedUnits.symbol })}
        plotHeight={WIND_PLOT_HEIGHT}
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
      {!isWindOnly && hours.some(hour => hour && hour.waveM !== null) && (
        <HourlyChart
          title={t('waveChart', { unit: heightUnits.symbol })}
          plotHeight={isSideBySide ? WIND_PLOT_HEIGHT : WAVE_PLOT_HEIGHT}
          minAxisValue={heightUnits.convertToDisplay(MIN_WAVE_AXIS_M)}
          fractionDigitCount={1}
          bars={hours.map((hour, index) => ({
            timeText: formatHour(index),
            value: convertValue(heightUnits, hour?.waveM),
            color: colors.primary,
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
