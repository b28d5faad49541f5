import { getPolarPoint, type Point } from '../../../../components/diagrams/polarGeometry';
import { createRange } from '../../../../domain/arrays';
import { MINUTES_PER_HOUR } from '../../../../domain/time';
import { TARGET_COLOR_NAMES, type TargetColorName } from '../targetStyles';
import { PACKED_FIELD_COUNT, SYMBOL_CODES, type PackedTargets } from './packTargets';
import { clipVectorEnd, createViewProjection, isTargetDrawn, type ScopeView } from './scopeView';

export const DANGER_RING_RADIUS = 17;
const BOW_DISTANCE = 8.5;
const QUARTER_DISTANCE = 7;
const QUARTER_ANGLE_DEG = 140;

/** The targets of one appearance, as two SVG paths. */
export interface TargetLayer {
  id: string;
  colorName: TargetColorName;
  isStale: boolean;
  /** The vessels' symbols, which are filled unless they are stale, and all straight lines. */
  vessels: string;
  /** Rings and the symbols that are never filled. */
  outlines: string;
}

export function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Like each symbol's path, it is relative to the current point. */
export function buildCirclePath(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

const DOT_PATH = buildCirclePath(4.5);
const DANGER_RING_PATH = buildCirclePath(DANGER_RING_RADIUS);
const STRIKE_PATH = 'm-7 7l14-14';
/** The symbols of a ship's display: a crossed circle for a beacon, and a diamond for an aid. */
const OUTLINE_PATHS_BY_CODE = {
  [SYMBOL_CODES.beacon]: `${buildCirclePath(9)}m2.6-6.4l12.8 12.8m0-12.8l-12.8 12.8`,
  [SYMBOL_CODES.aid]: 'm-2.5 0h5m-2.5-2.5v5m0-10.5l8 8-8 8-8-8z',
  [SYMBOL_CODES.virtualAid]:
    'm-2.5 0h5m-2.5-2.5v5m-2.5-8l2.5-2.5 2.5 2.5m3 3l2.5 2.5-2.5 2.5m-3 3l-2.5 2.5-2.5-2.5m-3-3l-2.5-2.5 2.5-2.5',
};

function buildTrianglePath(directionDeg: number): string {
  const origin = { x: 0, y: 0 };
  const bow = getPolarPoint(origin, BOW_DISTANCE, directionDeg);
  const starboard = getPolarPoint(origin, QUARTER_DISTANCE, directionDeg + QUARTER_ANGLE_DEG);
  const port = getPolarPoint(origin, QUARTER_DISTANCE, directionDeg - QUARTER_ANGLE_DEG);
  const formatEdge = (start: Point, end: Point) =>
    `l${formatPoint({ x: end.x - start.x, y: end.y - start.y })}`;
  return `m${formatPoint(bow)}${formatEdge(bow, starboard)}${formatEdge(starboard, port)}z`;
}

/** Indexed by whole degrees, so that an update formats one point for each symbol. */
const TRIANGLE_PATHS = createRange(360).map(buildTrianglePath);

/** Returns a triangle along `directionDeg`, or a dot if that is NaN. */
export function getHullPath(directionDeg: number, upBearingDeg: number): string {
  'worklet';
  return TRIANGLE_PATHS[Math.round(directionDeg - upBearingDeg + 360) % 360] ?? DOT_PATH;
}

/**
 * Merges the targets on the canvas by appearance, so that their number does not affect the number
 * of drawing calls. The layers are in drawing order: that of the first of `targets` comes last.
 */
export function buildTargetLayers(
  targets: PackedTargets,
  view: ScopeView,
  vectorMinutes: number,
): TargetLayer[] {
  'worklet';
  const projection = createViewProjection(view);
  const vectorHours = vectorMinutes / MINUTES_PER_HOUR;
  const layers = new Map<string, TargetLayer>();
  for (let startIndex = 0; startIndex < targets.length; startIndex += PACKED_FIELD_COUNT) {
    const getField = (fieldIndex: number) => targets[startIndex + fieldIndex] ?? NaN;
    const offsetNm = { east: getField(0), north: getField(1) };
    const vectorKn = { east: getField(2), north: getField(3) };
    const directionDeg = getField(4);
    const outlinePath = OUTLINE_PATHS_BY_CODE[getField(5)];
    const colorName = TARGET_COLOR_NAMES[getField(6)] ?? 'other';
    const isStale = getField(7) === 1;

    const point = projection.getPoint(offsetNm);
    const isDangerous = colorName === 'danger' || colorName === 'distress';
    if (!isTargetDrawn(point, isDangerous, view)) continue;
    const id = isStale ? `${colorName}-stale` : colorName;
    const layer = layers.get(id) ?? { id, colorName, isStale, vessels: '', outlines: '' };
    layers.set(id, layer);

    const moveCommand = `M${formatPoint(point)}`;
    if (outlinePath) layer.outlines += moveCommand + outlinePath;
    else layer.vessels += moveCommand + getHullPath(directionDeg, view.upBearingDeg);
    if (isDangerous) layer.outlines += moveCommand + DANGER_RING_PATH;
    if (isStale) layer.vessels += moveCommand + STRIKE_PATH;
    if (Number.isNaN(vectorKn.east)) continue;
    const vectorEnd = projection.getPoint({
      east: offsetNm.east + vectorKn.east * vectorHours,
      north: offsetNm.north + vectorKn.north * vectorHours,
    });
    const drawnEnd = isDangerous ? vectorEnd : clipVectorEnd(point, vectorEnd, view);
    layer.vessels += `${moveCommand}L${formatPoint(drawnEnd)}`;
  }
  return Array.from(layers.values()).reverse();
}
