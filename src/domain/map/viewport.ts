import type { Position } from '../geodesy/position';
import { computeBounds, projectPolyline, unwrapX, type Bounds, type Point } from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the Mercator coordinates of the centre. Sizes are in layout pixels. */
export interface Viewport extends Point, Size {
  /** Mercator units per pixel. */
  resolution: number;
}

/** In screen coordinates. */
export interface Rect extends Point, Size {}

export const EQUATOR_LENGTH_NM = 360 * 60;
/** 38 m per pixel at the equator. The tiles have no finer detail. */
const MIN_RESOLUTION = 2 ** -20;
/** Shows some coast around a single position. */
const MIN_FIT_RESOLUTION = 2 ** -18;
export const FIT_PADDING = 36;
/** Clears a legend at the bottom of the map. */
const FOCUS_MARGIN = 88;
const PRELOAD_MARGIN = 144;

/** Limits the zoom, so that the world is never smaller than the view. */
function constrainResolution(resolution: number, { width, height }: Size): number {
  'worklet';
  return Math.min(Math.max(resolution, MIN_RESOLUTION), 1 / Math.max(width, height));
}

/** Moves the map's content by `offset` pixels, and stops at the world's top and bottom. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  'worklet';
  const { x, y, resolution, height } = viewport;
  const minY = (height / 2) * resolution;
  return {
    ...viewport,
    x: x - offset.x * resolution,
    y: Math.min(Math.max(y - offset.y * resolution, minY), 1 - minY),
  };
}

/** Magnifies by `scale`, keeping the content at the screen point `focus` in position. */
export function zoomViewport(viewport: Viewport, scale: number, focus: Point): Viewport {
  'worklet';
  const resolution = constrainResolution(viewport.resolution / scale, viewport);
  const growth = viewport.resolution / resolution - 1;
  return panViewport(
    { ...viewport, resolution },
    { x: (viewport.width / 2 - focus.x) * growth, y: (viewport.height / 2 - focus.y) * growth },
  );
}

/**
 * Keeps the centre. With a screen point `focus` and an unchanged width, keeps that point in position
 * instead, or moves it just above the new bottom edge.
 */
export function resizeViewport(viewport: Viewport, size: Size, focus?: Point): Viewport {
  const resized = { ...viewport, ...size };
  if (!focus || focus.y > viewport.height || size.width !== viewport.width) return resized;
  const hiddenHeight = Math.max(0, focus.y + FOCUS_MARGIN - size.height);
  return panViewport(resized, { x: 0, y: (viewport.height - size.height) / 2 - hiddenHeight });
}

/** Shows `bounds` in the middle of the view less its `margins`, which are in pixels. */
export function fitBounds(bounds: Bounds, size: Size, margins: Bounds): Viewport {
  const { left, top, right, bottom } = bounds;
  const resolution = Math.max(
    (right - left) / Math.max(size.width - margins.left - margins.right, FIT_PADDING),
    (bottom - top) / Math.max(size.height - margins.top - margins.bottom, FIT_PADDING),
    MIN_FIT_RESOLUTION,
  );
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return panViewport(
    { ...size, ...center, resolution: constrainResolution(resolution, size) },
    { x: (margins.left - margins.right) / 2, y: (margins.top - margins.bottom) / 2 },
  );
}

/** Shows the non-empty line `positions` in the part of the view below `topInset`. */
export function fitViewport(
  positions: readonly Position[],
  size: Size,
  topInset: number,
  padding = FIT_PADDING,
): Viewport {
  const margins = { left: padding, top: padding + topInset, right: padding, bottom: padding };
  return fitBounds(computeBounds(projectPolyline(positions)), size, margins);
}

/** Returns the screen coordinates of the copy of `point` that is nearest to the view's centre. */
export function toScreenPoint(viewport: Viewport, point: Point): Point {
  'worklet';
  return {
    x: (unwrapX(point.x, viewport.x) - viewport.x) / viewport.resolution + viewport.width / 2,
    y: (point.y - viewport.y) / viewport.resolution + viewport.height / 2,
  };
}

export function fromScreenPoint(viewport: Viewport, screenPoint: Point): Point {
  'worklet';
  return {
    x: viewport.x + (screenPoint.x - viewport.width / 2) * viewport.resolution,
    y: viewport.y + (screenPoint.y - viewport.height / 2) * viewport.resolution,
  };
}

export function getViewportBounds(viewport: Viewport): Bounds {
  'worklet';
  const { x, y, width, height, resolution } = viewport;
  const halfWidth = (width / 2) * resolution;
  const halfHeight = (height / 2) * resolution;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

/** Returns the area that a layer prepares, so that a gesture does not reveal its edge. */
export function getPreloadBounds(viewport: Viewport): Bounds {
  const width = viewport.width + 2 * PRELOAD_MARGIN;
  const height = viewport.height + 2 * PRELOAD_MARGIN;
  return getViewportBounds({ ...viewport, width, height });
}

/** Returns the scale at the view's centre. On a Mercator map, cos(latitude) = sech(northing). */
export function computeNmPerPixel({ y, resolution }: Viewport): number {
  'worklet';
  return (resolution * EQUATOR_LENGTH_NM) / Math.cosh((0.5 - y) * 2 * Math.PI);
}

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `maxValue`. */
export function roundDownToScaleStep(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  return magnitude * ([5, 2].find(factor => factor * magnitude <= maxValue) ?? 1);
}

/** Rounds `position` to about a pixel of the largest scale, below which a marker does not move. */
export function snapPosition({ lat, lon }: Position): Position {
  const stepDeg = 360 * MIN_RESOLUTION;
  return { lat: Math.round(lat / stepDeg) * stepDeg, lon: Math.round(lon / stepDeg) * stepDeg };
}
