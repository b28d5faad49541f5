import { useMemo } from 'react';
import type { Position } from '../../domain/geodesy/position';
import type { Forecast } from '../../domain/weather/conditions';
import { sampleForecast } from '../../domain/weather/sampleForecast';
import type { Provenance } from '../../store/feeds/feedResult';
import { buildPositionRequest } from '../../store/weather/weatherRequest';
import type { FeedState } from './useFeedQuery';
import { useWeather, type WeatherOptions } from './useWeather';

const ROUTE_FIELDS = ['windKn', 'waveM'] as const;

/** `fetchedAtMs` is that of the oldest forecast, and `gridSpacingDeg` that of the coarsest. */
export interface RouteWeather extends Provenance, Pick<Forecast, 'gridSpacingDeg'> {
  /** One for each position, with at least `ROUTE_FIELDS`. */
  forecasts: (Forecast | undefined)[];
}

/**
 * Samples the weather at `positions`, which must be memoized. Outside the regions each new position
 * costs upstream quota, so pass `isCacheOnly` until an edit has settled.
 */
export function useRouteWeather(
  passageId: string,
  positions: readonly Position[],
  options?: WeatherOptions,
): FeedState<RouteWeather> {
  const request = useMemo(() => buildPositionRequest(positions, passageId), [passageId, positions]);
  const { data: weather, refreshError, ...feed } = useWeather(request, options);
  const data = useMemo(() => {
    if (!weather) return undefined;
    const forecasts = positions.map(position => sampleForecast(weather, position, ROUTE_FIELDS));
    const knownForecasts = forecasts.filter(forecast => forecast !== undefined);
    if (knownForecasts.length === 0) return undefined;
    return {
      forecasts,
      attribution: weather.attribution,
      isCached: weather.isCached,
      fetchedAtMs: Math.min(...knownForecasts.map(forecast => forecast.fetchedAtMs)),
      gridSpacingDeg:
        Math.max(...knownForecasts.map(forecast => forecast.gridSpacingDeg ?? 0)) || null,
    };
  }, [positions, weather]);
  return { ...feed, data, error: data ? undefined : refreshError };
}
