import { getPolarPoint, type Point } from '../../../components/diagrams/polarGeometry';
import { SCOPE_CENTER, SCOPE_RADIUS } from '../../../components/radar/radarProjection';
import { createRange } from '../../../domain/arrays';
import type { LookAngles } from '../../../domain/satellites/satellite';

const LABEL_AZIMUTH_STEP_DEG = 10;

export function getSkyPoint({ azimuthDeg, elevationDeg }: LookAngles): Point {
  const zenithFraction = 1 - Math.max(0, elevationDeg) / 90;
  return getPolarPoint(SCOPE_CENTER, SCOPE_RADIUS * zenithFraction, azimuthDeg);
}

/**
 * Returns the first point of the ring at `elevationDeg`, clockwise from north, that is at least
 * `minDistance` from all `obstacles`. If there is none, returns the point furthest from them.
 */
export function findRingLabelPoint(
  elevationDeg: number,
  obstacles: readonly Point[],
  minDistance: number,
): Point {
  const computeClearance = ({ x, y }: Point) =>
    Math.min(minDistance, ...obstacles.map(point => Math.hypot(point.x - x, point.y - y)));
  return createRange(360 / LABEL_AZIMUTH_STEP_DEG)
    .map(index => getSkyPoint({ azimuthDeg: index * LABEL_AZIMUTH_STEP_DEG, elevationDeg }))
    .reduce((best, point) => (computeClearance(point) > computeClearance(best) ? point : best));
}
