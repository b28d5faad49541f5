import { describeVisibleLights } from '../../../../../components/lights/describeLights';
import { describeVisibleHoists } from '../../../../../components/shapes/describeHoists';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { normalizeSignedAngle } from '../../../../../domain/geodesy/angles';
import { getAspect } from '../../../../../domain/lights/aspect';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { useBridgeSelector, useObservationText } from '../bridgeStore';

/** Describes every vessel in sight, all round, without naming its type. */
export function useViewDescription(): string {
  const visibility = useBridgeSelector(({ session }) => session.setup.visibility);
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

  function describeSighting(sighting: Sighting, headingDeg: number): string {
    const angleDeg = Math.round(normalizeSignedAngle(sighting.trueBearingDeg - headingDeg));
    const appearance = describeAppearance(sighting);
    if (appearance === '') return '';
    if (angleDeg === 0) return t('view.ahead', { appearance });
    return t(angleDeg < 0 ? 'view.port' : 'view.starboard', {
      angle: Math.abs(angleDeg),
      appearance,
    });
  }

  return useObservationText(({ sightings, frame }) => {
    const sentences = sightings
      .map(sighting => describeSighting(sighting, frame.own.headingDeg))
      .filter(Boolean);
    return [t('view.title'), ...(sentences.length > 0 ? sentences : [t('view.empty')])].join(' ');
  });
}
