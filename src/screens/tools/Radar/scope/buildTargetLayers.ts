import { getPolarPoint, type Point } from '../../../../components/diagrams/polarGeometry';
import { createRange, getItemAt } from '../../../../domain/arrays';
import { normalizeBearing } from '../../../../domain/geodesy/angles';
import type { RadarSettings } from '../../../../domain/radar/radarSettings';
import { advanceOffset } from '../../../../domain/radar/relativeMotion';
import {
  isBeacon,
  isDangerous,
  MIN_SPEED_KN,
  type TrackedTarget,
} from '../../../../domain/radar/target';
import { getTargetColorName, type TargetColorName } from '../targetStyles';
import { createViewProjection, isTargetDrawn, type ScopeView } from './scopeView';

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
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Like each symbol's path, it is relative to the current point. */
export function buildCirclePath(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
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

/** Indexed by whole degrees, so that an update formats one point for each symbol. */
const TRIANGLE_PATHS = createRange(360).map(buildTrianglePath);
const DOT_PATH = buildCirclePath(4.5);
const DANGER_RING_PATH = buildCirclePath(DANGER_RING_RADIUS);
const STRIKE_PATH = 'm-7 7l14-14';
/** The symbols of a ship's display: a crossed circle for a beacon, and a diamond for an aid. */
const BEACON_PATH = `${buildCirclePath(9)}m2.6-6.4l12.8 12.8m0-12.8l-12.8 12.8`;
const AID_PATH = 'm-2.5 0h5m-2.5-2.5v5m0-10.5l8 8-8 8-8-8z';
const VIRTUAL_AID_PATH =
  'm-2.5 0h5m-2.5-2.5v5m-2.5-8l2.5-2.5 2.5 2.5m3 3l2.5 2.5-2.5 2.5m-3 3l-2.5 2.5-2.5-2.5m-3-3l-2.5-2.5 2.5-2.5';

/** Returns a triangle along the heading or the course, or a dot if the vessel gives neither. */
export function getHullPath({ report }: TrackedTarget, upBearingDeg: number): string {
  const directionDeg =
    report.headingDeg ?? ((report.sogKn ?? 0) >= MIN_SPEED_KN ? report.cogDeg : null);
  if (directionDeg === null) return DOT_PATH;
  return getItemAt(TRIANGLE_PATHS, normalizeBearing(Math.round(directionDeg - upBearingDeg)));
}

/**
 * Merges the targets on the canvas by appearance, so that their number does not affect the number
 * of native views. The layers are in drawing order: that of the first of `targets` comes last.
 */
export function buildTargetLayers(
  targets: readonly TrackedTarget[],
  view: ScopeView,
  { vectorMode, vectorMinutes }: Pick<RadarSettings, 'vectorMode' | 'vectorMinutes'>,
): TargetLayer[] {
  const projection = createViewProjection(view);
  const layers = new Map<string, TargetLayer>();
  for (const target of targets) {
    const { offsetNm, isStale, risk, report } = target;
    const point = projection.getPoint(offsetNm);
    if (risk === 'ownShip' || !isTargetDrawn(target, point, view)) continue;
    const colorName = getTargetColorName(target);
    const id = isStale ? `${colorName}-stale` : colorName;
    let layer = layers.get(id);
    if (!layer) {
      layer = { id, colorName, isStale, vessels: '', outlines: '' };
      layers.set(id, layer);
    }

    const moveCommand = `M${formatPoint(point)}`;
    if (isBeacon(target)) layer.outlines += moveCommand + BEACON_PATH;
    else if (risk === 'aid')
      layer.outlines += moveCommand + (report.isVirtual ? VIRTUAL_AID_PATH : AID_PATH);
    else layer.vessels += moveCommand + getHullPath(target, view.upBearingDeg);
    if (isDangerous(target)) layer.outlines += moveCommand + DANGER_RING_PATH;
    if (isStale) layer.vessels += moveCommand + STRIKE_PATH;

    const vectorKn = vectorMode === 'true' ? target.velocityKn : target.relativeVelocityKn;
    const vectorEnd =
      vectorKn && projection.getPoint(advanceOffset(offsetNm, vectorKn, vectorMinutes));
    if (vectorEnd) layer.vessels += `${moveCommand}L${formatPoint(vectorEnd)}`;
  }
  return [...layers.values()].reverse();
}
