import type { Position } from '../../../domain/geodesy/position';
import { roundDecimal } from '../../../domain/text/formatNumbers';
import { useChosenPositionSelector } from '../../../hooks/usePosition';

const roundCoordinate = (coordinateDeg: number) => roundDecimal(coordinateDeg, 2);

/** Returns the chosen position to 0.01°, and renders only when that changes. */
export function useCoarseChosenPosition(): Position | null {
  return useChosenPositionSelector(
    ({ position }) =>
      position && { lat: roundCoordinate(position.lat), lon: roundCoordinate(position.lon) },
  );
}
