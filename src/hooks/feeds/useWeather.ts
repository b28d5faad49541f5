import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { FeedErrorCode } from '../../store/feeds/feedResult';
import { refreshWeather } from '../../store/weather/refreshWeather';
import {
  listShardIds,
  loadWeather,
  readWeather,
  type CachedWeather,
} from '../../store/weather/weatherCache';
import type { WeatherRequest } from '../../store/weather/weatherRequest';
import { useIsOnline } from '../useIsOnline';
import { useIsScreenActive } from '../useIsScreenActive';
import { useNowMs } from '../useNowMs';
import { useAppDispatch, useAppSelector } from '../useStore';
import { RETRY_INTERVAL_MS, type FeedState } from './useFeedQuery';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export interface Weather extends CachedWeather {
  /** True if it could not be refreshed. */
  isCached: boolean;
}

export interface WeatherOptions {
  /** Reads what the device has, and makes no request. */
  isCacheOnly?: boolean;
}

/**
 * Returns the cached weather of `request` at once, and refreshes it while the screen is active.
 * `refreshError` is set even if the cache has answered.
 */
export function useWeather(
  latestRequest: WeatherRequest,
  { isCacheOnly = false }: WeatherOptions = {},
): FeedState<Weather> & { refreshError: FeedErrorCode | undefined } {
  const dispatch = useAppDispatch();
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const presentHourMs = Math.floor(useNowMs(MINUTE_MS) / HOUR_MS) * HOUR_MS;
  const requestJson = JSON.stringify(latestRequest);
  const request = useMemo((): WeatherRequest => JSON.parse(requestJson), [requestJson]);
  const [refetchCount, setRefetchCount] = useState(0);
  // Only a retry is shown as busy, so a refresh that changes nothing causes no render.
  const [isRetrying, setIsRetrying] = useState(false);
  const [errorCode, setErrorCode] = useState<FeedErrorCode>();

  useEffect(() => {
    if (isActive && isCacheOnly) void dispatch(loadWeather(request));
    if (!isActive || isCacheOnly) return undefined;
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout>;

    async function refreshCache() {
      const nextErrorCode = await dispatch(refreshWeather(request));
      if (!isCurrent) return;
      setIsRetrying(false);
      setErrorCode(nextErrorCode);
      const shouldRetry = nextErrorCode && nextErrorCode !== 'not_available';
      timer = setTimeout(refreshCache, shouldRetry ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS);
    }

    void refreshCache();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, isActive, isCacheOnly, isOnline, refetchCount, request]);

  const shards = useAppSelector(
    ({ feedCache }) =>
      Object.fromEntries(listShardIds(request).map(id => [id, feedCache[id] ?? null])),
    shallowEqual,
  );
  const isCached = !isOnline || (errorCode !== undefined && errorCode !== 'preparing');
  const data = useMemo(() => {
    const weather = readWeather(shards, request, presentHourMs);
    return weather && { ...weather, isCached };
  }, [isCached, presentHourMs, request, shards]);
  const refetch = useCallback(() => {
    setIsRetrying(true);
    setRefetchCount(count => count + 1);
  }, []);

  return {
    data,
    error: data ? undefined : errorCode,
    refreshError: errorCode,
    isFetching: isRetrying && !isCacheOnly,
    refetch,
  };
}
