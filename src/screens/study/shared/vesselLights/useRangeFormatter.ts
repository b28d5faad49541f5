import { useTranslation } from 'react-i18next';
import type { Light } from '../../../../domain/lights/light';
import { formatMeasure } from '../../../../i18n/formatMeasure';
import { useLanguage } from '../../../../i18n/useLanguage';

/** Always in nautical miles, whatever the unit setting, because the rules and the exams use them. */
export function useRangeFormatter(): (light: Light) => string {
  const { t } = useTranslation('lights');
  const { language } = useLanguage();
  return ({ rangeNm }) =>
    rangeNm === null ? t('noRange') : formatMeasure(rangeNm, 'nm', language, 'nominative');
}
