import { createFakeForecast, createFakeGrid } from '../../dev/server/feeds/fakeWeather';
import { decodeWeatherGrid } from '../../protocol/feeds/weatherGrid';
import { HOUR_MS } from '../../src/domain/time';
import { createFeedServices } from './feeds';

export const MUSCAT = { lat: 23.627, lon: 58.565 };
export const REQUESTER = { address: '192.0.2.1', signal: new AbortController().signal };

const DEFAULT_VALUES = {
  windKn: 19,
  gustKn: 26,
  windFromDeg: 315,
  waveM: 1.4,
  waveFromDeg: 315,
  wavePeriodS: 5,
  pressureHpa: 1015,
  visibilityM: 20_000,
};

/** Force 5 everywhere, changed by `getChanges(timeMs, point)`. */
function createModel(getChanges) {
  return getChanges
    ? (point, timeMs) => ({ ...DEFAULT_VALUES, ...getChanges(timeMs, point) })
    : () => DEFAULT_VALUES;
}

export function createForecast(point, nowMs, getChanges) {
  return { ...createFakeForecast(point, nowMs, createModel(getChanges)), gridSpacingDeg: null };
}

export function createGrid(region, nowMs, getChanges) {
  return decodeWeatherGrid(createFakeGrid(region, nowMs, createModel(getChanges)));
}

/** The grids are renewed each hour. */
export function createWeatherServices(getChanges, overrides = {}) {
  const gridsByKey = {};
  const getForecasts = async points =>
    points.map(point => createForecast(point, Date.now(), getChanges));
  async function getGrid(region) {
    const key = `${region}/${Math.floor(Date.now() / HOUR_MS)}`;
    gridsByKey[key] ??= createFakeGrid(region, Date.now(), createModel(getChanges));
    return gridsByKey[key];
  }
  return createFeedServices({ weather: { getForecasts }, weatherGrid: { getGrid }, ...overrides });
}
