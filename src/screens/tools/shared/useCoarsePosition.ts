import { useMemo } from 'react';
import type { Position } from '../../../domain/geodesy/position';
import { roundDecimal } from '../../../domain/text/formatNumbers';
import { useChosenPositionSelector } from '../../../hooks/usePosition';

const roundCoordinate = (coordinateDeg: number) => roundDecimal(coordinateDeg, 2);

/** Rounds to 0.01° and keeps the object, so that a fix causes no new calculation. */
export function useCoarsePosition(position: Position | null): Position | null {
  const lat = position && roundCoordinate(position.lat);
  const lon = position && roundCoordinate(position.lon);
  return useMemo(() => (lat === null || lon === null ? null : { lat, lon }), [lat, lon]);
}

/** Returns the chosen position to 0.01°, and renders only when that changes. */
export function useCoarseChosenPosition(): Position | null {
  return useChosenPositionSelector(
    ({ position }) =>
      position && { lat: roundCoordinate(position.lat), lon: roundCoordinate(position.lon) },
  );
}
