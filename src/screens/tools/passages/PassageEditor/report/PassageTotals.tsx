import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../../../components/common/FigureRow';
import { usePane } from '../../../../../components/frame/pane';
import { getTotalDistanceNm } from '../../../../../domain/passages/legs';
import type { PassagePlan } from '../../../../../domain/passages/passage';
import { computeEtaMs, type ScheduledLeg } from '../../../../../domain/passages/schedule';
import { useUnits } from '../../../../../hooks/useUnits';
import { formatTimeSpan } from '../../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { usePassageFormats } from '../../shared/usePassageFormats';

/** In a narrower sheet, the larger figures would wrap. */
const MIN_LARGE_FIGURE_WIDTH = 375;

export function PassageTotals({
  plan,
  legs,
}: {
  plan: PassagePlan;
  legs: readonly ScheduledLeg[];
}) {
  const { t } = useTranslation('passages');
  const { language, isRtl } = useLanguage();
  const { formatDistanceParts, formatDay, formatTime } = usePassageFormats();
  const speed = useUnits('speed').formatLimitText(plan.speedKn);
  const hasRoom = usePane().width >= MIN_LARGE_FIGURE_WIDTH && !isRtl;
  const etaMs = computeEtaMs(plan.departAtMs, legs.at(-1));
  const hasOneSpeed = legs.every(leg => leg.speedKn === plan.speedKn);
  return (
    <FigureRow
      surface="none"
      size={hasRoom ? 'medium' : 'small'}
      figures={[
        { label: t('distance'), ...formatDistanceParts(getTotalDistanceNm(legs)) },
        {
          label: hasOneSpeed ? t('durationAt', { speed }) : t('duration'),
          value: formatTimeSpan(etaMs - plan.departAtMs, language),
        },
        { label: t('etaOn', { day: formatDay(etaMs) }), value: formatTime(etaMs) },
      ]}
    />
  );
}
