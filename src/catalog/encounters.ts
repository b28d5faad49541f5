import type { Scenario } from '../domain/encounters/scenario';
import { createCatalog } from './createCatalog';

export const scenarioCatalog = createCatalog<Scenario>('scenario', () =>
  require('../../generated/encounters.json'),
);
