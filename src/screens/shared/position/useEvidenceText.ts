import type { Evidence } from '../../../domain/interference/evidence';
import { useUnits } from '../../../hooks/useUnits';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

/** Returns a function that states one piece of evidence, by default in the device's time zone. */
export function useEvidenceText() {
  const { t } = useTranslation('interference');
  const { language } = useLanguage();
  const distance = useUnits('distance');
  const speed = useUnits('speed');
  const formatLocalTime = (timeMs: number) => formatDate(timeMs, 'time', language);

  return function describeEvidence(evidence: Evidence, formatTime = formatLocalTime): string {
    switch (evidence.kind) {
      case 'weakSignals':
        return t('evidence.weakSignals', {
          level: Math.round(evidence.levelDbHz),
          baseline: Math.round(evidence.baselineDbHz),
        });
      case 'unusedSatellites':
        return t('evidence.unusedSatellites', { inViewCount: evidence.inViewCount });
      case 'jump':
        return t('evidence.jump', {
          receiver: t(`receiver.${evidence.receiver}`),
          distance: distance.formatText(evidence.distanceNm, 1),
          time: formatTime(evidence.timeMs),
        });
      case 'onLand':
        return t('evidence.onLand', {
          receiver: t(`receiver.${evidence.receiver}`),
          speed: speed.formatText(evidence.speedKn, 0),
        });
      case 'disagreement':
        return t('evidence.disagreement', {
          distance: distance.formatText(evidence.distanceNm, 1),
        });
    }
  };
}
