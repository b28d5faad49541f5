import type { Forecast } from '../weather/conditions';
import { sampleForecast, type ForecastSources } from '../weather/sampleForecast';
import type { IntervalForecast } from './assessWeather';
import type { WeatherSample } from './weatherSamples';

const ROUTE_FIELDS = ['windKn', 'waveM'] as const;

/** `fetchedAtMs` is that of the oldest forecast, and `gridSpacingDeg` that of the coarsest. */
interface RouteWeather extends Pick<Forecast, 'fetchedAtMs' | 'gridSpacingDeg'> {
  forecasts: IntervalForecast[];
}

/** Returns undefined if `sources` covers none of `samples`. */
export function sampleRouteWeather(
  sources: ForecastSources,
  samples: readonly WeatherSample[],
): RouteWeather | undefined {
  const forecasts = samples.map(sample => sampleForecast(sources, sample, ROUTE_FIELDS));
  const knownForecasts = forecasts.filter(forecast => forecast !== undefined);
  if (knownForecasts.length === 0) return undefined;
  return {
    forecasts: samples.map((sample, index) => ({ ...sample, hourly: forecasts[index]?.hourly })),
    fetchedAtMs: Math.min(...knownForecasts.map(forecast => forecast.fetchedAtMs)),
    gridSpacingDeg:
      Math.max(...knownForecasts.map(forecast => forecast.gridSpacingDeg ?? 0)) || null,
  };
}
