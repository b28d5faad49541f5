import { useMemo } from 'react';
import { roundToWeatherPoint } from '../../../../protocol/feeds/coarsePositions';
import type { Position } from '../../../domain/geodesy/position';
import { getConditions } from '../../../domain/weather/conditions';
import { sampleForecast } from '../../../domain/weather/sampleForecast';
import { useWeather } from '../../../hooks/feeds/useWeather';
import { buildLocalRequest, buildPositionRequest } from '../../../store/weather/weatherRequest';

export type LocalWeather = NonNullable<ReturnType<typeof useLocalWeather>>;

/** Returns the present conditions at `position`, and refreshes them. Without it, nothing is sent. */
export function useLocalWeather(position: Position | null, nowMs: number) {
  const request = position
    ? buildLocalRequest(roundToWeatherPoint(position))
    : buildPositionRequest([]);
  const weather = useWeather(request, { isCacheOnly: !position }).data;
  const forecast = useMemo(
    () => weather && position && sampleForecast(weather, roundToWeatherPoint(position)),
    [position, weather],
  );
  return useMemo(() => {
    const conditions = forecast && getConditions(forecast, nowMs);
    if (!weather || !forecast || !conditions) return null;
    const { attribution, isCached } = weather;
    return { ...conditions, fetchedAtMs: forecast.fetchedAtMs, attribution, isCached };
  }, [forecast, nowMs, weather]);
}
