import type { Bounds, Point } from './mercator';

/** Returns the part of the line from `start` to `end` that is inside `bounds`, or null. */
export function clipLine(start: Point, end: Point, bounds: Bounds): [Point, Point] | null {
  // Along an axis on which the line does not move, these fractions are infinite.
  const xFractions = [bounds.left, bounds.right].map(x => (x - start.x) / (end.x - start.x));
  const yFractions = [bounds.top, bounds.bottom].map(y => (y - start.y) / (end.y - start.y));
  const entryFraction = Math.max(0, Math.min(...xFractions), Math.min(...yFractions));
  const exitFraction = Math.min(1, Math.max(...xFractions), Math.max(...yFractions));
  const interpolatePoint = (fraction: number) => ({
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  });
  return entryFraction < exitFraction
    ? [interpolatePoint(entryFraction), interpolatePoint(exitFraction)]
    : null;
}
