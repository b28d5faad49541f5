import type { Position } from '../../../domain/geodesy/position';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { getConditions } from '../../../domain/weather/conditions';
import { useLocalForecast } from '../../../hooks/feeds/useLocalForecast';
import { useNowMs } from '../../../hooks/useNowMs';

/** The header has no room for an age label, so it omits an older forecast. */
const MAX_FORECAST_AGE_MS = DAY_MS;

/** Returns the present wind at `position` from the cache, or null. Makes no request. */
export function useCachedWindKn(position: Position): number | null {
  const forecast = useLocalForecast(position, { isCacheOnly: true }).data;
  const nowMs = useNowMs(MINUTE_MS);
  if (!forecast || nowMs - forecast.fetchedAtMs > MAX_FORECAST_AGE_MS) return null;
  return getConditions(forecast, nowMs)?.windKn ?? null;
}
