import type { Port } from '../domain/tides/port';
import { createCatalog } from './createCatalog';

/** The tide ports, ordered by region and then by id. */
export const portCatalog = createCatalog<Port>('port', () => require('../../generated/ports.json'));
