import { createEmptyGrid } from '../../server/feeds/weather/createEmptyGrid';
import { toDegrees } from '../../src/domain/geodesy/angles';
import { HOUR_MS } from '../../src/domain/time';
import {
  createAtmosphereRaster,
  createAtmosphereStencil,
} from '../../src/domain/weather/atmosphereRaster';
import { listGridNodes, mapFields } from '../../src/domain/weather/weatherGrid';
import { computeRasterGeometry } from '../../src/domain/weather/weatherRaster';

const HOURS = [0, 3];

/** Returns a grid of the first three hours after the epoch, from `getValues({lat, lon, hour})`. */
export function createShortGrid(region, getValues) {
  const grid = createEmptyGrid(region, 0);
  const samples = HOURS.flatMap(hour =>
    listGridNodes(grid).map(node => getValues({ ...node, hour })),
  );
  return {
    ...grid,
    validTimesMs: HOURS.map(hour => hour * HOUR_MS),
    fields: mapFields(field => Float32Array.from(samples, sample => sample[field] ?? NaN)),
  };
}

/** `getWind({lat, lon})` returns the eastward and northward components. */
export function createWindRaster(region, getWind, bounds) {
  const grid = createShortGrid(region, node => {
    const [u, v] = getWind(node);
    return { windKn: Math.hypot(u, v), windFromDeg: toDegrees(Math.atan2(-u, -v)) };
  });
  const stencil = createAtmosphereStencil([grid], computeRasterGeometry(bounds));
  return createAtmosphereRaster(stencil, 'wind', 0);
}
