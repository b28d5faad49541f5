import type { OralCard } from '../domain/oral/oralCard';
import { createCatalog } from './createCatalog';

export const oralCardCatalog = createCatalog<OralCard>('oral card', () =>
  require('../../generated/orals.json'),
);
