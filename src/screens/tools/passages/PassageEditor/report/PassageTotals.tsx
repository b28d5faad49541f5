import { FigureRow } from '../../../../../components/common/FigureRow';
import { usePane } from '../../../../../components/frame/pane';
import { getTotalDistanceNm } from '../../../../../domain/passages/legs';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { computeEtaMs, type ScheduledLeg } from '../../../../../domain/passages/schedule';
import { DAY_MS } from '../../../../../domain/time';
import { useUnits } from '../../../../../hooks/useUnits';
import { formatDate } from '../../../../../i18n/formatDate';
import { formatTimeSpan } from '../../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { usePassageFormats } from '../../shared/usePassageFormats';

/** In a narrower sheet, or with Arabic's unabbreviated units, the larger figures would wrap. */
const MIN_LARGE_FIGURE_WIDTH = 375;
/** Up to this far ahead, a weekday names one date. */
const MAX_WEEKDAY_ONLY_MS = 6 * DAY_MS;

interface PassageTotalsProps {
  plan: PassagePlan;
  legs: readonly ScheduledLeg[];
  nowMs: number;
}

export function PassageTotals({ plan, legs, nowMs }: PassageTotalsProps) {
  const { t } = useTranslation('passages');
  const { language } = useLanguage();
  const { formatDistanceParts, formatDay, formatTime } = usePassageFormats();
  const speed = useUnits('speed').formatLimitText(plan.speedKn);
  const fitsLargeFigure = usePane().width >= MIN_LARGE_FIGURE_WIDTH && language === 'en';
  const etaMs = computeEtaMs(plan.departAtMs, legs.at(-1));
  const isEtaThisWeek = etaMs >= nowMs && etaMs < nowMs + MAX_WEEKDAY_ONLY_MS;
  const hasOneSpeed = legs.every(leg => leg.speedKn === plan.speedKn);
  return (
    <FigureRow
      surface="none"
      size={fitsLargeFigure ? 'medium' : 'small'}
      figures={[
        { label: t('distance'), ...formatDistanceParts(getTotalDistanceNm(legs)) },
        {
          label: hasOneSpeed ? t('durationAt', { speed }) : t('duration'),
          value: formatTimeSpan(etaMs - plan.departAtMs, language),
        },
        {
          label: t('etaOn', {
            day: isEtaThisWeek ? formatDate(etaMs, 'weekday', language) : formatDay(etaMs),
          }),
          value: formatTime(etaMs),
        },
      ]}
    />
  );
}
