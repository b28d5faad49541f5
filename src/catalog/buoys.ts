import type { Buoy } from '../domain/buoys/buoy';
import { createCatalog } from './createCatalog';

export const buoyCatalog = createCatalog<Buoy>('buoy', () => require('../../generated/buoys.json'));
