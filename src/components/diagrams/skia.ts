import type * as SkiaModule from '@shopify/react-native-skia';
import type { SkCanvas, SkPaint, SkPicture } from '@shopify/react-native-skia';

export type SkiaApi = typeof SkiaModule.Skia;

/**
 * Importing Skia installs its native bindings, and throws where there are none. Only a component
 * that draws calls this, so the modules that describe a drawing can be imported anywhere.
 */
export function loadSkia(): typeof SkiaModule {
  return require('@shopify/react-native-skia');
}

// Members of Skia's enums, usable without the import. The type checker verifies each value.
export const PAINT_STYLE_STROKE: SkiaModule.PaintStyle.Stroke = 1;
export const STROKE_CAP_ROUND: SkiaModule.StrokeCap.Round = 1;
export const STROKE_JOIN_ROUND: SkiaModule.StrokeJoin.Round = 1;
export const FILL_TYPE_EVEN_ODD: SkiaModule.FillType.EvenOdd = 1;
export const CLIP_OP_INTERSECT: SkiaModule.ClipOp.Intersect = 1;
export const TILE_MODE_CLAMP: SkiaModule.TileMode.Clamp = 0;
export const FILTER_MODE_LINEAR: SkiaModule.FilterMode.Linear = 1;
export const MIPMAP_MODE_NONE: SkiaModule.MipmapMode.None = 0;
export const COLOR_TYPE_RGBA: SkiaModule.ColorType.RGBA_8888 = 4;
export const ALPHA_TYPE_PREMULTIPLIED: SkiaModule.AlphaType.Premul = 2;

/** Skia's default bounds cull negative coordinates. */
const PICTURE_BOUNDS = { x: -100_000, y: -100_000, width: 200_000, height: 200_000 };

export function createFillPaint(skia: SkiaApi, color: string, opacity?: number): SkPaint {
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  if (opacity !== undefined) paint.setAlphaf(opacity);
  return paint;
}

/** A `width` of 0 is a hairline: one device pixel at any scale. */
export function createStrokePaint(skia: SkiaApi, color: string, width: number): SkPaint {
  const paint = createFillPaint(skia, color);
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(STROKE_JOIN_ROUND);
  return paint;
}

export function recordPicture(skia: SkiaApi, drawContent: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = skia.PictureRecorder();
  drawContent(recorder.beginRecording(PICTURE_BOUNDS));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
