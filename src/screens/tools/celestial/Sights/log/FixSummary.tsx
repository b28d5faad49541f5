import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import type { ReducedRound } from '../../../../../domain/celestial/fix/reduceRound';
import { MIN_CUT_DEG } from '../../../../../domain/celestial/fix/solveFix';
import {
  formatClockOffset,
  formatClockTime,
  getClockDate,
  type ClockZone,
} from '../../../../../domain/clockZone';
import { formatCoordinate, formatPosition } from '../../../../../domain/geodesy/formatPosition';
import type { Motion } from '../../../../../domain/location/deadReckoning';
import { useUnits } from '../../../../../hooks/useUnits';
import { formatDate } from '../../../../../i18n/formatDate';
import { useLanguage } from '../../../../../i18n/useLanguage';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { useRoundWarning } from './useRoundWarning';

interface FixSummaryProps {
  round: ReducedRound | null;
  motion: Motion | null;
  zone: ClockZone;
}

/** The result so far, which the resting sheet shows: a fix, a latitude, or what is still needed. */
export const FixSummary = memo(function FixSummary({ round, motion, zone }: FixSummaryProps) {
  const { t } = useTranslation('starFix');
  const { language } = useLanguage();
  const distanceUnits = useUnits('distance');
  const warning = useRoundWarning(round, zone);
  if (!round) {
    return (
      <View accessible>
        <AppText variant="heading">{t('noSights')}</AppText>
        <AppText variant="caption" color="muted">
          {t('noSightsHint')}
        </AppText>
      </View>
    );
  }

  const { timeMs, fix, sights } = round;
  const latDeg = sights.filter(({ sight }) => !sight.isExcluded).at(-1)?.reduction.latDeg ?? null;
  const timeTexts = {
    time: formatClockTime(timeMs, zone, 'minutes'),
    date: formatDate(getClockDate(timeMs, zone), 'weekdayDate', language),
    zone: formatClockOffset(timeMs, zone),
  };

  function describeResult() {
    if (fix) {
      const detail = t('accuracy', { distance: distanceUnits.formatText(fix.accuracyNm, 1) });
      return { label: t('fixAt', timeTexts), value: formatPosition(fix.position), detail };
    }
    const detail = t('noFixHint', { minCutDeg: MIN_CUT_DEG });
    return latDeg === null
      ? { label: t('sightAt', timeTexts), value: t('noFix'), detail }
      : { label: t('latitudeAt', timeTexts), value: formatCoordinate(latDeg, 'lat'), detail };
  }

  const { label, value, detail } = describeResult();
  const isDoubtful = warning !== null || (fix !== null && motion === null);
  return (
    <View accessible>
      <AppText variant="caption" weight="semibold" color="muted">
        {label}
      </AppText>
      <AppText variant="title" isCompact>
        {value}
      </AppText>
      <AppText variant="caption" color={isDoubtful ? 'warning' : 'muted'}>
        {isDoubtful ? t('doubtful') : detail}
      </AppText>
    </View>
  );
});
