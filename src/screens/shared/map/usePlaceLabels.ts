import { placeCatalog } from '../../../catalog/chart';
import { portCatalog } from '../../../catalog/ports';
import { getLocalizedText, type Language } from '../../../domain/language';
import type { Place } from '../../../domain/map/place';
import { getShortPortName } from '../../../domain/tides/port';
import { useLanguage } from '../../../i18n/useLanguage';
import type { MapLabel } from '../../../map/basemap/mapLabel';

/** A place is named once it is this many pixels long. */
const MIN_NAMED_LENGTHS: Record<Place['kind'], number> = { island: 12, land: 55, water: 55 };
/** A smaller island is named at the same scale as one of this size. */
const MIN_PLACE_SIZE_NM = 4;

const labelsByLanguage: Partial<Record<Language, MapLabel[]>> = {};

function listPlaceLabels(language: Language): MapLabel[] {
  return (labelsByLanguage[language] ??= [
    ...portCatalog.listAll().map(port => ({
      lat: port.lat,
      lon: port.lon,
      text: getShortPortName(port, language),
    })),
    ...[...placeCatalog.listAll()]
      .sort((left, right) => right.sizeNm - left.sizeNm)
      .map(place => ({
        lat: place.lat,
        lon: place.lon,
        text: getLocalizedText(place, 'name', language),
        kind: place.kind,
        maxNmPerPixel: Math.max(place.sizeNm, MIN_PLACE_SIZE_NM) / MIN_NAMED_LENGTHS[place.kind],
      })),
  ]);
}

/** The names of the ports, and then of seas, countries and islands. */
export function usePlaceLabels(): MapLabel[] {
  return listPlaceLabels(useLanguage().language);
}
