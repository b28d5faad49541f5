import {
  averageDirections,
  averageMagnitudes,
  listTimeWeights,
} from '../../../src/domain/weather/interpolation';
import { WAVE_FIELDS, type WeatherGrid } from '../../../src/domain/weather/weatherGrid';

/** Copies the waves at `nodeIndices` from `previousGrid` to `grid`, at the times that both cover. */
export function retainGridWaves(
  grid: WeatherGrid,
  previousGrid: WeatherGrid,
  nodeIndices: readonly number[],
): void {
  const nodeCount = grid.rowCount * grid.columnCount;
  const waveLagMs = grid.fetchedAtMs - previousGrid.fetchedAtMs + (previousGrid.waveLagMs ?? 0);
  grid.validTimesMs.forEach((timeMs, timeIndex) => {
    const weights = listTimeWeights(previousGrid.validTimesMs, timeMs).map(({ index, weight }) => ({
      index: index * nodeCount,
      weight,
    }));
    if (weights.length === 0) return;
    for (const field of WAVE_FIELDS) {
      const averageValues = field === 'waveFromDeg' ? averageDirections : averageMagnitudes;
      const values = previousGrid.fields[field];
      for (const nodeIndex of nodeIndices) {
        // An average would skip the unknown value, and so extend the waves past their end.
        if (weights.some(({ index }) => Number.isNaN(values[index + nodeIndex]))) continue;
        const value = averageValues(values, weights, nodeIndex);
        grid.fields[field][timeIndex * nodeCount + nodeIndex] = value;
        grid.waveLagMs = waveLagMs;
      }
    }
  });
}
