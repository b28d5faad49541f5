import { useTranslation } from 'react-i18next';
import type { Light } from '../../../../domain/lights/light';

/** Always in nautical miles, whatever the unit setting, because the rules and the exams use them. */
export function useRangeText({ rangeNm }: Light): string {
  const { t } = useTranslation(['lights', 'units']);
  return rangeNm === null ? t('noRange') : `${rangeNm} ${t('units:symbol.nm')}`;
}
