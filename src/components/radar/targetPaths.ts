import { createRange, getItemAt } from '../../domain/arrays';
import { normalizeBearing } from '../../domain/geodesy/angles';
import { getMagnitude, type PlaneVector } from '../../domain/radar/planeVector';
import { advanceOffset } from '../../domain/radar/relativeMotion';
import { getPolarPoint, type Point } from '../diagrams/polarGeometry';
import { SCOPE_RADIUS, type RadarProjection } from './radarProjection';

/** In drawing order. A `danger` symbol is filled and a `stale` one is struck through. */
export const TARGET_APPEARANCES = ['stale', 'normal', 'danger'] as const;

export type TargetAppearance = (typeof TARGET_APPEARANCES)[number];

export interface RadarTarget {
  id: string;
  offsetNm: PlaneVector;
  /** The true or relative velocity that the vector shows. Null draws no vector. */
  vectorKn: PlaneVector | null;
  /** The direction of the triangle. Null draws a circle. */
  headingDeg: number | null;
  appearance: TargetAppearance;
}

const CIRCLE_PATH = 'm-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0';
const STRIKE_PATH = 'm-7 7l14-14';
const BOW_DISTANCE = 8.5;
const QUARTER_DISTANCE = 7;
const QUARTER_ANGLE_DEG = 140;

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function buildTrianglePath(directionDeg: number): string {
  const origin = { x: 0, y: 0 };
  const bow = getPolarPoint(origin, BOW_DISTANCE, directionDeg);
  const starboard = getPolarPoint(origin, QUARTER_DISTANCE, directionDeg + QUARTER_ANGLE_DEG);
  const port = getPolarPoint(origin, QUARTER_DISTANCE, directionDeg - QUARTER_ANGLE_DEG);
  const formatEdge = (start: Point, end: Point) =>
    `l${formatPoint({ x: end.x - start.x, y: end.y - start.y })}`;
  return `m${formatPoint(bow)}${formatEdge(bow, starboard)}${formatEdge(starboard, port)}z`;
}

/** Relative paths indexed by whole degrees, so that an update formats one point for each symbol. */
const TRIANGLE_PATHS = createRange(360).map(buildTrianglePath);

function getSymbolPath(headingDeg: number | null, upBearingDeg: number): string {
  if (headingDeg === null) return CIRCLE_PATH;
  return getItemAt(TRIANGLE_PATHS, normalizeBearing(Math.round(headingDeg - upBearingDeg)));
}

export function isOnScope({ offsetNm }: RadarTarget, { unitsPerNm }: RadarProjection): boolean {
  return getMagnitude(offsetNm) * unitsPerNm <= SCOPE_RADIUS;
}

/** Merges the targets into two paths for each appearance, so the count of native views is fixed. */
export function buildTargetPaths(
  targets: readonly RadarTarget[],
  projection: RadarProjection,
  vectorMinutes: number,
): Record<TargetAppearance, { symbols: string; vectors: string }> {
  const pathsByAppearance = {
    stale: { symbols: '', vectors: '' },
    normal: { symbols: '', vectors: '' },
    danger: { symbols: '', vectors: '' },
  };
  for (const target of targets) {
    if (!isOnScope(target, projection)) continue;
    const { offsetNm, vectorKn, headingDeg, appearance } = target;
    const paths = pathsByAppearance[appearance];
    const moveCommand = `M${formatPoint(projection.getPoint(offsetNm))}`;
    paths.symbols += moveCommand + getSymbolPath(headingDeg, projection.upBearingDeg);
    if (appearance === 'stale') paths.symbols += moveCommand + STRIKE_PATH;
    if (vectorKn) {
      const end = projection.getPoint(advanceOffset(offsetNm, vectorKn, vectorMinutes));
      paths.vectors += `${moveCommand}L${formatPoint(end)}`;
    }
  }
  return pathsByAppearance;
}
