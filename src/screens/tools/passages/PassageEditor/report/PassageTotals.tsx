import { FigureRow } from '../../../../../components/common/FigureRow';
import { useTextScale } from '../../../../../components/common/useTextScale';
import { usePane } from '../../../../../components/frame/pane';
import type { Language } from '../../../../../domain/language';
import { getTotalDistanceNm } from '../../../../../domain/passages/legs';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { computeEtaMs, type ScheduledLeg } from '../../../../../domain/passages/schedule';
import { formatDecimal } from '../../../../../domain/text/formatNumbers';
import { DAY_MS, HOUR_MS } from '../../../../../domain/time';
import { useUnits } from '../../../../../hooks/useUnits';
import { formatDate } from '../../../../../i18n/formatDate';
import { formatMeasure } from '../../../../../i18n/formatMeasure';
import { formatTimeSpan } from '../../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { usePassageFormats } from '../../shared/usePassageFormats';

/** The figures wrap in a sheet with less width than this for each of their characters. */
const CHARACTER_WIDTHS = { medium: 16.5, small: 10.5 };
/** Up to this far ahead, a weekday names one date. */
const MAX_WEEKDAY_ONLY_MS = 6 * DAY_MS;
const MAX_DECIMAL_HOURS_MS = 4 * DAY_MS;

/** In one unit: "18.6 h" or "17.6 days". */
function formatShortDuration(durationMs: number, language: Language): string {
  return durationMs < MAX_DECIMAL_HOURS_MS
    ? formatMeasure(formatDecimal(durationMs / HOUR_MS, 1), 'hour', language)
    : formatMeasure(formatDecimal(durationMs / DAY_MS, 1), 'day', language);
}

interface PassageTotalsProps {
  plan: PassagePlan;
  legs: readonly ScheduledLeg[];
  nowMs: number;
}

export function PassageTotals({ plan, legs, nowMs }: PassageTotalsProps) {
  const { t } = useTranslation('passages');
  const { language } = useLanguage();
  const { formatDistanceParts, formatShortDay, formatTime } = usePassageFormats();
  const speed = useUnits('speed').formatLimitText(plan.speedKn);
  const etaMs = computeEtaMs(plan.departAtMs, legs.at(-1));
  const isEtaThisWeek = etaMs >= nowMs && etaMs < nowMs + MAX_WEEKDAY_ONLY_MS;
  const hasOneSpeed = legs.every(leg => leg.speedKn === plan.speedKn);
  const distance = formatDistanceParts(getTotalDistanceNm(legs));
  const durationMs = etaMs - plan.departAtMs;
  const duration = formatTimeSpan(durationMs, language);
  const time = formatTime(etaMs);
  const characterCount = (distance.value + distance.unit + duration + time).length;
  const characterWidth = usePane().width / characterCount;
  const fitsLargeFigures =
    characterWidth >= CHARACTER_WIDTHS.medium * useTextScale() && isEtaThisWeek;
  const durationFigure =
    characterWidth >= CHARACTER_WIDTHS.small
      ? { label: hasOneSpeed ? t('durationAt', { speed }) : t('duration'), value: duration }
      : { label: t('duration'), value: formatShortDuration(durationMs, language) };
  return (
    <FigureRow
      surface="none"
      size={fitsLargeFigures ? 'medium' : 'small'}
      figures={[
        { label: t('distance'), ...distance },
        durationFigure,
        {
          label: t('etaOn', {
            day: isEtaThisWeek ? formatDate(etaMs, 'weekday', language) : formatShortDay(etaMs),
          }),
          value: time,
        },
      ]}
    />
  );
}
