import { HOUR_MS } from '../../../src/domain/time';
import {
  WEATHER_FIELDS,
  type WeatherField,
  type WeatherGrid,
} from '../../../src/domain/weather/weatherGrid';
import type { LocationSeries } from './openMeteoQueries';

/** A limit can be exceeded between two valid times, so each takes the worst hour near it. */
const WORST_VALUE_SELECTORS: Partial<Record<WeatherField, typeof Math.max>> = {
  windKn: Math.max,
  gustKn: Math.max,
  waveM: Math.max,
  visibilityM: Math.min,
};

/** Sets one node of `grid` at every valid time from the hourly `series`. */
export function writeNodeSeries(
  grid: WeatherGrid,
  nodeIndex: number,
  series: LocationSeries,
): void {
  const { validTimesMs, fields, rowCount, columnCount } = grid;
  validTimesMs.forEach((timeMs, timeIndex) => {
    const hourIndex = series.timesMs.indexOf(timeMs);
    const getMidwayIndex = (neighbourMs = timeMs) =>
      Math.max(0, hourIndex + Math.trunc((neighbourMs - timeMs) / HOUR_MS / 2));
    const startIndex = getMidwayIndex(validTimesMs[timeIndex - 1]);
    const endIndex = getMidwayIndex(validTimesMs[timeIndex + 1]) + 1;

    for (const field of WEATHER_FIELDS) {
      const values = series[field] ?? [];
      const value = values[hourIndex] ?? null;
      if (value === null) continue;
      const selectWorstValue = WORST_VALUE_SELECTORS[field];
      fields[field][timeIndex * rowCount * columnCount + nodeIndex] = selectWorstValue
        ? selectWorstValue(...values.slice(startIndex, endIndex).filter(item => item !== null))
        : value;
    }
  });
}
