import type { SkCanvas, SkPaint, SkPath, SkPicture, SkShader } from '@shopify/react-native-skia';
import {
  CLIP_OP_INTERSECT,
  createFillPaint,
  PAINT_STYLE_STROKE,
  recordPicture,
  STROKE_CAP_ROUND,
  STROKE_JOIN_ROUND,
  TILE_MODE_CLAMP,
  type SkiaApi,
} from './skia';
import {
  listStopOffsets,
  ORIGIN,
  type Gradient,
  type GroupShape,
  type PathShape,
  type VectorShape,
} from './vectorShape';

function createShader(skia: SkiaApi, gradient: Gradient): SkShader {
  const offsets = listStopOffsets(gradient);
  const colors = gradient.stops.map(({ color, opacity = 1 }) => {
    const channels = skia.Color(color);
    channels[3] = opacity;
    return channels;
  });
  return 'radius' in gradient
    ? skia.Shader.MakeRadialGradient(ORIGIN, gradient.radius, colors, offsets, TILE_MODE_CLAMP)
    : skia.Shader.MakeLinearGradient(
        gradient.start,
        gradient.end,
        colors,
        offsets,
        TILE_MODE_CLAMP,
      );
}

function createPaint(skia: SkiaApi, fill: string | Gradient, opacity?: number): SkPaint {
  if (typeof fill === 'string') return createFillPaint(skia, fill, opacity);
  const paint = skia.Paint();
  paint.setShader(createShader(skia, fill));
  if (opacity !== undefined) paint.setAlphaf(opacity);
  return paint;
}

function parsePath(skia: SkiaApi, d: string): SkPath {
  const path = skia.Path.MakeFromSVGString(d);
  if (!path) throw new Error(`d is not an SVG path: "${d}"`);
  return path;
}

function drawPathShape(skia: SkiaApi, canvas: SkCanvas, shape: PathShape): void {
  const { d, fill, stroke, strokeDasharray } = shape;
  if (d === '') return;
  const path = parsePath(skia, d);
  if (fill) canvas.drawPath(path, createPaint(skia, fill, shape.fillOpacity));
  if (stroke) {
    const paint = createPaint(skia, stroke, shape.strokeOpacity);
    paint.setStyle(PAINT_STYLE_STROKE);
    paint.setStrokeWidth(shape.strokeWidth ?? 1);
    if (shape.strokeLinecap) paint.setStrokeCap(STROKE_CAP_ROUND);
    if (shape.strokeLinejoin) paint.setStrokeJoin(STROKE_JOIN_ROUND);
    if (strokeDasharray) paint.setPathEffect(skia.PathEffect.MakeDash(strokeDasharray));
    canvas.drawPath(path, paint);
  }
  path.dispose();
}

export function drawGroupShape(skia: SkiaApi, canvas: SkCanvas, group: GroupShape): void {
  const { clipRect, clipPath, opacity = 1 } = group;
  if (clipRect) canvas.clipRect(clipRect, CLIP_OP_INTERSECT, true);
  if (clipPath) canvas.clipPath(parsePath(skia, clipPath), CLIP_OP_INTERSECT, true);
  if (opacity < 1) canvas.saveLayer(createFillPaint(skia, 'black', opacity));
  group.shapes.forEach(shape => {
    const saveCount = canvas.save();
    if (shape.transform) {
      const [scaleX, skewY, skewX, scaleY, x, y] = shape.transform;
      canvas.concat([scaleX, skewX, x, skewY, scaleY, y, 0, 0, 1]);
    }
    if ('d' in shape) drawPathShape(skia, canvas, shape);
    else drawGroupShape(skia, canvas, shape);
    canvas.restoreToCount(saveCount);
  });
}

export function recordShapes(skia: SkiaApi, shapes: readonly VectorShape[]): SkPicture {
  return recordPicture(skia, canvas => drawGroupShape(skia, canvas, { shapes }));
}
