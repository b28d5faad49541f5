import { getItemAt } from '../../domain/arrays';
import { toRadians } from '../../domain/geodesy/angles';
import { getPolarPoint, type Point } from '../diagrams/polarGeometry';
import { clipSegment } from './cropLine';

export const WEIGHTS = { guide: 0.01, shore: 0.03, line: 1, label: 3 };
/** A label that only touches an obstacle costs as if it covered this length of it. */
const MIN_COVERED_LENGTH = 6;

export interface Size {
  width: number;
  height: number;
}

/** A rectangle that is centred on `x` and `y`, and then turned clockwise. */
export interface Rectangle extends Point, Size {
  rotationDeg: number;
}

/** A straight stroke on the canvas. `weight` is the cost of covering one point of its length. */
export interface Obstacle {
  start: Point;
  end: Point;
  halfWidth: number;
  weight: number;
}

export function listLineObstacles(points: readonly Point[], weight: number): Obstacle[] {
  return points
    .slice(1)
    .map((end, index) => ({ start: getItemAt(points, index), end, halfWidth: 4, weight }));
}

export function createDotObstacle(center: Point, halfWidth: number): Obstacle {
  return { start: center, end: center, halfWidth, weight: WEIGHTS.label };
}

export function createLabelObstacle(label: Rectangle): Obstacle {
  const reach = Math.max(label.width - label.height, 0) / 2;
  return {
    start: getPolarPoint(label, reach, label.rotationDeg - 90),
    end: getPolarPoint(label, reach, label.rotationDeg + 90),
    halfWidth: label.height / 2 + 3,
    weight: WEIGHTS.label,
  };
}

/** Returns half the width and half the height of the level box that encloses a rectangle. */
export function measureReach({ width, height, rotationDeg }: Rectangle) {
  const sine = Math.abs(Math.sin(toRadians(rotationDeg)));
  const cosine = Math.abs(Math.cos(toRadians(rotationDeg)));
  return {
    reachX: (width * cosine + height * sine) / 2,
    reachY: (width * sine + height * cosine) / 2,
  };
}

/** Sums the cost of the `obstacles` under `rectangle`, and stops on reaching `maxCost`. */
export function sumCoverageCost(
  rectangle: Rectangle,
  obstacles: readonly Obstacle[],
  maxCost = Infinity,
): number {
  const { x, y, width, height, rotationDeg } = rectangle;
  const { reachX, reachY } = measureReach(rectangle);
  const sine = Math.sin(toRadians(rotationDeg));
  const cosine = Math.cos(toRadians(rotationDeg));
  const getLocalPoint = (point: Point) => ({
    x: (point.x - x) * cosine + (point.y - y) * sine,
    y: (point.y - y) * cosine - (point.x - x) * sine,
  });
  let cost = 0;
  for (const { start, end, halfWidth, weight } of obstacles) {
    const gapX = (Math.abs(start.x + end.x - 2 * x) - Math.abs(end.x - start.x)) / 2 - reachX;
    if (gapX > halfWidth) continue;
    const gapY = (Math.abs(start.y + end.y - 2 * y) - Math.abs(end.y - start.y)) / 2 - reachY;
    if (gapY > halfWidth) continue;
    const { minFraction, maxFraction } = clipSegment(
      getLocalPoint(start),
      getLocalPoint(end),
      width / 2 + halfWidth,
      height / 2 + halfWidth,
    );
    if (minFraction > maxFraction) continue;
    const length = (maxFraction - minFraction) * Math.hypot(end.x - start.x, end.y - start.y);
    cost += weight * (MIN_COVERED_LENGTH + length);
    if (cost >= maxCost) break;
  }
  return cost;
}
