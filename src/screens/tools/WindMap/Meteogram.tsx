import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LeftToRight } from '../../../components/common/LeftToRight';
import type { TimeRange } from '../../../domain/timeZones';
import { summarizeForecast, type Forecast } from '../../../domain/weather/conditions';
import type { AxisDay } from '../../../domain/weather/timeline';
import { useAppSelector } from '../../../hooks/useStore';
import { useUnits } from '../../../hooks/useUnits';
import { describeForecastSummary } from '../../../i18n/describeForecast';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { DownwindArrow } from '../shared/DownwindArrow';
import { ScaleCell } from '../shared/ScaleCell';

const ROW_LAYERS = ['wind', 'gusts', 'waves'] as const;
const ARROW_ROW_HEIGHT = 18;
const CELL_HEIGHT = 26;
/** From this figure on, a height has no decimal, so that it fits its cell. */
const MIN_WHOLE_HEIGHT = 9.95;

function MeteogramColumn({ forecast, period }: { forecast: Forecast; period: TimeRange }) {
  const { t } = useTranslation('wind');
  const { language } = useLanguage();
  const units = useAppSelector(state => state.preferences.units);
  const speedUnits = useUnits('speed');
  const heightUnits = useUnits('depth');
  const summary = summarizeForecast(forecast, period);
  const peaks = {
    wind: summary?.maxWindKn ?? null,
    gusts: summary?.maxGustKn ?? null,
    waves: summary?.maxWaveM ?? null,
  };
  const heightDigitCount =
    heightUnits.convertToDisplay(peaks.waves ?? 0) < MIN_WHOLE_HEIGHT ? 1 : 0;
  const description = summary ? describeForecastSummary(summary, language, units) : t('noForecast');

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(period.startMs, 'weekdayTime', language)}: ${description}`}
      style={[layout.fill, styles.column]}
    >
      <View style={[layout.centered, styles.arrow]}>
        <DownwindArrow fromDeg={summary?.windFromDeg ?? null} size={13} />
      </View>
      {ROW_LAYERS.map(layer => {
        const value = peaks[layer];
        const parts =
          layer === 'waves'
            ? heightUnits.formatParts(value, heightDigitCount)
            : speedUnits.formatParts(value, 0);
        return (
          <ScaleCell
            key={layer}
            layer={layer}
            value={value}
            text={parts.value}
            variant="micro"
            style={styles.cell}
          />
        );
      })}
    </View>
  );
}

interface MeteogramProps extends TimeRange {
  forecast: Forecast;
  days: AxisDay[];
  labelWidth: number;
}

/** The peak wind, gust and wave of each period. Memoized, because playback renders its parent. */
export const Meteogram = memo(function Meteogram({
  forecast,
  startMs,
  endMs,
  days,
  labelWidth,
}: MeteogramProps) {
  const { t } = useTranslation('wind');
  return (
    <LeftToRight style={styles.row}>
      <View style={[styles.column, { width: labelWidth }]}>
        <View style={styles.arrow} />
        {ROW_LAYERS.map(layer => (
          <View key={layer} style={[styles.cell, styles.label]}>
            <AppText variant="micro" weight="semibold" color="muted" isCompact>
              {t(`layer.${layer}`)}
            </AppText>
          </View>
        ))}
      </View>
      {days.map(day => (
        <View key={day.startMs} style={[styles.row, styles.day, { flex: day.periods.length }]}>
          {day.periods.map(period => (
            <MeteogramColumn
              key={period.startMs}
              forecast={forecast}
              period={{
                startMs: Math.max(startMs, period.startMs),
                endMs: Math.min(endMs, period.endMs),
              }}
            />
          ))}
        </View>
      ))}
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: { marginLeft: 1 },
  column: { gap: 2 },
  arrow: { height: ARROW_ROW_HEIGHT },
  cell: { height: CELL_HEIGHT },
  label: { alignItems: 'flex-start', justifyContent: 'center' },
});
