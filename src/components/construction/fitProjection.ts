import type { Shape } from '../../domain/problems/shapes';
import type { PlaneVector } from '../../domain/radar/planeVector';
import type { Point } from '../diagrams/polarGeometry';
import type { PictureArea } from '../frame/instrumentLayout';

/** In points, for the labels of the outermost shapes. */
const MARGIN = 28;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Projection {
  /** Points for each unit east. */
  scale: number;
  getPoint(vector: PlaneVector): Point;
  getVector(point: Point): PlaneVector;
}

export function getUncoveredBox({ width, height, insets }: PictureArea): Box {
  return {
    left: insets.left,
    top: insets.top,
    right: width - insets.right,
    bottom: height - insets.bottom,
  };
}

export function isInBox({ x, y }: Point, { left, top, right, bottom }: Box, margin = 0): boolean {
  return x >= left + margin && x <= right - margin && y >= top + margin && y <= bottom - margin;
}

/** Lists the points that must be in view: those of lines, marks and angles. */
export function listFramedPoints(shapes: readonly Shape[]): PlaneVector[] {
  return shapes.flatMap(shape => {
    if ('point' in shape) return shape.point;
    return shape.type === 'line' ? shape.points : [];
  });
}

function measureExtent(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, length: max - min };
}

/** Returns the largest north-up projection that centres `points` in `box`. */
export function fitProjection(
  points: readonly PlaneVector[],
  box: Box,
  isStretched = false,
): Projection {
  const east = measureExtent(points.map(point => point.east));
  const north = measureExtent(points.map(point => point.north));
  const maxScaleX = Math.max(MARGIN, box.right - box.left - 2 * MARGIN) / east.length;
  const maxScaleY = Math.max(MARGIN, box.bottom - box.top - 2 * MARGIN) / north.length;
  const scaleX = isStretched ? maxScaleX : Math.min(maxScaleX, maxScaleY);
  const scaleY = isStretched ? maxScaleY : scaleX;
  const center = { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
  return {
    scale: scaleX,
    getPoint: vector => ({
      x: center.x + (vector.east - east.center) * scaleX,
      y: center.y - (vector.north - north.center) * scaleY,
    }),
    getVector: ({ x, y }) => ({
      east: east.center + (x - center.x) / scaleX,
      north: north.center - (y - center.y) / scaleY,
    }),
  };
}
