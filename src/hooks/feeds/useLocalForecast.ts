import { useMemo } from 'react';
import { roundToWeatherPoint } from '../../../protocol/feeds/coarsePositions';
import type { Position } from '../../domain/geodesy/position';
import type { Forecast } from '../../domain/weather/conditions';
import { findNearestForecast, sampleForecast } from '../../domain/weather/sampleForecast';
import type { Provenance } from '../../store/feeds/feedResult';
import { buildLocalRequest } from '../../store/weather/weatherRequest';
import type { FeedState } from './useFeedQuery';
import { useWeather, type WeatherOptions } from './useWeather';

/**
 * Returns the forecast at `position`. If a refresh fails and nothing covers `position`, it returns
 * the nearest stored point forecast, however far away. With `isCacheOnly`, it never does.
 */
export function useLocalForecast(
  position: Position,
  { isCacheOnly = false }: WeatherOptions = {},
): FeedState<Forecast & Provenance> {
  const { lat, lon } = roundToWeatherPoint(position);
  const {
    data: weather,
    refreshError,
    ...feed
  } = useWeather(buildLocalRequest({ lat, lon }), { isCacheOnly });
  const data = useMemo(() => {
    if (!weather) return undefined;
    const { attribution, isCached, points } = weather;
    const fallbackPoints = isCached && !isCacheOnly ? points : [];
    const forecast =
      sampleForecast(weather, { lat, lon }) ?? findNearestForecast(fallbackPoints, { lat, lon });
    return forecast && { ...forecast, attribution, isCached };
  }, [isCacheOnly, lat, lon, weather]);
  return { ...feed, data, error: data ? undefined : refreshError };
}
