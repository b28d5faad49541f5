import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePane } from '../../../components/frame/pane';
import { findNightPeriods } from '../../../domain/tides/findNightPeriods';
import type { Port } from '../../../domain/tides/port';
import type { TidePoint } from '../../../domain/tides/tideCurve';
import type { TideDay } from '../../../domain/tides/tideDay';
import { getZoneTimeMs, getZoneWallClock } from '../../../domain/timeZones';
import { useUnits } from '../../../hooks/useUnits';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../styles/metrics';
import type { TideAnnotations } from './curve/buildTideLabels';
import { createTideChartScale, listTickValues, type TideChartScale } from './curve/tideChartScale';
import { TideCursor } from './curve/TideCursor';
import { TideCurve } from './curve/TideCurve';
import { useTideFormats } from './useTideFormats';

const TICK_HOURS = ['03', '06', '09', '12', '15', '18', '21'];

interface TideChartProps {
  port: Port;
  day: TideDay;
  cursor: TidePoint;
  onMoveCursor(timeMs: number): void;
}

function useAnnotations({ timeZone }: Port, day: TideDay, scale: TideChartScale): TideAnnotations {
  const { language } = useLanguage();
  const { convertToDisplay, formatLimitText } = useUnits('depth');
  const unitsPerM = convertToDisplay(1);
  return useMemo(
    () => ({
      extremes: day.extremes.map(extreme => ({
        ...extreme,
        text: formatDate(getZoneWallClock(extreme.timeMs, timeZone), 'time', language),
      })),
      hourTicks: TICK_HOURS.map(text => ({
        text,
        timeMs: getZoneTimeMs(day.date, `${text}:00`, timeZone),
      })),
      heightTicks: listTickValues(scale.minM * unitsPerM, scale.maxM * unitsPerM).map(value => ({
        heightM: value / unitsPerM,
        text: formatLimitText(value / unitsPerM),
      })),
    }),
    [day, formatLimitText, language, scale, timeZone, unitsPerM],
  );
}

export function TideChart({ port, day, cursor, onMoveCursor }: TideChartProps) {
  const { t } = useTranslation('tides');
  const { formatHeight, formatTime, describeExtreme } = useTideFormats(port);
  const { width: paneWidth, insets } = usePane();
  const width = Math.min(paneWidth - insets.left - insets.right, MAX_CONTENT_WIDTH);
  const scale = useMemo(() => createTideChartScale(day, width), [day, width]);
  const nightPeriods = useMemo(() => findNightPeriods(port, day), [port, day]);
  const annotations = useAnnotations(port, day, scale);
  return (
    <View style={styles.edgeToEdge}>
      <TideCursor
        point={cursor}
        scale={scale}
        label={[t('curve'), ...day.extremes.map(describeExtreme)].join('. ')}
        valueText={`${formatTime(cursor.timeMs)}, ${formatHeight(cursor.heightM)}`}
        onMove={onMoveCursor}
      >
        <TideCurve
          curve={day.curve}
          nightPeriods={nightPeriods}
          annotations={annotations}
          scale={scale}
        />
      </TideCursor>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACING.lg },
});
