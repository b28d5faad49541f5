import type { TFunction } from 'i18next';
import type { ShapeForm } from '../../domain/shapes/shapeForm';
import { capitalizeText } from '../../domain/text/capitalizeText';

/** Describes only what is seen, such as "Ball over ball". `hoists` run from left to right. */
export function describeHoists(
  t: TFunction<'shapes'>,
  hoists: readonly { forms: readonly ShapeForm[] }[],
): string {
  if (hoists.length === 0) return t('noShape');
  const text = hoists
    .map(({ forms }) => forms.map(form => t(`form.${form}`)).join(t('verticalSeparator')))
    .join(t('hoistSeparator'));
  return hoists.length > 1 ? t('leftToRight', { hoists: text }) : capitalizeText(text);
}
