import {
  getPositionKey,
  listDistinctPositions,
  roundToWeatherPoint,
} from '../../../protocol/feeds/coarsePositions';
import { WEATHER_FEED } from '../../../protocol/feeds/feeds';
import {
  MAX_WEATHER_POINT_COUNT,
  pointForecastSchema,
  type PointForecast,
} from '../../../protocol/feeds/weather';
import { computeDistanceNm } from '../../domain/geodesy/greatCircle';
import type { Position } from '../../domain/geodesy/position';
import { setCacheShard, type CacheEntry } from './feedCacheSlice';
import { mergeProvenance, type FeedResult, type Provenance } from './feedResult';
import { readCacheShard, type FeedThunk } from './readCacheShard';
import { requestFeed } from './requestFeed';

/** A forecast this near describes the same waters. Adjacent 0.1° points are up to 8.5 NM apart. */
export const SAME_AREA_NM = 9;

/** Routes have their own shard, so that planning never evicts the local forecast. */
const MAX_ENTRY_COUNTS = { pointWeather: 10, routeWeather: 2 * MAX_WEATHER_POINT_COUNT };

const EMPTY_RESPONSE = { ok: false, errorCode: 'service_failed' } as const;

export type ForecastEntry = CacheEntry<PointForecast>;

export interface PointWeather extends Provenance {
  /** From the cache, this is the nearest stored forecast, however far away it is. */
  forecast: PointForecast;
}

export interface RouteWeather extends Provenance {
  /** One for each requested position, in order. Null means that it has no forecast. */
  forecasts: (PointForecast | null)[];
}

function downloadForecasts(
  points: Position[],
  shardId: keyof typeof MAX_ENTRY_COUNTS,
): FeedThunk<FeedResult<ForecastEntry[]>> {
  return async (dispatch, _getState, services) => {
    const result = await requestFeed(services, WEATHER_FEED, { points });
    if (!result.ok) return result;
    const { payload: forecasts, attribution, clockOffsetMs } = result.value;
    const keys = points.map(getPositionKey);
    if (forecasts.map(getPositionKey).join() !== keys.join()) {
      services.logger.logError(
        'feeds.weather',
        new Error('The response is not for the requested points'),
      );
      return { ok: false, errorCode: 'service_failed' };
    }

    const newEntries = forecasts.map(payload => ({
      payload,
      attribution,
      fetchedAtMs: payload.fetchedAtMs + clockOffsetMs,
    }));
    const oldEntries = await dispatch(readCacheShard(shardId, pointForecastSchema));
    const otherEntries = oldEntries.filter(entry => !keys.includes(getPositionKey(entry.payload)));
    const entries = [...newEntries, ...otherEntries].slice(0, MAX_ENTRY_COUNTS[shardId]);
    dispatch(setCacheShard({ shardId, entries }));
    return { ok: true, value: newEntries };
  };
}

/** Returns every cached forecast, newest first. */
function readCachedForecasts(): FeedThunk<ForecastEntry[]> {
  return async dispatch => {
    const shards = await Promise.all(
      Object.keys(MAX_ENTRY_COUNTS).map(shardId =>
        dispatch(readCacheShard(shardId, pointForecastSchema)),
      ),
    );
    return shards.flat().sort((left, right) => right.fetchedAtMs - left.fetchedAtMs);
  };
}

/** Returns the nearest entry within `maxDistanceNm`, and the first of several equally near. */
function findNearestEntry(
  entries: ForecastEntry[],
  point: Position,
  maxDistanceNm: number,
): ForecastEntry | undefined {
  return entries
    .map(entry => ({ entry, distanceNm: computeDistanceNm(entry.payload, point) }))
    .filter(({ distanceNm }) => distanceNm <= maxDistanceNm)
    .sort((left, right) => left.distanceNm - right.distanceNm)[0]?.entry;
}

function findSameAreaEntry(entries: ForecastEntry[], point: Position): ForecastEntry | undefined {
  return entries.find(({ payload }) => computeDistanceNm(payload, point) <= SAME_AREA_NM);
}

/** Returns the newest cached forecast of the area of `position`. Makes no request. */
export function readAreaForecast(position: Position): FeedThunk<ForecastEntry | undefined> {
  return async dispatch =>
    findSameAreaEntry(await dispatch(readCachedForecasts()), roundToWeatherPoint(position));
}

/** Falls back to the newest cached forecast of the same area, or else to the nearest one. */
export function fetchPointWeather(position: Position): FeedThunk<FeedResult<PointWeather>> {
  return async dispatch => {
    const point = roundToWeatherPoint(position);
    const result = await dispatch(downloadForecasts([point], 'pointWeather'));
    const entries = result.ok ? result.value : await dispatch(readCachedForecasts());
    const entry = findSameAreaEntry(entries, point) ?? findNearestEntry(entries, point, Infinity);
    if (!entry) return result.ok ? EMPTY_RESPONSE : result;
    const { payload: forecast, ...provenance } = entry;
    return { ok: true, value: { forecast, ...provenance, isCached: !result.ok } };
  };
}

/**
 * Makes one request for the first `MAX_WEATHER_POINT_COUNT` distinct 0.1° points of `positions`,
 * which must not be empty. Falls back to cached forecasts of the same areas.
 */
export function fetchRouteWeather(positions: Position[]): FeedThunk<FeedResult<RouteWeather>> {
  return async dispatch => {
    const points = positions.map(roundToWeatherPoint);
    const requestedPoints = listDistinctPositions(points).slice(0, MAX_WEATHER_POINT_COUNT);
    const result = await dispatch(downloadForecasts(requestedPoints, 'routeWeather'));
    const cachedEntries = result.ok ? [] : await dispatch(readCachedForecasts());
    const entries = result.ok
      ? result.value
      : requestedPoints.map(point => findNearestEntry(cachedEntries, point, SAME_AREA_NM));

    const provenance = mergeProvenance(
      entries.flatMap(entry => (entry ? { ...entry, isCached: !result.ok } : [])),
    );
    if (!provenance) return result.ok ? EMPTY_RESPONSE : result;
    const keys = requestedPoints.map(getPositionKey);
    const forecasts = points.map(
      point => entries[keys.indexOf(getPositionKey(point))]?.payload ?? null,
    );
    return { ok: true, value: { forecasts, ...provenance } };
  };
}
