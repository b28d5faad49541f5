import type { TFunction } from 'i18next';
import { createProjector } from '../../domain/lights/projection';
import type { Vessel } from '../../domain/lights/vessel';
import type { ShapeForm } from '../../domain/shapes/shapeForm';
import { capitalizeText } from '../../domain/text/capitalizeText';

/** Only the signal of Rule 27(f) has this many separate balls. An anchor ball can accompany it. */
const TRIANGLE_BALL_COUNT = 3;

/** Describes only what is seen, such as "Ball over ball". `hoists` run from left to right. */
export function describeHoists(
  t: TFunction<'shapes'>,
  hoists: readonly { forms: readonly ShapeForm[] }[],
): string {
  if (hoists.length === 0) return t('noShape');
  const ballCount = hoists.filter(({ forms }) => forms.length === 1 && forms[0] === 'ball').length;
  if (ballCount === TRIANGLE_BALL_COUNT) return t('ballTriangle');
  if (ballCount > TRIANGLE_BALL_COUNT) return t('ballTriangleAndBall');
  const text = hoists
    .map(({ forms }) => forms.map(form => t(`form.${form}`)).join(t('verticalSeparator')))
    .join(t('hoistSeparator'));
  return hoists.length > 1 ? t('leftToRight', { hoists: text }) : capitalizeText(text);
}

/** Describes a vessel's shapes in the order in which they appear from `bearingDeg`. */
export function describeVisibleHoists(
  t: TFunction<'shapes'>,
  vessel: Pick<Vessel, 'hoists'>,
  bearingDeg: number,
): string {
  const projectPoint = createProjector(bearingDeg);
  const hoists = [...vessel.hoists].sort(
    (left, right) => projectPoint(left).rightM - projectPoint(right).rightM,
  );
  return describeHoists(t, hoists);
}
