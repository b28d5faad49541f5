import type * as SkiaModule from '@shopify/react-native-skia';

export type SkiaApi = typeof SkiaModule.Skia;

/**
 * Importing Skia installs its native bindings, and throws where there are none. Only components
 * inside a laid-out map call this, so every other module of the map can be imported anywhere.
 */
export function loadSkia(): typeof SkiaModule {
  return require('@shopify/react-native-skia');
}

// Members of Skia's enums, usable without the import. The type checker verifies each value.
export const PAINT_STYLE_STROKE: SkiaModule.PaintStyle.Stroke = 1;
export const STROKE_JOIN_ROUND: SkiaModule.StrokeJoin.Round = 1;
export const FILL_TYPE_EVEN_ODD: SkiaModule.FillType.EvenOdd = 1;
export const CLIP_OP_INTERSECT: SkiaModule.ClipOp.Intersect = 1;
export const TILE_MODE_CLAMP: SkiaModule.TileMode.Clamp = 0;
export const FILTER_MODE_LINEAR: SkiaModule.FilterMode.Linear = 1;
export const MIPMAP_MODE_NONE: SkiaModule.MipmapMode.None = 0;
export const COLOR_TYPE_RGBA: SkiaModule.ColorType.RGBA_8888 = 4;
export const ALPHA_TYPE_PREMULTIPLIED: SkiaModule.AlphaType.Premul = 2;
