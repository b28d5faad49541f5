import type { Position } from '../../../domain/geodesy/position';
import { snapPosition } from '../../../domain/map/viewport';
import { useOwnPositionSelector } from '../../../hooks/usePosition';

/** Returns the ship's position as a map draws it. It keeps its identity through most fixes. */
export function useChartedPosition(): Position | null {
  return useOwnPositionSelector(({ position }) => position && snapPosition(position));
}
