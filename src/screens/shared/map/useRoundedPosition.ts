import { useMemo } from 'react';
import type { Position } from '../../../domain/geodesy/position';

const STEPS_PER_DEGREE = 500;

/** Rounds `position` to about 200 m, so that the result keeps its identity through most fixes. */
export function useRoundedPosition(position: Position | null): Position | null {
  const lat = position && Math.round(position.lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  const lon = position && Math.round(position.lon * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return useMemo(() => (lat === null || lon === null ? null : { lat, lon }), [lat, lon]);
}
