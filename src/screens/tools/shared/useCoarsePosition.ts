import { useMemo } from 'react';
import type { Position } from '../../../domain/geodesy/position';

/** Rounds to 0.01° and keeps the object, so that a fix causes no new calculation. */
export function useCoarsePosition(position: Position | null): Position | null {
  const lat = position && Number(position.lat.toFixed(2));
  const lon = position && Number(position.lon.toFixed(2));
  return useMemo(() => (lat === null || lon === null ? null : { lat, lon }), [lat, lon]);
}
