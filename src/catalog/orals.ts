import type { OralCard, OralCardSummary } from '../domain/oral/oralCard';
import { createCatalog } from './createCatalog';
import { createChunkedCatalog } from './createChunkedCatalog';

export const oralCardCatalog = createChunkedCatalog<OralCard>('oral card', () =>
  require('../../generated/oral-chunks.json'),
);

export const oralSummaryCatalog = createCatalog<OralCardSummary>('oral card', () =>
  require('../../generated/oral-summaries.json'),
);
