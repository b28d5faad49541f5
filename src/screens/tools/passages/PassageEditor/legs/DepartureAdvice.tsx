import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Button } from '../../../../../components/common/Button';
import { Notice } from '../../../../../components/common/Notice';
import {
  suggestDeparture,
  type IntervalForecast,
} from '../../../../../domain/passages/assessWeather';
import type { Leg } from '../../../../../domain/passages/legs';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { HOUR_MS, MINUTE_MS } from '../../../../../domain/time';
import { useNowMs } from '../../../../../hooks/useNowMs';
import { layout } from '../../../../../styles/layout';
import { usePassageFormats } from '../../shared/usePassageFormats';

interface DepartureAdviceProps {
  plan: PassagePlan;
  legs: readonly Leg[];
  forecasts: readonly IntervalForecast[];
  onChange(departAtMs: number): void;
}

export function DepartureAdvice({ plan, legs, forecasts, onChange }: DepartureAdviceProps) {
  const { t } = useTranslation('passages');
  const { formatDeparture } = usePassageFormats();
  const nextHourMs = Math.ceil(useNowMs(MINUTE_MS) / HOUR_MS) * HOUR_MS;
  const suggestion = useMemo(
    () => suggestDeparture(plan, legs, forecasts, nextHourMs),
    [forecasts, legs, nextHourMs, plan],
  );

  if (suggestion.status !== 'within_limits') {
    return (
      <Notice
        tone={suggestion.status === 'over_limit' ? 'warning' : 'neutral'}
        title={t('suggestion.none')}
        message={t(`suggestion.${suggestion.status}`)}
      />
    );
  }
  const { departAtMs } = suggestion;
  if (departAtMs === plan.departAtMs) return null;
  return (
    <Notice icon="clock-check-outline" title={t('suggestion.within_limits')}>
      <View style={[layout.wrappedRow, styles.choice]}>
        <AppText weight="semibold" style={layout.shrink}>
          {formatDeparture(departAtMs)}
        </AppText>
        <Button
          label={t('suggestion.apply')}
          variant="outline"
          onPress={() => onChange(departAtMs)}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  choice: { justifyContent: 'space-between' },
});
