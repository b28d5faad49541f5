import { getItemAt } from '../../domain/arrays';
import type { Point } from '../diagrams/polarGeometry';
import { locateOnLine } from './canvasPaths';
import type { Box } from './fitProjection';

/**
 * Returns the fractions of the segment between which it lies in a rectangle about the origin
 * (Liang–Barsky). `minFraction` exceeds `maxFraction` if it lies outside.
 */
export function clipSegment(start: Point, end: Point, halfWidth: number, halfHeight: number) {
  const runX = end.x - start.x || Number.EPSILON;
  const runY = end.y - start.y || Number.EPSILON;
  const reachX = halfWidth / Math.abs(runX);
  const reachY = halfHeight / Math.abs(runY);
  return {
    minFraction: Math.max(0, -start.x / runX - reachX, -start.y / runY - reachY),
    maxFraction: Math.min(1, -start.x / runX + reachX, -start.y / runY + reachY),
  };
}

/** Returns the part of a straight line that is in `box`. A curve is returned whole. */
export function cropLine(points: Point[], { left, top, right, bottom }: Box): Point[] {
  if (points.length > 2) return points;
  const getLocalPoint = (index: number) => {
    const { x, y } = getItemAt(points, index);
    return { x: x - (left + right) / 2, y: y - (top + bottom) / 2 };
  };
  const { minFraction, maxFraction } = clipSegment(
    getLocalPoint(0),
    getLocalPoint(1),
    (right - left) / 2,
    (bottom - top) / 2,
  );
  return minFraction > maxFraction
    ? []
    : [minFraction, maxFraction].map(fraction => locateOnLine(points, fraction).point);
}
