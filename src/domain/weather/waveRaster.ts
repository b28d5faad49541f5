import type { WaveStencil } from './waveStencil';
import { createChannels, interpolateTime, type WeatherRaster } from './weatherRaster';

/** Extends the sea by one node under the land, so that its colour does not fade before the coast. */
function fillShore(values: Float32Array, { landIndices, geometry }: WaveStencil): void {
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
export function createWaveRaster(stencil: WaveStencil, timeMs: number): WeatherRaster {
  const { geometry, terms } = stencil;
  const totalWeights = new Float32Array(geometry.rowCount * geometry.columnCount);
  const { values, u, v } = createChannels(totalWeights.length, NaN);
  for (const { grid, usedNodes, rasterIndices, nodeIndices, weights } of terms) {
    if (weights.length === 0) continue;
    const {
      values: nodeValues,
      u: nodeU,
      v: nodeV,
    } = interpolateTime(grid, usedNodes, 'waves', timeMs);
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
