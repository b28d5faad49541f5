import type { CelestialBody } from '../../../../domain/celestial/body';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';

export function useBodyName(): (body: CelestialBody) => string {
  const { t } = useTranslation('celestial');
  const { getText } = useLanguage();
  return body => (typeof body === 'string' ? t(`body.${body}`) : getText(body, 'name'));
}
