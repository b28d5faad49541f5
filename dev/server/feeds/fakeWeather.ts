import { LRUCache } from 'lru-cache';
import { FORECAST_DAY_COUNT, type PointForecast } from '../../../protocol/feeds/weather';
import {
  encodeWindGrid,
  type EncodedWindGrid,
  type WindRegion,
} from '../../../protocol/feeds/wind';
import { buildWindGrid } from '../../../server/feeds/wind/buildWindGrid';
import { listGridPoints, listValidTimesMs } from '../../../server/feeds/wind/windRegions';
import { createRange } from '../../../src/domain/arrays';
import type { Position } from '../../../src/domain/geodesy/position';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { computeFakeWind } from './fakeWindField';

/** As upstream, the wave model ends before the wind model does. */
const WAVE_HOUR_COUNT = 8 * 24;
const WAVE_LAG_MS = 2 * HOUR_MS;

/** The interiors of Arabia, Iran and the Sahara. */
const INLAND_AREAS = [
  { south: 19, north: 23.6, west: 43, east: 56 },
  { south: 23.6, north: 33, west: 39.5, east: 47.3 },
  { south: 30.5, north: 36, west: 50.5, east: 75 },
  { south: 12, north: 29, west: -8, east: 32 },
];

/** The world grid takes long enough to compute that it would slow every test. */
const gridCache = new LRUCache<string, EncodedWindGrid>({ max: 8 });

function isInland({ lat, lon }: Position): boolean {
  return INLAND_AREAS.some(
    area => lat >= area.south && lat <= area.north && lon >= area.west && lon <= area.east,
  );
}

function roundToTenth(value: number): number {
  return Number(value.toFixed(1));
}

function computeConditions(point: Position, timeMs: number): PointForecast['current'] {
  const { windKn, windFromDeg } = computeFakeWind(point, timeMs);
  const earlierWind = computeFakeWind(point, timeMs - WAVE_LAG_MS);
  // A fetch-limited sea: about 1.6 m at 20 kn and 3 m at 30 kn.
  const waveM = 0.1 + 0.0125 * earlierWind.windKn ** 1.6;
  const isAtSea = !isInland(point);
  return {
    timeMs,
    windKn: roundToTenth(windKn),
    gustKn: roundToTenth(1.3 * windKn + 1),
    windFromDeg: Math.round(windFromDeg),
    waveM: isAtSea ? roundToTenth(waveM) : null,
    waveFromDeg: isAtSea ? Math.round(earlierWind.windFromDeg) : null,
    wavePeriodS: isAtSea ? roundToTenth(1.5 + 3.2 * Math.sqrt(waveM)) : null,
    pressureHpa: roundToTenth(1012 + 0.3 * windKn),
    // A shamal raises dust.
    visibilityM: Math.max(2000, 24_000 - 700 * Math.round(windKn)),
  };
}

export function createFakeForecast(point: Position, nowMs: number): PointForecast {
  const startMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  const hours = createRange(FORECAST_DAY_COUNT * 24).map(index =>
    computeConditions(point, startMs + index * HOUR_MS),
  );
  return {
    ...point,
    fetchedAtMs: nowMs,
    current: computeConditions(point, nowMs),
    hourly: {
      startMs,
      windKn: hours.map(hour => hour.windKn),
      gustKn: hours.map(hour => hour.gustKn),
      windFromDeg: hours.map(hour => hour.windFromDeg),
      waveM: hours.map((hour, index) => (index < WAVE_HOUR_COUNT ? hour.waveM : null)),
    },
  };
}

function computeWindGrid(region: WindRegion, nowMs: number): EncodedWindGrid {
  const validTimesMs = listValidTimesMs(region, nowMs);
  const samples = listGridPoints(region).map(point =>
    validTimesMs.map(timeMs => computeFakeWind(point, timeMs)),
  );
  return encodeWindGrid(buildWindGrid(region, validTimesMs, samples), nowMs);
}

export function createFakeWindGrid(region: WindRegion, nowMs: number): EncodedWindGrid {
  const key = `${region}/${Math.floor(nowMs / HOUR_MS)}`;
  const grid = gridCache.get(key) ?? computeWindGrid(region, nowMs);
  gridCache.set(key, grid);
  return { ...grid, fetchedAtMs: nowMs };
}
