import { useMemo } from 'react';
import type { Position } from '../../../domain/geodesy/position';
import { predictSatellites, type Orbit } from '../../../domain/satellites/predictSatellites';
import { SECOND_MS } from '../../../domain/time';
import { useNowMs } from '../../../hooks/useNowMs';

/** A satellite crosses about a quarter of a degree of sky in this time. */
const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Returns null without `orbits` or `position`. */
export function usePredictedSatellites(orbits: Orbit[] | undefined, position: Position | null) {
  const nowMs = useNowMs(UPDATE_INTERVAL_MS, orbits !== undefined);
  // Rounding to 0.1° keeps each new fix from repeating the prediction.
  const lat = position && Number(position.lat.toFixed(1));
  const lon = position && Number(position.lon.toFixed(1));
  return useMemo(() => {
    if (!orbits || lat === null || lon === null) return null;
    return predictSatellites(orbits, { lat, lon }, nowMs);
  }, [orbits, lat, lon, nowMs]);
}
