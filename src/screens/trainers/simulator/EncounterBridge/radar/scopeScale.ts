import type { Point } from '../../../../../components/diagrams/polarGeometry';
import type { PlaneVector } from '../../../../../domain/radar/planeVector';

export const RANGE_SCALES_NM = [0.75, 1.5, 3, 6, 12];
const MAX_VECTOR_MINUTES = 12;
const VECTOR_MINUTES_PER_NM = 2;
/** The bearing scale lies outside the range, so that an echo at full range is whole. */
export const RIM_WIDTH = 8;

export type ScopeScale = ReturnType<typeof createScopeScale>;

export function createScopeScale(size: number, rangeNm: number) {
  const radius = size / 2;
  const pointsPerNm = (radius - RIM_WIDTH) / rangeNm;
  const vectorMinutes = Math.min(rangeNm * VECTOR_MINUTES_PER_NM, MAX_VECTOR_MINUTES);
  return {
    size,
    radius,
    center: { x: radius, y: radius },
    pointsPerNm,
    pointsPerKn: (pointsPerNm * vectorMinutes) / 60,
  };
}

export function getScopePoint({ radius, pointsPerNm }: ScopeScale, offsetNm: PlaneVector): Point {
  'worklet';
  return { x: radius + offsetNm.east * pointsPerNm, y: radius - offsetNm.north * pointsPerNm };
}
