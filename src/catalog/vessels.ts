import { buildHull } from '../domain/lights/buildHull';
import { buildVessel } from '../domain/lights/buildVessel';
import type { HullRecord } from '../domain/lights/hull';
import type { VesselRecord } from '../domain/lights/vessel';
import { createCatalog } from './createCatalog';

const hullCatalog = createCatalog('hull', () => {
  const records: HullRecord[] = require('../../generated/hulls.json');
  return records.map(buildHull);
});

export const vesselCatalog = createCatalog('vessel', () => {
  const records: VesselRecord[] = require('../../generated/vessels.json');
  return records.map(record => buildVessel(record, hullCatalog.getById));
});
