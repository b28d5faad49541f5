import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Attribution } from '../../../protocol/feeds/envelope';
import {
  decodeWeatherGrid,
  encodedWeatherGridSchema,
  type EncodedWeatherGrid,
} from '../../../protocol/feeds/weatherGrid';
import type { Forecast } from '../../domain/weather/conditions';
import type { ForecastSources } from '../../domain/weather/sampleForecast';
import { mapFields, type WeatherGrid } from '../../domain/weather/weatherGrid';
import { findRegion, type WeatherRegion } from '../../domain/weather/weatherRegions';
import type { AppThunk } from '../createAppStore';
import {
  removeCacheShards,
  setCacheShard,
  type CacheEntry,
  type FeedCacheState,
} from '../feeds/feedCacheSlice';
import { readCacheShard } from '../feeds/readCacheShard';
import { selectHasLockedData } from '../persistence/unloadedDataSelectors';
import { storedPointSchema, type StoredPoint } from './storedPoint';
import type { WeatherRequest } from './weatherRequest';

const PASSAGE_SHARD_PREFIX = 'passageWeather/';
/** Release 1.0 stored its wind grids and route forecasts under these ids. */
const OBSOLETE_SHARD_PATTERN = /Wind$|^routeWeather$/;

interface RegionalGrid extends WeatherGrid {
  region: WeatherRegion;
  /** The size of its download. */
  byteCount: number;
}

export interface CachedWeather extends ForecastSources {
  grids: RegionalGrid[];
  attribution: Attribution;
}

export function getGridShardId(region: WeatherRegion): string {
  return `weatherGrid/${region}`;
}

/** Each passage has its own shard, so viewing another never evicts its forecast. */
export function getPointShardId(passageId: string | null): string {
  return passageId === null ? 'pointWeather' : PASSAGE_SHARD_PREFIX + passageId;
}

function listPointShardIds({ points, passageId }: WeatherRequest): string[] {
  return points.length === 0 ? [] : [getPointShardId(passageId)];
}

/** Decodes each `entry` once. Throws if its samples are corrupt. */
export const decodeGridEntry = weakMapMemoize(
  (region: WeatherRegion, entry: CacheEntry<EncodedWeatherGrid>): RegionalGrid => ({
    ...decodeWeatherGrid(entry.payload),
    region,
    fetchedAtMs: entry.fetchedAtMs,
    byteCount: JSON.stringify(entry.payload).length,
  }),
);

// Only `loadWeather` and the downloads put a shard in memory, and both validate it.
export function findGridEntry(cache: FeedCacheState, region: WeatherRegion) {
  return cache[getGridShardId(region)]?.[0] as CacheEntry<EncodedWeatherGrid> | undefined;
}

export function listPointEntries(cache: FeedCacheState, request: WeatherRequest) {
  return listPointShardIds(request)
    .flatMap(shardId => (cache[shardId] ?? []) as CacheEntry<StoredPoint>[])
    .sort((left, right) => right.fetchedAtMs - left.fetchedAtMs);
}

export function needsWorldFallback({ regions, points }: WeatherRequest): boolean {
  return !regions.includes('world') && points.some(point => findRegion(point) === 'world');
}

function listReadRegions(request: WeatherRequest): WeatherRegion[] {
  return needsWorldFallback(request) ? [...request.regions, 'world'] : request.regions;
}

/** Returns the ids of the shards that can answer `request`. */
export function listShardIds(request: WeatherRequest): string[] {
  return [...listReadRegions(request).map(getGridShardId), ...listPointShardIds(request)];
}

function toForecast({ payload, fetchedAtMs }: CacheEntry<StoredPoint>): Forecast {
  const { lat, lon, hourly, waveLagMs = 0 } = payload;
  const series = mapFields(field => hourly[field] ?? []);
  return {
    lat,
    lon,
    fetchedAtMs: fetchedAtMs - waveLagMs,
    gridSpacingDeg: null,
    hourly: { ...hourly, ...series },
  };
}

/** Returns what is in memory for `request`, or undefined if that is nothing. */
export function readWeather(
  cache: FeedCacheState,
  request: WeatherRequest,
  presentHourMs: number,
): CachedWeather | undefined {
  const gridEntries = listReadRegions(request).flatMap(region => {
    const entry = findGridEntry(cache, region);
    return entry ? { region, entry } : [];
  });
  const pointEntries = listPointEntries(cache, request);
  const attribution = (gridEntries[0]?.entry ?? pointEntries[0])?.attribution;
  return (
    attribution && {
      attribution,
      presentHourMs,
      grids: gridEntries.map(({ region, entry }) => decodeGridEntry(region, entry)),
      points: pointEntries.map(toForecast),
    }
  );
}

function loadGrid(region: WeatherRegion): AppThunk<Promise<void>> {
  return async (dispatch, getState, { logger }) => {
    const shardId = getGridShardId(region);
    if (getState().feedCache[shardId] !== null) return;
    const [entry] = await dispatch(readCacheShard(shardId, encodedWeatherGridSchema));
    if (!entry || getState().feedCache[shardId] !== null) return;
    try {
      decodeGridEntry(region, entry);
      dispatch(setCacheShard({ shardId, entries: [entry] }));
    } catch (error) {
      logger.logError('weather.decodeCache', error);
    }
  };
}

function loadPoints(shardId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entries = await dispatch(readCacheShard(shardId, storedPointSchema));
    if (entries.length > 0 && getState().feedCache[shardId] === null) {
      dispatch(setCacheShard({ shardId, entries }));
    }
  };
}

/** Brings the stored shards of `request` into memory. Makes no request. */
export function loadWeather(request: WeatherRequest): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      ...listReadRegions(request).map(region => dispatch(loadGrid(region))),
      ...listPointShardIds(request).map(shardId => dispatch(loadPoints(shardId))),
    ]);
  };
}

/** Removes the forecasts of deleted passages, and the shards that nothing reads. */
export function pruneWeatherCache(): AppThunk {
  return (dispatch, getState) => {
    // A passage that has not loaded would count as deleted.
    if (selectHasLockedData(getState(), 'passages')) return;
    const { feedCache, passages, passageDrafts } = getState();
    const hasPassage = (passageId: string) => passageId in passages || passageId in passageDrafts;
    const unusedShardIds = Object.keys(feedCache).filter(shardId =>
      shardId.startsWith(PASSAGE_SHARD_PREFIX)
        ? !hasPassage(shardId.slice(PASSAGE_SHARD_PREFIX.length))
        : OBSOLETE_SHARD_PATTERN.test(shardId),
    );
    if (unusedShardIds.length > 0) dispatch(removeCacheShards(unusedShardIds));
  };
}
