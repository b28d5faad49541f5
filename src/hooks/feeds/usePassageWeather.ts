import { useMemo } from 'react';
import { MAX_WEATHER_POINT_COUNT } from '../../../protocol/feeds/weather';
import type { IntervalForecast } from '../../domain/passages/assessWeather';
import type { Leg } from '../../domain/passages/legs';
import { sampleRouteWeather } from '../../domain/passages/sampleRouteWeather';
import { findSamplingStartNm, listWeatherSamples } from '../../domain/passages/weatherSamples';
import { buildPositionRequest } from '../../store/weather/weatherRequest';
import { useWeather, type WeatherOptions } from './useWeather';

const NO_FORECASTS: IntervalForecast[] = [];

interface PassageWeatherOptions extends WeatherOptions {
  /** The distance sailed. On an ocean passage the samples move ahead with it. */
  runNm?: number;
}

/**
 * Returns the forecasts along `legs`, which must be memoized. Outside the regions each new route
 * costs upstream quota, so pass `isCacheOnly` until an edit has settled.
 */
export function usePassageWeather(
  passageId: string,
  legs: readonly Leg[],
  { runNm = 0, ...options }: PassageWeatherOptions = {},
) {
  const startNm = findSamplingStartNm(legs, MAX_WEATHER_POINT_COUNT, runNm);
  const samples = useMemo(
    () => listWeatherSamples(legs, MAX_WEATHER_POINT_COUNT, startNm),
    [legs, startNm],
  );
  const request = useMemo(() => buildPositionRequest(samples, passageId), [passageId, samples]);
  const { data: weather, refreshError, isFetching, refetch } = useWeather(request, options);
  const data = useMemo(() => {
    const route = weather && sampleRouteWeather(weather, samples);
    return route && { ...route, attribution: weather.attribution, isCached: weather.isCached };
  }, [samples, weather]);
  const feed = useMemo(
    () => ({ data, error: data ? undefined : refreshError, isFetching, refetch }),
    [data, isFetching, refetch, refreshError],
  );
  return { feed, forecasts: data?.forecasts ?? NO_FORECASTS };
}
