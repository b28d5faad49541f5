import type { Position } from '../geodesy/position';

/** Web Mercator coordinates: `x` runs east from 180°W and `y` south from 85°N, each from 0 to 1. */
export interface Point {
  x: number;
  y: number;
}

export interface Line {
  start: Point;
  end: Point;
}

/** Across the 180th meridian, `left` is below 0 or `right` is above 1. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const MAX_LATITUDE_DEG = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A rhumb line is straight in this projection. */
export function projectPosition({ lat, lon }: Position): Point {
  'worklet';
  const latRad = Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat)) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Position {
  'worklet';
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** The world repeats east and west. Returns the copy of `x` that is nearest to `referenceX`. */
export function unwrapX(x: number, referenceX: number): number {
  'worklet';
  return x - Math.round(x - referenceX);
}

/** Projects a line whose segments each take the shorter way round the world. */
export function projectPolyline(positions: readonly Position[]): Point[] {
  let previousX = 0.5;
  return positions.map(position => {
    const { x, y } = projectPosition(position);
    previousX = unwrapX(x, previousX);
    return { x: previousX, y };
  });
}

export function computeBounds(points: readonly Point[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return bounds;
}

/** Returns x and y of each point. A typed array reaches the UI thread in one copy. */
export function packPoints(points: readonly Point[]): Float64Array {
  const coordinates = new Float64Array(2 * points.length);
  points.forEach(({ x, y }, index) => {
    coordinates[2 * index] = x;
    coordinates[2 * index + 1] = y;
  });
  return coordinates;
}

export function unpackPoints(coordinates: Float64Array): Point[] {
  'worklet';
  const points = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push({ x: coordinates[index] ?? 0, y: coordinates[index + 1] ?? 0 });
  }
  return points;
}

export function packLines(lines: readonly Line[]): Float64Array {
  return packPoints(lines.flatMap(({ start, end }) => [start, end]));
}

export function unpackLines(coordinates: Float64Array): Line[] {
  'worklet';
  const points = unpackPoints(coordinates);
  const lines = [];
  for (let index = 0; index < points.length; index += 2) {
    lines.push({ start: points[index] as Point, end: points[index + 1] as Point });
  }
  return lines;
}
