import type { SkCanvas, SkImage, SkPaint, SkPicture } from '@shopify/react-native-skia';
import { recordShapes } from '../../../../../components/diagrams/recordShapes';
import {
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_NONE,
  type SkiaApi,
} from '../../../../../components/diagrams/skia';
import type { VectorShape } from '../../../../../components/diagrams/vectorShape';
import type { Rect } from '../../../../../domain/map/viewport';
import { pushPlacement, type Placement } from './drawPicture';

/** A layer that is rasterized once, because Skia fills a large concave path on the CPU in each frame. */
export interface TextureSource<Name extends string> {
  name: Name;
  bounds: Rect;
  shapes: VectorShape[];
}

export interface RecordedTexture<Name extends string> extends Omit<TextureSource<Name>, 'shapes'> {
  picture: SkPicture;
}

interface Texture {
  image: SkImage;
  imageRect: Rect;
  bounds: Rect;
  paint: SkPaint;
}

export type Textures<Name extends string> = Partial<Record<Name, Texture>>;

export function recordTextures<Name extends string>(
  skia: SkiaApi,
  sources: readonly TextureSource<Name>[],
): RecordedTexture<Name>[] {
  return sources.map(({ name, bounds, shapes }) => ({
    name,
    bounds,
    picture: recordShapes(skia, shapes),
  }));
}

export function rasterizeTextures<Name extends string>(
  skia: SkiaApi,
  recordings: readonly RecordedTexture<Name>[],
  pixelRatio: number,
): Textures<Name> {
  'worklet';
  const textures: Textures<Name> = {};
  for (const { name, bounds, picture } of recordings) {
    const width = Math.max(Math.ceil(bounds.width * pixelRatio), 1);
    const height = Math.max(Math.ceil(bounds.height * pixelRatio), 1);
    const surface = skia.Surface.Make(width, height);
    if (!surface) continue;
    const canvas = surface.getCanvas();
    canvas.scale(width / bounds.width, height / bounds.height);
    canvas.translate(-bounds.x, -bounds.y);
    canvas.drawPicture(picture);
    const imageRect = { x: 0, y: 0, width, height };
    textures[name] = { image: surface.makeImageSnapshot(), imageRect, bounds, paint: skia.Paint() };
    surface.dispose();
  }
  return textures;
}

/** Draws nothing for a `texture` that the scene lacks. */
export function drawTexture(
  canvas: SkCanvas,
  texture: Texture | undefined,
  placement: Placement & { opacity?: number },
): void {
  'worklet';
  if (!texture) return;
  const { image, imageRect, bounds, paint } = texture;
  paint.setAlphaf(placement.opacity ?? 1);
  pushPlacement(canvas, placement);
  canvas.drawImageRectOptions(
    image,
    imageRect,
    bounds,
    FILTER_MODE_LINEAR,
    MIPMAP_MODE_NONE,
    paint,
  );
  canvas.restore();
}
