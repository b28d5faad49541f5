import type { Shape, ShapeRecord } from '../domain/shapes/shape';
import { createCatalog } from './createCatalog';
import { vesselCatalog } from './vessels';

export const shapeCatalog = createCatalog<Shape>('shape', () => {
  const records: ShapeRecord[] = require('../../generated/shapes.json');
  return records.map(record => ({ ...record, vessel: vesselCatalog.getById(record.vesselId) }));
});
