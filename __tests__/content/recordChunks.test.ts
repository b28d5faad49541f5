import { readContentRecords } from '../../scripts/projectFiles';
import { drawingCatalog } from '../../src/catalog/drawings';
import { oralCardCatalog } from '../../src/catalog/orals';
import { questionCatalog } from '../../src/catalog/questions';
import { drawingSchema } from '../../src/domain/drawings/drawing';
import { oralCardSchema } from '../../src/domain/oral/oralCard';
import { questionSchema } from '../../src/domain/quiz/questionSchema';

test.each([
  ['question', questionCatalog, readContentRecords('questions', questionSchema)],
  ['oral card', oralCardCatalog, readContentRecords('orals', oralCardSchema)],
  ['drawing', drawingCatalog, readContentRecords('drawings', drawingSchema)],
])('every %s decompresses to its source', (_kind, catalog, records) => {
  expect(records.map(({ id }) => catalog.getById(id))).toEqual(records);
});
