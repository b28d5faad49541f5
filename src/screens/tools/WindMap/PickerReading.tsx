import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { SECOND_MS } from '../../../domain/time';
import {
  getConditions,
  getPressureTendencyHpa,
  type Forecast,
} from '../../../domain/weather/conditions';
import { FORCE_LIMITS, getBeaufortForce } from '../../../domain/weather/getBeaufortForce';
import { getDouglasState, STATE_LIMITS } from '../../../domain/weather/getDouglasState';
import { classifyTendency } from '../../../domain/weather/pressureTrend';
import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import { formatPressure } from '../../../i18n/describeForecast';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { DownwindArrow } from '../shared/DownwindArrow';
import { useShownTime, type Playhead } from './playhead';
import { useLayerUnits } from './useLayerUnits';

interface ReadingSources {
  forecast: Forecast | undefined;
  layer: WeatherLayer;
  playhead: Playhead;
}

export interface PickerReadingProps extends ReadingSources {
  onPress(): void;
}

interface Reading {
  figure: string;
  verdict?: string;
  details: (string | false)[];
  fromDeg: number | null;
}

function useReading({ forecast, layer, playhead }: ReadingSources): Reading | null {
  const timeMs = useShownTime(playhead);
  const { t } = useTranslation(['wind', 'seaState']);
  const { language } = useLanguage();
  const units = useLayerUnits(layer);
  const conditions = forecast && getConditions(forecast, timeMs);
  if (!conditions) return null;
  const { windKn, gustKn, waveM, waveFromDeg, wavePeriodS, pressureHpa } = conditions;
  const force = getBeaufortForce(windKn);
  const forceText = t('seaState:force', { force });
  const fromDeg = force === 0 ? null : conditions.windFromDeg;
  const describeOrigin = (bearingDeg: number | null) =>
    bearingDeg !== null && t('from', { bearing: formatBearing(bearingDeg) });

  switch (layer) {
    case 'wind':
      return {
        figure: units.formatText(windKn, 0, FORCE_LIMITS),
        verdict: forceText,
        details: [
          describeOrigin(fromDeg),
          gustKn !== null && t('gusts', { speed: units.formatText(gustKn, 0) }),
        ],
        fromDeg,
      };
    case 'gusts':
      if (gustKn === null) return null;
      return {
        figure: units.formatText(gustKn, 0),
        verdict: t('layer.gusts'),
        details: [describeOrigin(fromDeg), t('meanWind', { speed: units.formatText(windKn, 0) })],
        fromDeg,
      };
    case 'waves':
      if (waveM === null) return null;
      return {
        figure: units.formatText(waveM, 1, STATE_LIMITS),
        verdict: t('seaState:state', { state: getDouglasState(waveM) }),
        details: [
          describeOrigin(waveFromDeg),
          wavePeriodS !== null &&
            t('period', {
              period: formatTimeSpan(Math.round(wavePeriodS) * SECOND_MS, language, {
                smallestUnit: 'second',
              }),
            }),
        ],
        fromDeg: waveFromDeg,
      };
    case 'pressure': {
      if (pressureHpa === null) return null;
      const tendencyHpa = getPressureTendencyHpa(forecast, timeMs);
      return {
        figure: formatPressure(pressureHpa, units),
        details: [
          tendencyHpa !== null && t(`seaState:trend.${classifyTendency(tendencyHpa)}`),
          forceText,
        ],
        fromDeg,
      };
    }
  }
}

function ReadingText(sources: ReadingSources) {
  const { t } = useTranslation('wind');
  const styles = useStyles();
  const reading = useReading(sources);
  if (!reading) {
    return (
      <AppText variant="label" isCompact>
        {t('noForecast')}
      </AppText>
    );
  }
  return (
    <>
      <View style={layout.shrink}>
        <View style={styles.headline}>
          <AppText variant="title" isCompact>
            {reading.figure}
          </AppText>
          <AppText variant="label" isCompact>
            {reading.verdict}
          </AppText>
        </View>
        <AppText variant="micro" color="muted" isCompact>
          {reading.details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <DownwindArrow fromDeg={reading.fromDeg} size={26} />
    </>
  );
}

/** The flag of the picker. A press opens or closes its meteogram. */
export function PickerReading({ onPress, ...sources }: PickerReadingProps) {
  const { t } = useTranslation('wind');
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={t('pickerHint')}
      onPress={onPress}
      style={[layout.tightRow, styles.flag]}
    >
      <ReadingText {...sources} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  flag: {
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 2,
    paddingBottom: SPACING.sm - 2,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.page,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.35)',
  },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
}));
