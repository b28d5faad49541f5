import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../../../components/common/FigureRow';
import type { Figure } from '../../../../../components/common/LargeFigure';
import type { WeatherStatus } from '../../../../../domain/passages/assessWeather';
import { computeEtaMs } from '../../../../../domain/passages/legs';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { useUnits } from '../../../../../hooks/useUnits';
import { formatTimeSpan } from '../../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../../i18n/useLanguage';

/** Says that no leg is over a limit only if every leg was checked. */
function summarizeStatuses(t: TFunction<'passages'>, statuses: readonly WeatherStatus[]): Figure {
  const overLimitCount = statuses.filter(status => status === 'over_limit').length;
  const uncheckedCount = statuses.filter(status => status === 'not_checked').length;
  if (overLimitCount > 0)
    return { label: t('overLimit'), value: t('legCount', { count: overLimitCount }) };
  if (uncheckedCount > 0)
    return { label: t('notChecked'), value: t('legCount', { count: uncheckedCount }) };
  return { label: t('overLimit'), value: t('none') };
}

interface PassageTotalsProps {
  plan: PassagePlan;
  distanceNm: number;
  statuses: readonly WeatherStatus[];
}

export function PassageTotals({ plan, distanceNm, statuses }: PassageTotalsProps) {
  const { t } = useTranslation('passages');
  const { language } = useLanguage();
  const distanceUnits = useUnits('distance');
  const durationMs = computeEtaMs(plan, distanceNm) - plan.departAtMs;
  return (
    <FigureRow
      figures={[
        { label: t('distance'), ...distanceUnits.formatParts(distanceNm, 1) },
        { label: t('duration'), value: formatTimeSpan(durationMs, language) },
        summarizeStatuses(t, statuses),
      ]}
    />
  );
}
