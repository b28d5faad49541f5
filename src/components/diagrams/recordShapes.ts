import type {
  ClipOp,
  PaintStyle,
  SkCanvas,
  Skia,
  SkPaint,
  SkPicture,
  SkShader,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';
import {
  listStopOffsets,
  ORIGIN,
  type Gradient,
  type GroupShape,
  type PathShape,
  type VectorShape,
} from './vectorShape';

type SkiaApi = typeof Skia;

// Importing Skia's enums would load its native bindings. The type checker verifies each value.
const CLIP_OP_INTERSECT: ClipOp.Intersect = 1;
const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
const STROKE_CAP_ROUND: StrokeCap.Round = 1;
const STROKE_JOIN_ROUND: StrokeJoin.Round = 1;
const TILE_MODE_CLAMP: TileMode.Clamp = 0;

/** Skia's default bounds cull negative coordinates. */
const PICTURE_BOUNDS = { x: -100_000, y: -100_000, width: 200_000, height: 200_000 };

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

export function createPaint(skia: SkiaApi, fill: string | Gradient, opacity?: number): SkPaint {
  const paint = skia.Paint();
  if (typeof fill === 'string') paint.setColor(skia.Color(fill));
  else paint.setShader(createShader(skia, fill));
  if (opacity !== undefined) paint.setAlphaf(opacity);
  return paint;
}

function drawPathShape(skia: SkiaApi, canvas: SkCanvas, shape: PathShape): void {
  const { d, fill, stroke, strokeDasharray } = shape;
  if (d === '') return;
  const path = skia.Path.MakeFromSVGString(d);
  if (!path) throw new Error(`d is not an SVG path: "${d}"`);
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
  const { clipRect, opacity = 1 } = group;
  if (clipRect) canvas.clipRect(clipRect, CLIP_OP_INTERSECT, true);
  if (opacity < 1) canvas.saveLayer(createPaint(skia, 'black', opacity));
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

export function recordPicture(skia: SkiaApi, drawContent: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = skia.PictureRecorder();
  drawContent(recorder.beginRecording(PICTURE_BOUNDS));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function recordShapes(skia: SkiaApi, shapes: readonly VectorShape[]): SkPicture {
  return recordPicture(skia, canvas => drawGroupShape(skia, canvas, { shapes }));
}
