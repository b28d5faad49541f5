import { createRange, getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import { memoizeByObject } from '../memoizeByObject';
import { HOUR_MS } from '../time';
import type { Forecast } from './conditions';
import {
  averageDirections,
  averageMagnitudes,
  listNodeWeights,
  listSeaWeights,
  listTimeWeights,
  type Weight,
} from './interpolation';
import {
  getOldestFetchMs,
  mapFields,
  toGridPoint,
  WAVE_FIELDS,
  WEATHER_FIELDS,
  type WeatherField,
  type WeatherGrid,
} from './weatherGrid';

/** The wind is weaker over land, so a position at sea takes it from sea nodes, like the waves. */
const WIND_FIELDS: WeatherField[] = ['windKn', 'windFromDeg', 'gustKn'];

/** Returns the time weights of each hour. Every position of a grid shares them. */
const listHourlyWeights = memoizeByObject((validTimesMs: number[]) => {
  const startMs = getItemAt(validTimesMs, 0);
  return createRange((Math.max(...validTimesMs) - startMs) / HOUR_MS + 1).map(hour =>
    listTimeWeights(validTimesMs, startMs + hour * HOUR_MS),
  );
});

/** Removes the error of 32-bit storage, which could put a value that is on a limit over it. */
function roundToHundredth(value: number): number {
  return Math.round(value * 100) / 100;
}

/**
 * Returns the hourly forecast at `position`, which is inside `grid`. Speed and direction are
 * interpolated separately, so a wind shift between two nodes does not read as a lull.
 */
export function sampleGrid(
  grid: WeatherGrid,
  position: Position,
  fields: readonly WeatherField[] = WEATHER_FIELDS,
): Forecast {
  const { validTimesMs } = grid;
  const point = toGridPoint(grid, position);
  const nodeWeights = listNodeWeights(grid, point);
  const seaWeights = listSeaWeights(grid, point);
  const startMs = getItemAt(validTimesMs, 0);
  const weightsByHour = listHourlyWeights(validTimesMs);

  function sampleField(field: WeatherField): (number | null)[] {
    if (!fields.includes(field)) return [];
    const averageValues = field.endsWith('Deg') ? averageDirections : averageMagnitudes;
    const isSeaField =
      WAVE_FIELDS.some(name => name === field) ||
      (WIND_FIELDS.includes(field) && seaWeights.length > 0);
    const weights = isSeaField ? seaWeights : nodeWeights;
    const values = validTimesMs.map((_timeMs, timeIndex) =>
      averageValues(grid.fields[field], weights, timeIndex * grid.rowCount * grid.columnCount),
    );
    const isUnknown = ({ index }: Weight) => Number.isNaN(values[index]);
    const hasUnknown = values.includes(NaN);
    return weightsByHour.map(timeWeights =>
      hasUnknown && timeWeights.some(isUnknown)
        ? null
        : roundToHundredth(averageValues(values, timeWeights)),
    );
  }

  return {
    lat: position.lat,
    lon: position.lon,
    fetchedAtMs: getOldestFetchMs(grid),
    gridSpacingDeg: grid.dLat,
    hourly: { startMs, ...mapFields(sampleField) },
  };
}
