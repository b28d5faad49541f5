import { toRadians } from '../geodesy/angles';
import { listTimeWeights } from './interpolation';
import type { GridTerms, RasterGeometry, RasterStencil } from './rasterStencil';
import type { WeatherField } from './weatherGrid';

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

function createChannels(length: number, initialValue: number) {
  return {
    values: new Float32Array(length).fill(initialValue),
    u: new Float32Array(length).fill(initialValue),
    v: new Float32Array(length).fill(initialValue),
  };
}

/** Returns the channels at the `usedNodes` of `grid`. `timeMs` is within its valid times. */
function interpolateTime({ grid, usedNodes }: GridTerms, layer: WeatherLayer, timeMs: number) {
  const { value, speed, direction, speedFactor } = LAYER_FIELDS[layer];
  const { [value]: gridValues, [speed]: gridSpeeds, [direction]: gridDirections } = grid.fields;
  const nodeCount = grid.rowCount * grid.columnCount;
  const { values, u, v } = createChannels(nodeCount, 0);
  for (const { index: timeIndex, weight } of listTimeWeights(grid.validTimesMs, timeMs)) {
    for (const node of usedNodes) {
      const index = timeIndex * nodeCount + node;
      const speedKn = weight * speedFactor * (gridSpeeds[index] ?? NaN);
      const fromRad = toRadians(gridDirections[index] ?? NaN);
      values[node] = (values[node] ?? 0) + weight * (gridValues[index] ?? NaN);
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
  const { values, u, v } = createChannels(totalWeights.length, NaN);
  for (const gridTerms of terms) {
    const { rasterIndices, nodeIndices, weights } = gridTerms;
    if (weights.length === 0) continue;
    const { values: nodeValues, u: nodeU, v: nodeV } = interpolateTime(gridTerms, layer, timeMs);
    // The terms of one raster node are adjacent. They update its mean over the finer grids.
    for (let term = 0; term < weights.length;) {
      const index = rasterIndices[term] ?? 0;
      let totalWeight = totalWeights[index] ?? 0;
      let valueSum = totalWeight && totalWeight * (values[index] ?? 0);
      let uSum = totalWeight && totalWeight * (u[index] ?? 0);
      let vSum = totalWeight && totalWeight * (v[index] ?? 0);
      for (; rasterIndices[term] === index; term++) {
        const node = nodeIndices[term] ?? 0;
        const value = nodeValues[node] ?? NaN;
        // Every quantity is non-negative, so this skips NaN without a call.
        if (!(value >= 0)) continue;
        const weight = weights[term] ?? 0;
        totalWeight += weight;
        valueSum += weight * value;
        uSum += weight * (nodeU[node] ?? NaN);
        vSum += weight * (nodeV[node] ?? NaN);
      }
      totalWeights[index] = totalWeight;
      values[index] = valueSum / totalWeight;
      u[index] = uSum / totalWeight;
      v[index] = vSum / totalWeight;
    }
  }
  fillShore(values, stencil);
  return { ...geometry, timeMs, values, u, v };
}
