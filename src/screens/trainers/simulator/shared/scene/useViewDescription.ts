import { useTranslation } from 'react-i18next';
import { describeVisibleLights } from '../../../../../components/lights/describeLights';
import { describeVisibleHoists } from '../../../../../components/shapes/describeHoists';
import type { Conditions } from '../../../../../domain/encounters/scenario';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { normalizeSignedAngle } from '../../../../../domain/geodesy/angles';
import { getAspect } from '../../../../../domain/lights/aspect';

/** Describes every vessel in sight, all round, without naming its type. */
export function useViewDescription(
  sightings: readonly Sighting[],
  headingDeg: number,
  visibility: Conditions['visibility'],
): string {
  const { t } = useTranslation('simulator');
  const { t: translateLights } = useTranslation('lights');
  const { t: translateShapes } = useTranslation('shapes');

  function describeAppearance({ vessel, aspectDeg, isMakingWay }: Sighting): string {
    if (visibility === 'night')
      return describeVisibleLights(translateLights, vessel, aspectDeg, isMakingWay);
    return [
      t(vessel.group === 'sailing' ? 'view.sails' : 'view.hull'),
      describeVisibleHoists(translateShapes, vessel, aspectDeg),
      translateLights(`aspect.${getAspect(Math.round(aspectDeg))}`),
    ].join('. ');
  }

  const sentences = sightings.flatMap(sighting => {
    const angleDeg = Math.round(normalizeSignedAngle(sighting.trueBearingDeg - headingDeg));
    const appearance = describeAppearance(sighting);
    if (appearance === '') return [];
    if (angleDeg === 0) return t('view.ahead', { appearance });
    return t(angleDeg < 0 ? 'view.port' : 'view.starboard', {
      angle: Math.abs(angleDeg),
      appearance,
    });
  });
  return [t('view.title'), ...(sentences.length > 0 ? sentences : [t('view.empty')])].join(' ');
}
