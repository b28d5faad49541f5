import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { formatClockTime } from '../../../domain/clockZone';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import { isMarkEstimated, type Incident } from '../../../domain/manOverboard/incident';
import { formatDate } from '../../../i18n/formatDate';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

/** The stored position and time, with any reason to doubt the position. */
export function MarkSummary({ timeMs, mark }: Incident) {
  const { t } = useTranslation(['manOverboard', 'ownPosition']);
  const { language } = useLanguage();
  const timeText = t('markTime', {
    time: formatDate(timeMs, 'time', language),
    utcTime: formatClockTime(timeMs, 0, 'minutes'),
  });

  function describeDoubt(): string | null {
    if (!mark) return t('noMarkHint');
    if (mark.isSuspect) return t('suspect');
    if (!isMarkEstimated(mark)) return null;
    const options = { smallestUnit: 'second', grammaticalCase: 'genitive' } as const;
    return t('estimated', { gap: formatTimeSpan(mark.gapMs, language, options) });
  }

  const doubt = describeDoubt();
  return (
    <View accessible>
      <AppText variant="heading">{mark ? formatPosition(mark, 3) : t('noMark')}</AppText>
      <AppText variant="caption" color="muted">
        {mark ? `${timeText} · ${t(`ownPosition:source.${mark.source}`)}` : timeText}
      </AppText>
      {doubt !== null && (
        <AppText variant="label" color="warning">
          {doubt}
        </AppText>
      )}
    </View>
  );
}
