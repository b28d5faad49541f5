import { LRUCache } from 'lru-cache';
import { getPositionKey, listDistinctPositions } from '../../../protocol/feeds/coarsePositions';
import {
  POINT_REUSE_MS,
  ROUTE_REUSE_MS,
  type PointForecast,
} from '../../../protocol/feeds/weather';
import type { Position } from '../../../src/domain/geodesy/position';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import type { Clock } from '../../clock';
import type { WeatherSource } from '../FeedSources';
import { UpstreamError } from '../upstream/upstreamErrors';
import { downloadForecasts } from './downloadForecasts';
import { OPEN_METEO_ATTRIBUTION, type OpenMeteoClient } from './OpenMeteoClient';

const MAX_CACHED_POINT_COUNT = 2000;

const MAX_AGES_MS = { point: POINT_REUSE_MS, route: ROUTE_REUSE_MS };
const MAX_INCOMPLETE_AGE_MS = 10 * MINUTE_MS;
/** While upstream fails or the quota is exhausted, a forecast is served up to this age. */
const MAX_STALE_AGE_MS = 6 * HOUR_MS;

interface CacheEntry {
  forecast: PointForecast;
  isComplete: boolean;
}

function getPurpose(points: Position[]): keyof typeof MAX_AGES_MS {
  return points.length === 1 ? 'point' : 'route';
}

function omitOptionalSeries(forecast: PointForecast): PointForecast {
  const { startMs, windKn, gustKn, windFromDeg, waveM } = forecast.hourly;
  return { ...forecast, hourly: { startMs, windKn, gustKn, windFromDeg, waveM } };
}

/** The cache stays in memory, because its keys are users' positions. */
export function createWeatherSource(client: OpenMeteoClient, clock: Clock): WeatherSource {
  const cache = new LRUCache<string, CacheEntry>({ max: MAX_CACHED_POINT_COUNT });

  const getAgeMs = ({ forecast }: CacheEntry) => clock.getNowMs() - forecast.fetchedAtMs;

  function listOutdatedPoints(points: Position[]): Position[] {
    const maxAgeMs = MAX_AGES_MS[getPurpose(points)];
    return listDistinctPositions(points).filter(point => {
      const entry = cache.get(getPositionKey(point));
      return !entry || getAgeMs(entry) >= (entry.isComplete ? maxAgeMs : MAX_INCOMPLETE_AGE_MS);
    });
  }

  async function refreshCache(points: Position[], address: string): Promise<void> {
    const outdatedPoints = listOutdatedPoints(points);
    if (outdatedPoints.length === 0) return;
    const { forecasts, isComplete } = await downloadForecasts(
      client,
      outdatedPoints,
      { purpose: getPurpose(points), address },
      clock.getNowMs(),
    );
    for (const forecast of forecasts) cache.set(getPositionKey(forecast), { forecast, isComplete });
  }

  function findCachedForecast(point: Position): PointForecast | undefined {
    const entry = cache.get(getPositionKey(point));
    return entry && getAgeMs(entry) <= MAX_STALE_AGE_MS ? entry.forecast : undefined;
  }

  return {
    attribution: OPEN_METEO_ATTRIBUTION,
    async getForecasts(points, requester) {
      if (listOutdatedPoints(points).length > 0) {
        // The queue merges requests, because each finds the points of its predecessors in the cache.
        const download = client.queue.enqueueTask(requester, () =>
          refreshCache(points, requester.address),
        );
        await download.catch(error => {
          const canServeStale = error instanceof UpstreamError && points.every(findCachedForecast);
          if (!canServeStale) throw error;
        });
      }
      const forecasts = points.flatMap(point => findCachedForecast(point) ?? []);
      return getPurpose(points) === 'route' ? forecasts.map(omitOptionalSeries) : forecasts;
    },
    close: () => client.close(),
  };
}
