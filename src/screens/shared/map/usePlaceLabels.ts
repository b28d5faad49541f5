import { useMemo } from 'react';
import { placeCatalog } from '../../../catalog/chart';
import { portCatalog } from '../../../catalog/ports';
import type { Place } from '../../../domain/map/place';
import { useLanguage } from '../../../i18n/useLanguage';
import type { MapLabel } from '../../../map/basemap/mapLabel';

const ALTERNATIVE_NAME_PATTERN = / \(.*\)/;
/** A place is named once it is this many pixels long. */
const MIN_NAMED_LENGTHS: Record<Place['kind'], number> = { island: 12, land: 55, water: 55 };
/** A smaller island is named at the same scale as one of this size. */
const MIN_PLACE_SIZE_NM = 4;

/** The names of the ports, and then of seas, countries and islands. */
export function usePlaceLabels(): MapLabel[] {
  const { getText } = useLanguage();
  return useMemo(
    () => [
      ...portCatalog.listAll().map(port => ({
        lat: port.lat,
        lon: port.lon,
        text: getText(port, 'name').replace(ALTERNATIVE_NAME_PATTERN, ''),
      })),
      ...[...placeCatalog.listAll()]
        .sort((left, right) => right.sizeNm - left.sizeNm)
        .map(place => ({
          lat: place.lat,
          lon: place.lon,
          text: getText(place, 'name'),
          kind: place.kind,
          maxNmPerPixel: Math.max(place.sizeNm, MIN_PLACE_SIZE_NM) / MIN_NAMED_LENGTHS[place.kind],
        })),
    ],
    [getText],
  );
}
