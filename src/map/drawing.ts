import type { SkCanvas, SkPaint, SkPath, SkPathBuilder } from '@shopify/react-native-skia';
import type { SkiaApi } from '../components/diagrams/skia';
import type { Point } from '../domain/map/mercator';
import { toScreenPoint, type Viewport } from '../domain/map/viewport';

/** The argument of a layer's drawing worklet. `canvas` is in screen coordinates. */
export interface MapFrame {
  skia: SkiaApi;
  canvas: SkCanvas;
  viewport: Viewport;
  /** Device pixels per layout pixel. */
  pixelRatio: number;
}

const HIGH_DENSITY_PIXEL_RATIO = 2;

export function buildPath(skia: SkiaApi, addContours: (builder: SkPathBuilder) => void): SkPath {
  'worklet';
  const builder = skia.PathBuilder.Make();
  addContours(builder);
  const path = builder.detach();
  builder.dispose();
  return path;
}

export function buildPolygonPath(skia: SkiaApi, polygons: Point[][]): SkPath {
  return buildPath(skia, builder => polygons.forEach(points => builder.addPoly(points, true)));
}

/** Makes the canvas take the screen coordinates of `source`, and returns the scale applied. */
export function applyViewportTransform({ canvas, viewport }: MapFrame, source: Viewport): number {
  'worklet';
  const center = toScreenPoint(viewport, source);
  const scale = source.resolution / viewport.resolution;
  canvas.translate(center.x, center.y);
  canvas.scale(scale, scale);
  canvas.translate(-source.width / 2, -source.height / 2);
  return scale;
}

/**
 * Strokes a large `path` with a hairline `paint`, on a canvas scaled by `scale`. Skia's GPU backend
 * draws hairlines directly, but can rasterize wider strokes on the CPU. So where one device pixel
 * is too thin to see, offset copies widen the line.
 */
export function drawHairlines(frame: MapFrame, path: SkPath, paint: SkPaint, scale: number): void {
  'worklet';
  const { canvas, pixelRatio } = frame;
  canvas.drawPath(path, paint);
  if (pixelRatio < HIGH_DENSITY_PIXEL_RATIO) return;
  const offset = 1 / (pixelRatio * scale);
  canvas.save();
  canvas.translate(offset, 0);
  canvas.drawPath(path, paint);
  canvas.translate(-offset / 2, offset);
  canvas.drawPath(path, paint);
  canvas.restore();
}
