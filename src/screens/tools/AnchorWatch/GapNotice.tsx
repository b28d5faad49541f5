import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useAppDispatch } from '../../../hooks/useStore';
import { formatDate } from '../../../i18n/formatDate';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { setMonitoringGap, type MonitoringGap } from '../../../store/anchor/liveAnchorSlice';

export function GapNotice({ startMs, endMs }: MonitoringGap) {
  const { t } = useTranslation('anchor');
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const duration = formatTimeSpan(endMs - startMs, language, {
    smallestUnit: 'second',
    grammaticalCase: 'genitive',
  });
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={endMs < startMs ? t('gap.unknownTitle') : t('gap.title', { duration })}
      message={t('gap.message', {
        start: formatDate(startMs, 'weekdayTime', language),
        end: formatDate(endMs, 'weekdayTime', language),
      })}
    >
      <Button
        variant="outline"
        label={t('dismiss', { ns: 'common' })}
        onPress={() => dispatch(setMonitoringGap(null))}
      />
    </Notice>
  );
}
