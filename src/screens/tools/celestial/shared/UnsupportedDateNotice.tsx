import { Notice } from '../../../../components/common/Notice';
import { SUPPORTED_YEARS } from '../../../../domain/celestial/observation';
import { useTranslation } from '../../../../i18n/useTranslation';

export function UnsupportedDateNotice() {
  const { t } = useTranslation('celestial');
  return <Notice tone="warning" title={t('unsupportedDate', SUPPORTED_YEARS)} />;
}
