import { getItemAt } from '../../domain/arrays';
import type { Buoy, BuoyShape, LightRhythm } from '../../domain/buoys/buoy';
import { getLocalizedText, type Language } from '../../domain/language';
import { getTranslator } from '../../i18n/getTranslator';

/** Describes the shape, colours and topmark of `buoy`, without naming it. */
export function describeBuoy(
  buoy: Buoy,
  language: Language,
  shape: BuoyShape = getItemAt(buoy.shapes, 0),
): string {
  const t = getTranslator(language).getFixedT(language, 'buoys');
  return t('dayDescription', {
    shape: t(`shape.${shape}`),
    coloring: getLocalizedText(buoy, 'coloring', language),
    topmark: t(`topmark.${buoy.topmark}`),
  });
}

/** Describes the colour and timing of `rhythm`, without naming its mark. */
export function describeRhythm(rhythm: LightRhythm, language: Language): string {
  return getLocalizedText(rhythm, 'description', language);
}
