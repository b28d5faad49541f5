import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { SUPPORTED_YEARS } from '../../../../domain/celestial/observation';

export function UnsupportedDateNotice() {
  const { t } = useTranslation('celestial');
  return <Notice tone="warning" title={t('unsupportedDate', SUPPORTED_YEARS)} />;
}
