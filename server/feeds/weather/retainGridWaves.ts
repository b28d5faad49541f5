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
    for (const field of WAVE_FIELDS) {
      const averageValues = field === 'waveFromDeg' ? averageDirections : averageMagnitudes;
      for (const nodeIndex of nodeIndices) {
        const value = averageValues(previousGrid.fields[field], weights, nodeIndex);
        if (Number.isNaN(value)) continue;
        grid.fields[field][timeIndex * nodeCount + nodeIndex] = value;
        grid.waveLagMs = waveLagMs;
      }
    }
  });
}
