import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon, type IconName } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import type { TimeRange } from '../../../../domain/timeZones';
import type { Forecast, ForecastSummary } from '../../../../domain/weather/conditions';
import { FORCE_LIMITS } from '../../../../domain/weather/getBeaufortForce';
import { classifyTrend } from '../../../../domain/weather/pressureTrend';
import { classifyVisibility } from '../../../../domain/weather/visibility';
import { useUnits } from '../../../../hooks/useUnits';
import { formatForceRange, formatPressure } from '../../../../i18n/describeForecast';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { DownwindArrow } from '../DownwindArrow';
import { ScaleCell } from '../ScaleCell';
import { HourlyCharts } from './HourlyCharts';

const TREND_ICONS = { steady: 'minus', rising: 'arrow-up', falling: 'arrow-down' } as const;

function DayDetail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="caption" color="muted" style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

interface DayRowProps {
  forecast: Forecast;
  day: ForecastSummary & TimeRange;
}

/** The worst of one day. It expands to that day's hours. */
export function DayRow({ forecast, day }: DayRowProps) {
  const { t } = useTranslation('seaState');
  const { language } = useLanguage();
  const speedUnits = useUnits('speed');
  const heightUnits = useUnits('depth');
  const pressureUnits = useUnits('pressure');
  const [isExpanded, setIsExpanded] = useState(false);
  const { minVisibilityM, startPressureHpa, endPressureHpa } = day;
  const trend =
    startPressureHpa && endPressureHpa ? classifyTrend(endPressureHpa - startPressureHpa) : null;

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={layout.tightRow}>
          <View style={[layout.fill, styles.heading]}>
            <AppText variant="subheading">
              {formatDate(day.startMs, 'weekdayDate', language)}
            </AppText>
            <AppText variant="label">{t('force', { force: formatForceRange(day) })}</AppText>
          </View>
          <DownwindArrow fromDeg={day.windFromDeg} size={16} />
          <ScaleCell
            layer="wind"
            value={day.maxWindKn}
            text={speedUnits.formatText(day.maxWindKn, 0, FORCE_LIMITS)}
            variant="label"
            style={styles.speed}
          />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="muted" />
        </View>
        <View style={styles.details}>
          <DayDetail
            icon="weather-windy"
            text={t('day.gusts', { speed: speedUnits.formatText(day.maxGustKn, 0) })}
          />
          <DayDetail
            icon="waves"
            text={t('day.waves', { height: heightUnits.formatText(day.maxWaveM, 1) })}
          />
          {minVisibilityM !== null && (
            <DayDetail
              icon="eye-outline"
              text={t(`visibility.${classifyVisibility(minVisibilityM)}`)}
            />
          )}
          {trend && (
            <DayDetail
              icon={TREND_ICONS[trend]}
              text={t(`day.${trend}`, { pressure: formatPressure(endPressureHpa, pressureUnits) })}
            />
          )}
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.hours}>
          <HourlyCharts forecast={forecast} startMs={day.startMs} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, padding: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  speed: {
    minWidth: 56,
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: '50%',
    maxWidth: '100%',
  },
  hours: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
