import { retainGridWaves } from '../../../server/feeds/weather/retainGridWaves';
import { HOUR_MS } from '../../../src/domain/time';
import { WAVE_FIELDS } from '../../../src/domain/weather/weatherGrid';

/** Returns a grid of one node, fetched at its first valid time. */
function createGrid(validHours, waveValues) {
  return {
    rowCount: 1,
    columnCount: 1,
    fetchedAtMs: validHours[0] * HOUR_MS,
    validTimesMs: validHours.map(hour => hour * HOUR_MS),
    fields: Object.fromEntries(WAVE_FIELDS.map(field => [field, Float32Array.from(waveValues)])),
  };
}

test('retained waves end at the last time that had waves', () => {
  const grid = createGrid([2, 5], [NaN, NaN]);

  retainGridWaves(grid, createGrid([0, 3, 6], [1, 4, NaN]), [0]);

  expect([...grid.fields.waveM]).toEqual([3, NaN]);
});
