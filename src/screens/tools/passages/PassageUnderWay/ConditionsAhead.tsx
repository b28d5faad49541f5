import { Pill } from '../../../../components/common/Pill';
import { getItemAt } from '../../../../domain/arrays';
import { useTranslation } from '../../../../i18n/useTranslation';
import { usePassageFormats } from '../shared/usePassageFormats';
import type { PassageProgress } from './ProgressProvider';

/** Names the first leg ahead that crosses land, and the first that is over a limit. */
export function ConditionsAhead({ progress }: { progress: PassageProgress }) {
  const { t } = useTranslation('following');
  const { formatWaypointName } = usePassageFormats();
  const { legs, legIndex, assessments, landIntervals } = progress;
  const landIndex = landIntervals.findIndex(
    (intervals, index) => index >= legIndex && intervals?.length,
  );
  const breachIndex = assessments.findIndex(assessment => assessment?.status === 'over_limit');
  const isWithinLimits = assessments
    .slice(legIndex)
    .every(assessment => assessment?.status === 'within_limits');
  const formatLegEnd = (index: number) => formatWaypointName(getItemAt(legs, index).end, index + 1);

  return (
    <>
      {landIndex >= 0 && (
        <Pill
          tone="danger"
          icon="terrain"
          label={t('ahead.land', { name: formatLegEnd(landIndex) })}
        />
      )}
      {breachIndex >= 0 && (
        <Pill
          tone="danger"
          icon="alert"
          label={t('ahead.overLimit', { name: formatLegEnd(breachIndex) })}
        />
      )}
      {isWithinLimits && <Pill tone="success" icon="check" label={t('ahead.withinLimits')} />}
      {breachIndex < 0 && !isWithinLimits && (
        <Pill tone="neutral" icon="help-circle-outline" label={t('ahead.notChecked')} />
      )}
    </>
  );
}
