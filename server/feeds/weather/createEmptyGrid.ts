import { decompressBytes } from '../../../src/domain/text/compression';
import { mapFields, type WeatherGrid } from '../../../src/domain/weather/weatherGrid';
import { REGION_GEOMETRIES, type WeatherRegion } from '../../../src/domain/weather/weatherRegions';
import { listValidTimesMs } from './regionSchedules';

/** Returns the grid of `region` with every value unknown. */
export function createEmptyGrid(region: WeatherRegion, fetchedAtMs: number): WeatherGrid {
  const seaMasks: Record<WeatherRegion, string> = require('../../../generated/sea-masks.json');
  const geometry = REGION_GEOMETRIES[region];
  const validTimesMs = listValidTimesMs(region, fetchedAtMs);
  const valueCount = validTimesMs.length * geometry.rowCount * geometry.columnCount;
  return {
    ...geometry,
    fetchedAtMs,
    validTimesMs,
    fields: mapFields(() => new Float32Array(valueCount).fill(NaN)),
    seaMask: decompressBytes(seaMasks[region]),
  };
}
