import { useEffect, useState } from 'react';
import { roundToWeatherPoint } from '../../../../protocol/feeds/coarsePositions';
import type { Position } from '../../../domain/geodesy/position';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { getPresentConditions } from '../../../domain/weather/conditions';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { readAreaForecast, type ForecastEntry } from '../../../store/feeds/fetchWeather';

/** The header has no room for an age label, so it omits an older forecast. */
const MAX_FORECAST_AGE_MS = DAY_MS;

/** Returns the present wind at `position` from the cache, or null. Makes no request. */
export function useCachedWindKn(position: Position): number | null {
  const dispatch = useAppDispatch();
  const isActive = useIsScreenActive();
  const nowMs = useNowMs(MINUTE_MS);
  const cache = useAppSelector(state => state.feedCache);
  const [entry, setEntry] = useState<ForecastEntry>();
  const { lat, lon } = roundToWeatherPoint(position);

  useEffect(() => {
    if (!isActive || Object.keys(cache).length === 0) return undefined;
    let isCurrent = true;
    void dispatch(readAreaForecast({ lat, lon })).then(result => isCurrent && setEntry(result));
    return () => {
      isCurrent = false;
    };
  }, [cache, dispatch, isActive, lat, lon]);

  if (!entry || nowMs - entry.fetchedAtMs > MAX_FORECAST_AGE_MS) return null;
  return getPresentConditions(entry.payload, nowMs)?.windKn ?? null;
}
