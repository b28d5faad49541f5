import { toRadians } from '../../domain/geodesy/angles';
import type { Rect } from '../../domain/map/viewport';
import { buildCirclePath, type Point } from './polarGeometry';

/** As in SVG's `matrix(a b c d e f)`. */
export type Matrix = [number, number, number, number, number, number];

interface GradientStop {
  color: string;
  opacity?: number;
  /** By default, the stops are evenly spaced. */
  offset?: number;
}

/** In the coordinates of the path that it fills. A radial one is centred on their origin. */
export type Gradient = { id: string; stops: readonly GradientStop[] } & (
  { start: Point; end: Point } | { radius: number }
);

/** The attributes of an SVG path, except that one without `fill` is not filled. */
export interface PathShape {
  d: string;
  transform?: Matrix;
  fill?: string | Gradient;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: number[];
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
  testID?: string;
}

export interface GroupShape {
  shapes: readonly VectorShape[];
  transform?: Matrix;
  opacity?: number;
  clipRect?: Rect;
  /** An SVG path, in place of `clipRect`. */
  clipPath?: string;
}

/** A drawing as data, which `VectorShapes` renders as SVG and `recordShapes` with Skia. */
export type VectorShape = PathShape | GroupShape;

export const ORIGIN: Point = { x: 0, y: 0 };
export const UNIT_CIRCLE_PATH = buildCirclePath(ORIGIN, 1);

export function createScaleMatrix(scale: number, { x, y }: Point): Matrix {
  return [scale, 0, 0, scale, x, y];
}

/** Returns an ellipse whose `stops` run outwards from `center`. */
export function buildGlowShape(
  id: string,
  { x, y }: Point,
  radii: Point,
  stops: readonly GradientStop[],
): PathShape {
  const transform: Matrix = [radii.x, 0, 0, radii.y, x, y];
  return { d: UNIT_CIRCLE_PATH, transform, fill: { id, stops, radius: 1 } };
}

/** Rotates clockwise by `angleDeg`, and then moves the origin to `x` and `y`. */
export function createRotationMatrix(angleDeg: number, { x, y }: Point, scale = 1): Matrix {
  const sine = scale * Math.sin(toRadians(angleDeg));
  const cosine = scale * Math.cos(toRadians(angleDeg));
  return [cosine, sine, -sine, cosine, x, y];
}

export function listStopOffsets({ stops }: Gradient): number[] {
  return stops.map((stop, index) => stop.offset ?? index / (stops.length - 1));
}

export function buildRectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Returns a band from x = 0, whose `stops` run from top to bottom. */
export function buildGradientBand(
  id: string,
  { y, width, height }: Omit<Rect, 'x'>,
  stops: readonly GradientStop[],
): PathShape {
  return {
    d: buildRectPath({ x: 0, y, width, height }),
    fill: { id, stops, start: { x: 0, y }, end: { x: 0, y: y + height } },
  };
}
