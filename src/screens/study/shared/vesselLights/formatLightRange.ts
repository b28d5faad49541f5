import type { Language } from '../../../../domain/language';
import type { Light } from '../../../../domain/lights/light';
import { formatMeasure } from '../../../../i18n/formatMeasure';
import { getTranslator } from '../../../../i18n/getTranslator';

/** Always in nautical miles, whatever the unit setting, because the rules and the exams use them. */
export function formatLightRange({ rangeNm }: Light, language: Language): string {
  return rangeNm === null
    ? getTranslator(language).t('noRange', { ns: 'lights' })
    : formatMeasure(rangeNm, 'nm', language, 'nominative');
}
