import { LRUCache } from 'lru-cache';
import { FORECAST_DAY_COUNT, type PointForecast } from '../../../protocol/feeds/weather';
import { encodeWeatherGrid, type EncodedWeatherGrid } from '../../../protocol/feeds/weatherGrid';
import { createEmptyGrid } from '../../../server/feeds/weather/createEmptyGrid';
import { createRange } from '../../../src/domain/arrays';
import type { Position } from '../../../src/domain/geodesy/position';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { isAtSea } from '../../../src/domain/weather/seaMask';
import { MAX_VISIBILITY_M } from '../../../src/domain/weather/visibility';
import {
  ATMOSPHERE_FIELDS,
  listGridNodes,
  mapFields,
  toGridPoint,
  WAVE_FIELDS,
  WEATHER_FIELDS,
  type WeatherField,
} from '../../../src/domain/weather/weatherGrid';
import type { WeatherRegion } from '../../../src/domain/weather/weatherRegions';
import { computeFakeAtmosphere } from './fakeAtmosphere';

/** As upstream, the wave model ends before the wind model does. */
const WAVE_HOUR_COUNT = 8 * 24;

/** The interiors of Arabia, Iran and the Sahara. */
const INLAND_AREAS = [
  { south: 19, north: 23.6, west: 43, east: 56 },
  { south: 23.6, north: 33, west: 39.5, east: 47.3 },
  { south: 30.5, north: 36, west: 50.5, east: 75 },
  { south: 12, north: 29, west: -8, east: 32 },
];

type WeatherModel = (point: Position, timeMs: number) => Record<WeatherField, number | null>;

function isInland({ lat, lon }: Position): boolean {
  return INLAND_AREAS.some(
    area => lat >= area.south && lat <= area.north && lon >= area.west && lon <= area.east,
  );
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

const computeFakeValues: WeatherModel = (point, timeMs) => {
  const { windKn, windFromDeg, pressureHpa } = computeFakeAtmosphere(point, timeMs);
  // A fetch-limited sea: about 1.6 m at 20 kn and 3 m at 30 kn.
  const waveM = 0.1 + 0.0125 * windKn ** 1.6;
  const hasWaves = !isInland(point);
  return {
    windKn: roundToTenth(windKn),
    gustKn: roundToTenth(1.3 * windKn + 1),
    windFromDeg: Math.round(windFromDeg),
    waveM: hasWaves ? roundToTenth(waveM) : null,
    waveFromDeg: hasWaves ? Math.round(windFromDeg) : null,
    wavePeriodS: hasWaves ? roundToTenth(1.5 + 3.2 * Math.sqrt(waveM)) : null,
    pressureHpa: roundToTenth(pressureHpa),
    // A shamal raises dust.
    visibilityM: Math.max(2000, MAX_VISIBILITY_M - 700 * Math.round(windKn)),
  };
};

export function createFakeForecast(
  point: Position,
  nowMs: number,
  computeValues = computeFakeValues,
): PointForecast {
  const startMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  const hours = createRange(FORECAST_DAY_COUNT * 24).map(index =>
    computeValues(point, startMs + index * HOUR_MS),
  );
  const hourly = mapFields(field => hours.map(hour => hour[field]));
  for (const field of WAVE_FIELDS) hourly[field].fill(null, WAVE_HOUR_COUNT);
  return {
    ...point,
    fetchedAtMs: nowMs,
    current: { timeMs: nowMs, ...computeValues(point, nowMs) },
    hourly: { startMs, ...hourly },
  };
}

export function createFakeGrid(
  region: WeatherRegion,
  fetchedAtMs: number,
  computeValues = computeFakeValues,
): EncodedWeatherGrid {
  const grid = createEmptyGrid(region, fetchedAtMs);
  const nodes = listGridNodes(grid);
  nodes.forEach((node, nodeIndex) => {
    const { row, column } = toGridPoint(grid, node);
    const fields = isAtSea(grid, row, column) ? WEATHER_FIELDS : ATMOSPHERE_FIELDS;
    grid.validTimesMs.forEach((timeMs, timeIndex) => {
      const values = computeValues(node, timeMs);
      const index = timeIndex * nodes.length + nodeIndex;
      for (const field of fields) grid.fields[field][index] = values[field] ?? NaN;
    });
  });
  return encodeWeatherGrid(grid);
}

/** A grid takes long enough to compute that it would slow every test. */
const gridCache = new LRUCache<string, EncodedWeatherGrid>({ max: 8 });

/** The fake model runs at the start of each hour. */
export function getLatestFakeGrid(region: WeatherRegion, nowMs: number): EncodedWeatherGrid {
  const fetchedAtMs = nowMs - (nowMs % HOUR_MS);
  const key = `${region}/${fetchedAtMs}`;
  const grid = gridCache.get(key) ?? createFakeGrid(region, fetchedAtMs);
  gridCache.set(key, grid);
  return grid;
}
