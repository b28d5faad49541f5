import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Pill } from '../../../../../components/common/Pill';
import type { WeatherAssessment } from '../../../../../domain/passages/assessWeather';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { useUnits } from '../../../../../hooks/useUnits';
import { layout } from '../../../../../styles/layout';
import { SPACING } from '../../../../../styles/metrics';

interface LegConditionsProps {
  plan: PassagePlan;
  assessment: WeatherAssessment;
  crossesLand: boolean;
}

export function LegConditions({
  plan: { maxWindKn, maxWaveM },
  assessment,
  crossesLand,
}: LegConditionsProps) {
  const { t } = useTranslation('passages');
  const speedUnits = useUnits('speed');
  const depthUnits = useUnits('depth');
  const { status, windKn, waveM, isComplete } = assessment;
  const hasValues = windKn !== null || waveM !== null;
  const wind = speedUnits.formatText(windKn, 0, [{ value: maxWindKn, comparison: '>' }]);
  const waves = depthUnits.formatText(waveM, 1, [{ value: maxWaveM, comparison: '>' }]);

  return (
    <>
      <AppText variant="caption" color="muted">
        {hasValues ? t('conditions', { wind, waves }) : t('noForecast')}
      </AppText>
      {hasValues && !isComplete && (
        <AppText variant="caption" color="muted">
          {t('partialForecast')}
        </AppText>
      )}
      <View style={[layout.wrappedRow, styles.flags]}>
        {crossesLand && <Pill tone="danger" icon="terrain" label={t('crossesLand')} />}
        {status === 'within_limits' && (
          <Pill tone="success" icon="check" label={t('withinLimits')} />
        )}
        {status === 'not_checked' && (
          <Pill tone="neutral" icon="help-circle-outline" label={t('notChecked')} />
        )}
        {assessment.isWindOverLimit && (
          <Pill
            tone="warning"
            icon="alert"
            label={t('windOver', { limit: speedUnits.formatLimitText(maxWindKn) })}
          />
        )}
        {assessment.isWaveOverLimit && (
          <Pill
            tone="warning"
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
