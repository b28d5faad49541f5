import { createRange, getItemAt } from '../../domain/arrays';
import { toDegrees } from '../../domain/geodesy/angles';
import { buildLinePath } from '../diagrams/buildLinePath';
import { getPolarPoint, type Point } from '../diagrams/polarGeometry';
import type { PathShape } from '../diagrams/vectorShape';

export const ANGLE_RADIUS = 46;
/** Arrowheads are just past the middle of their line, clear of a mark there. */
export const ARROW_FRACTION = 0.62;
const BARB_LENGTH = 8;
const BARB_ANGLE_DEG = 148;
const ARROW_SPACING = 6;
const STYLE_KEYS = [
  'fill',
  'fillOpacity',
  'stroke',
  'strokeOpacity',
  'strokeWidth',
  'strokeDasharray',
] as const;

/** Two dash patterns are one style only if they are the same array. */
export interface StyledPath extends Pick<PathShape, 'd' | (typeof STYLE_KEYS)[number]> {
  fill?: string;
}

/** Joins consecutive paths of one style, since each SVG element is a native view. */
export function mergePaths(paths: readonly StyledPath[]): StyledPath[] {
  const mergedPaths: StyledPath[] = [];
  for (const path of paths) {
    const previous = mergedPaths.at(-1);
    if (previous && STYLE_KEYS.every(key => previous[key] === path[key])) previous.d += path.d;
    else mergedPaths.push({ ...path });
  }
  return mergedPaths;
}

export function measureDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function measureLength(points: readonly Point[]): number {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + measureDistance(getItemAt(points, index), point), 0);
}

/** Returns the point at `fraction` of a polyline's segments, and its direction there. */
export function locateOnLine(points: readonly Point[], fraction: number) {
  const exactIndex = fraction * (points.length - 1);
  const index = Math.min(Math.floor(exactIndex), points.length - 2);
  const [start, end] = [getItemAt(points, index), getItemAt(points, index + 1)];
  const directionDeg = toDegrees(Math.atan2(end.x - start.x, start.y - end.y));
  return {
    point: getPolarPoint(start, (exactIndex - index) * measureDistance(start, end), directionDeg),
    directionDeg,
  };
}

export function buildArrowheads(points: readonly Point[], arrowCount = 0): string {
  if (arrowCount === 0) return '';
  const { point, directionDeg } = locateOnLine(points, ARROW_FRACTION);
  return createRange(arrowCount)
    .map(index => {
      const tip = getPolarPoint(
        point,
        (index - (arrowCount - 2) / 2) * ARROW_SPACING,
        directionDeg,
      );
      const getBarb = (angleDeg: number) =>
        getPolarPoint(tip, BARB_LENGTH, directionDeg + angleDeg);
      return buildLinePath([getBarb(-BARB_ANGLE_DEG), tip, getBarb(BARB_ANGLE_DEG)]);
    })
    .join('');
}
