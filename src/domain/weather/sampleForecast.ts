import { computeDistanceNm } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import { memoizeByObject } from '../memoizeByObject';
import { HOUR_MS } from '../time';
import { getConditions, type Forecast } from './conditions';
import { sampleGrid } from './sampleGrid';
import { containsPosition, isGlobalGrid, type WeatherField, type WeatherGrid } from './weatherGrid';

/** A forecast this near describes the same waters. Adjacent 0.1° points are up to 8.5 NM apart. */
export const SAME_AREA_NM = 9;
/** A position is at most this far from the 0.1° point that it rounds to. */
const SAME_POINT_NM = 4.3;
/** A finer source that is older than a coarser one by more than this gives way to it. */
const MAX_AGE_DIFFERENCE_MS = 12 * HOUR_MS;
const MAX_CACHED_FORECAST_COUNT = 200;

/** The forecasts that the device holds. */
export interface ForecastSources {
  /** Finest first. */
  grids: readonly WeatherGrid[];
  points: readonly Forecast[];
  /** The start of the present hour. A source without it has expired. */
  presentHourMs: number;
}

export function findNearestForecast(
  forecasts: readonly Forecast[],
  position: Position,
  maxDistanceNm = Infinity,
): Forecast | undefined {
  return forecasts
    .map(forecast => ({ forecast, distanceNm: computeDistanceNm(forecast, position) }))
    .filter(({ distanceNm }) => distanceNm <= maxDistanceNm)
    .sort((left, right) => left.distanceNm - right.distanceNm)[0]?.forecast;
}

const getForecastCache = memoizeByObject<WeatherGrid, Map<string, Forecast>>(() => new Map());

/** The editor and the followed passage sample the same positions, at each opening and each hour. */
function getGridForecast(grid: WeatherGrid, position: Position, fields?: readonly WeatherField[]) {
  const forecasts = getForecastCache(grid);
  const key = [position.lat, position.lon, fields].join();
  const forecast = forecasts.get(key) ?? sampleGrid(grid, position, fields);
  if (forecasts.size >= MAX_CACHED_FORECAST_COUNT) forecasts.clear();
  forecasts.set(key, forecast);
  return forecast;
}

/** The wave model has no cell for some harbours. The grid then supplies the sea outside. */
function addGridWaves(point: Forecast, grid: WeatherGrid, position: Position): Forecast {
  if (point.hourly.waveM.some(value => value !== null)) return point;
  const { hourly, gridSpacingDeg } = getGridForecast(grid, position);
  if (hourly.waveM.every(value => value === null)) return point;
  const offset = (point.hourly.startMs - hourly.startMs) / HOUR_MS;
  const alignSeries = (values: (number | null)[]) =>
    point.hourly.windKn.map((_windKn, index) => values[index + offset] ?? null);
  return {
    ...point,
    gridSpacingDeg,
    fetchedAtMs: Math.min(point.fetchedAtMs, grid.fetchedAtMs),
    hourly: {
      ...point.hourly,
      waveM: alignSeries(hourly.waveM),
      waveFromDeg: alignSeries(hourly.waveFromDeg),
      wavePeriodS: alignSeries(hourly.wavePeriodS),
    },
  };
}

function sampleDetailedSources(
  { grids, points }: ForecastSources,
  position: Position,
  fields?: readonly WeatherField[],
): Forecast | undefined {
  const regionalGrids = grids.filter(
    grid => !isGlobalGrid(grid) && containsPosition(grid, position),
  );
  // A neighbouring point can lie across a peninsula, which a regional grid takes into account.
  const maxDistanceNm = regionalGrids.length > 0 ? SAME_POINT_NM : SAME_AREA_NM;
  const point = findNearestForecast(points, position, maxDistanceNm);
  const newestMs = Math.max(...regionalGrids.map(grid => grid.fetchedAtMs));
  const isRecent = (source: Forecast | WeatherGrid) =>
    source.fetchedAtMs >= newestMs - MAX_AGE_DIFFERENCE_MS;
  const grid = regionalGrids.find(isRecent);
  if (!grid) return point;
  return point && isRecent(point)
    ? addGridWaves(point, grid, position)
    : getGridForecast(grid, position, fields);
}

/**
 * Returns the best forecast for `position`: that of its own point, else the finest regional grid,
 * else the world grid. The result can have expired if nothing newer covers `position`. A grid is
 * sampled for `fields` only, if they are given.
 */
export function sampleForecast(
  sources: ForecastSources,
  position: Position,
  fields?: readonly WeatherField[],
): Forecast | undefined {
  const forecast = sampleDetailedSources(sources, position, fields);
  if (forecast && getConditions(forecast, sources.presentHourMs)) return forecast;
  const worldGrid = sources.grids.find(
    grid => isGlobalGrid(grid) && containsPosition(grid, position),
  );
  return worldGrid ? getGridForecast(worldGrid, position, fields) : forecast;
}
