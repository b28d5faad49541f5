import { useMemo } from 'react';
import { MAX_WEATHER_POINT_COUNT } from '../../../protocol/feeds/weather';
import type { IntervalForecast } from '../../domain/passages/assessWeather';
import type { Leg } from '../../domain/passages/legs';
import { findSamplingStartNm, listWeatherSamples } from '../../domain/passages/weatherSamples';
import { useRouteWeather } from './useRouteWeather';
import type { WeatherOptions } from './useWeather';

interface PassageWeatherOptions extends WeatherOptions {
  /** The distance sailed. On an ocean passage the samples move ahead with it. */
  runNm?: number;
}

/** Returns the forecasts along `legs`, which must be memoized. */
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
  const feed = useRouteWeather(passageId, samples, options);
  const pointForecasts = feed.data?.forecasts;
  const forecasts = useMemo(
    (): IntervalForecast[] =>
      samples.map((sample, index) => ({ ...sample, hourly: pointForecasts?.[index]?.hourly })),
    [pointForecasts, samples],
  );
  return { feed, forecasts };
}
