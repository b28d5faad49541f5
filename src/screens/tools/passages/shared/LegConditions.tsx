import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Pill } from '../../../../components/common/Pill';
import { getWeatherLevel, type WeatherAssessment } from '../../../../domain/passages/assessWeather';
import { useUnits } from '../../../../hooks/useUnits';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import type { WeatherLimits } from './useRouteLabels';

interface LegConditionsProps {
  limits: WeatherLimits;
  assessment: WeatherAssessment;
  crossesLand: boolean;
  /** True if the leg's ETA has passed, which explains a missing forecast. */
  isPast?: boolean;
}

export function LegConditions({
  limits: { maxWindKn, maxWaveM },
  assessment,
  crossesLand,
  isPast,
}: LegConditionsProps) {
  const { t } = useTranslation('passages');
  const speedUnits = useUnits('speed');
  const depthUnits = useUnits('depth');
  const { windKn, waveM, isComplete } = assessment;
  const level = getWeatherLevel(assessment);
  const hasValues = windKn !== null || waveM !== null;
  const wind = speedUnits.formatText(windKn, 0, [{ value: maxWindKn, comparison: '>' }]);
  const waves = depthUnits.formatText(waveM, 1, [{ value: maxWaveM, comparison: '>' }]);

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
        {level === 'within_limits' && !crossesLand && (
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
            label={t('windOver', { limit: speedUnits.formatLimitText(maxWindKn) })}
          />
        )}
        {assessment.isWaveOverLimit && (
          <Pill
            tone="danger"
            icon="alert"
            label={t('wavesOver', { limit: depthUnits.formatLimitText(maxWaveM) })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  flags: { gap: SPACING.xs, marginTop: SPACING.xs },
});
