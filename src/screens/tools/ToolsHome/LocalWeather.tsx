import { createContext, use, useMemo, type ReactNode } from 'react';
import { roundToWeatherPoint } from '../../../../protocol/feeds/coarsePositions';
import type { Position } from '../../../domain/geodesy/position';
import { getConditions } from '../../../domain/weather/conditions';
import { sampleForecast } from '../../../domain/weather/sampleForecast';
import { useWeather } from '../../../hooks/feeds/useWeather';
import { buildLocalRequest, buildPositionRequest } from '../../../store/weather/weatherRequest';
import { useCoarseChosenPosition } from '../shared/useCoarsePosition';
import { useMinuteMs } from '../shared/useMinuteMs';

export type LocalWeather = NonNullable<ReturnType<typeof usePresentWeather>>;

const LocalWeatherContext = createContext<LocalWeather | null>(null);

/** Returns the present conditions at `position`, and refreshes them. Without it, nothing is sent. */
function usePresentWeather(position: Position | null, nowMs: number) {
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

/** Keeps the renders of a request, and of a change of focus, from reaching `children`. */
export function LocalWeatherProvider({ children }: { children: ReactNode }) {
  const weather = usePresentWeather(useCoarseChosenPosition(), useMinuteMs());
  return <LocalWeatherContext value={weather}>{children}</LocalWeatherContext>;
}

export function useLocalWeather(): LocalWeather | null {
  return use(LocalWeatherContext);
}
