import type { Place, PortApproach } from '../domain/map/place';
import { createCatalog } from './createCatalog';

export const placeCatalog = createCatalog<Place>('place', () =>
  require('../../generated/places.json'),
);

/** One for each port, by the port's id. */
export const portApproachCatalog = createCatalog<PortApproach>('port approach', () =>
  require('../../generated/port-approaches.json'),
);
