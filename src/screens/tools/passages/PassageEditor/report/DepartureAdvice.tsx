import { useMemo } from 'react';
import { AppText } from '../../../../../components/common/AppText';
import { Button } from '../../../../../components/common/Button';
import { assessWeather } from '../../../../../domain/passages/assessWeather';
import { suggestDeparture } from '../../../../../domain/passages/departures';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { usePassageFormats } from '../../shared/usePassageFormats';
import type { DepartureProps } from './DepartureStrip';

/** Offers the earliest departure within limits, unless the planned one is within them already. */
export function DepartureAdvice({ plan, exposures, nowMs, onChange }: DepartureProps) {
  const { t } = useTranslation('passages');
  const { formatDayTime } = usePassageFormats();
  const suggestion = useMemo(() => {
    const isSuitable =
      plan.departAtMs >= nowMs && assessWeather(plan, exposures).status === 'within_limits';
    return isSuitable ? null : suggestDeparture(plan, exposures, nowMs);
  }, [exposures, nowMs, plan]);

  if (!suggestion) return null;
  if (suggestion.status !== 'within_limits') {
    return (
      <AppText variant="caption" color={suggestion.status === 'over_limit' ? 'warning' : 'muted'}>
        {t(`suggestion.${suggestion.status}`)}
      </AppText>
    );
  }
  return (
    <Button
      label={t('suggestion.within_limits', { time: formatDayTime(suggestion.departAtMs) })}
      icon="clock-check-outline"
      variant="outline"
      onPress={() => onChange(suggestion.departAtMs)}
    />
  );
}
