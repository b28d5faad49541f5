import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Pill } from '../../../../components/common/Pill';
import { getWeatherLevel, type WeatherAssessment } from '../../../../domain/passages/assessWeather';
import type { LandIntervals } from '../../../../domain/passages/landCrossing';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import type { ConditionFormats } from './useConditionFormats';

interface LegConditionsProps {
  formats: ConditionFormats;
  assessment: WeatherAssessment;
  /** Undefined until the leg is checked for land. */
  landIntervals: LandIntervals | undefined;
  /** True if the leg's ETA has passed, which explains a missing forecast. */
  isPast?: boolean;
}

export function LegConditions({ formats, assessment, landIntervals, isPast }: LegConditionsProps) {
  const { t } = useTranslation('passages');
  const { windKn, waveM, isComplete } = assessment;
  const level = getWeatherLevel(assessment);
  const crossesLand = Boolean(landIntervals?.length);
  const hasValues = windKn !== null || waveM !== null;
  const wind = formats.wind.formatValue(windKn);
  const waves = formats.waves.formatValue(waveM);

  return (
    <>
      <AppText variant="caption" color="muted">
        {hasValues ? t('conditions', { wind, waves }) : t(isPast ? 'pastLeg' : 'noForecast')}
      </AppText>
      {hasValues && !isComplete && (
        <AppText variant="caption" color="muted">
          {t('partialForecast')}
        </AppText>
      )}
      <View style={[layout.wrappedRow, styles.flags]}>
        {crossesLand && <Pill tone="danger" icon="terrain" label={t('crossesLand')} />}
        {level === 'within_limits' && landIntervals?.length === 0 && (
          <Pill tone="success" icon="check" label={t('level.within_limits')} />
        )}
        {level === 'near_limit' && (
          <Pill tone="warning" icon="gauge" label={t('level.near_limit')} />
        )}
        {level === 'not_checked' && (
          <Pill tone="neutral" icon="help-circle-outline" label={t('level.not_checked')} />
        )}
        {assessment.isWindOverLimit && (
          <Pill
            tone="danger"
            icon="alert"
            label={t('windOver', { limit: formats.wind.limitText })}
          />
        )}
        {assessment.isWaveOverLimit && (
          <Pill
            tone="danger"
            icon="alert"
            label={t('wavesOver', { limit: formats.waves.limitText })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  flags: { gap: SPACING.xs, marginTop: SPACING.xs },
});
