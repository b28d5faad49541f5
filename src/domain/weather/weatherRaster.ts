import { toRadians } from '../geodesy/angles';
import { listTimeWeights } from './interpolation';
import type { RasterGeometry, RasterStencil } from './rasterStencil';
import type { WeatherField, WeatherGrid } from './weatherGrid';

export const WEATHER_LAYERS = ['wind', 'gusts', 'waves', 'pressure'] as const;

export type WeatherLayer = (typeof WEATHER_LAYERS)[number];

/** The speed of a wave group in knots is about 1.5 times its period in seconds. */
const LAYER_FIELDS = {
  wind: { value: 'windKn', speed: 'windKn', direction: 'windFromDeg', speedFactor: 1 },
  gusts: { value: 'gustKn', speed: 'windKn', direction: 'windFromDeg', speedFactor: 1 },
  waves: { value: 'waveM', speed: 'wavePeriodS', direction: 'waveFromDeg', speedFactor: 1.5 },
  pressure: { value: 'pressureHpa', speed: 'windKn', direction: 'windFromDeg', speedFactor: 1 },
} satisfies Record<WeatherLayer, Record<string, WeatherField | number>>;

/** One layer at one time, so that drawing needs no projection and no choice of grid. */
export interface WeatherRaster extends RasterGeometry {
  timeMs: number;
  /** The layer's quantity at each node. NaN means unknown. */
  values: Float32Array;
  /** The eastward and northward motion of the air or the waves, in knots. */
  u: Float32Array;
  v: Float32Array;
}

function createChannels(length: number) {
  return {
    values: new Float32Array(length),
    u: new Float32Array(length),
    v: new Float32Array(length),
  };
}

/** Returns the channels at every node of `grid`. `timeMs` is within its valid times. */
function interpolateTime(grid: WeatherGrid, layer: WeatherLayer, timeMs: number) {
  const { value, speed, direction, speedFactor } = LAYER_FIELDS[layer];
  const nodeCount = grid.rowCount * grid.columnCount;
  const { values, u, v } = createChannels(nodeCount);
  for (const { index: timeIndex, weight } of listTimeWeights(grid.validTimesMs, timeMs)) {
    for (let node = 0; node < nodeCount; node++) {
      const index = timeIndex * nodeCount + node;
      const speedKn = weight * speedFactor * (grid.fields[speed][index] ?? NaN);
      const fromRad = toRadians(grid.fields[direction][index] ?? NaN);
      values[node] = (values[node] ?? 0) + weight * (grid.fields[value][index] ?? NaN);
      u[node] = (u[node] ?? 0) - speedKn * Math.sin(fromRad);
      v[node] = (v[node] ?? 0) - speedKn * Math.cos(fromRad);
    }
  }
  return { values, u, v };
}

/** Extends the sea by one node under the land, so that its colour does not fade before the coast. */
function fillShore(values: Float32Array, { landIndices, geometry }: RasterStencil): void {
  const seaValues = values.slice();
  const rowStep = geometry.columnCount;
  const offsets = [1, rowStep, rowStep - 1, rowStep + 1].flatMap(offset => [offset, -offset]);
  for (const index of landIndices) {
    if (!Number.isNaN(values[index])) continue;
    const offset = offsets.find(step => Number.isFinite(seaValues[index + step])) ?? 0;
    values[index] = seaValues[index + offset] ?? NaN;
  }
}

/** `timeMs` is within the valid times of every grid of `stencil`. */
export function createWeatherRaster(
  stencil: RasterStencil,
  layer: WeatherLayer,
  timeMs: number,
): WeatherRaster {
  const { geometry, terms } = stencil;
  const totalWeights = new Float32Array(geometry.rowCount * geometry.columnCount);
  const { values, u, v } = createChannels(totalWeights.length);
  for (const { grid, rasterIndices, nodeIndices, weights } of terms) {
    if (weights.length === 0) continue;
    const nodes = interpolateTime(grid, layer, timeMs);
    for (let term = 0; term < weights.length; term++) {
      const node = nodeIndices[term] ?? 0;
      const value = nodes.values[node] ?? NaN;
      if (Number.isNaN(value)) continue;
      const index = rasterIndices[term] ?? 0;
      const weight = weights[term] ?? 0;
      totalWeights[index] = (totalWeights[index] ?? 0) + weight;
      values[index] = (values[index] ?? 0) + weight * value;
      u[index] = (u[index] ?? 0) + weight * (nodes.u[node] ?? NaN);
      v[index] = (v[index] ?? 0) + weight * (nodes.v[node] ?? NaN);
    }
  }
  const normalizeSum = (sum: number, index: number) => sum / (totalWeights[index] ?? 0);
  const means = values.map(normalizeSum);
  fillShore(means, stencil);
  return { ...geometry, timeMs, values: means, u: u.map(normalizeSum), v: v.map(normalizeSum) };
}
