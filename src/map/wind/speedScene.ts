import { createRange, getItemAt } from '../../domain/arrays';
import { getViewportBounds } from '../../domain/map/viewport';
import { interpolateValue } from '../../domain/wind/windField';
import type { WindRaster } from '../../domain/wind/windRaster';
import type { WindColorStop } from '../../styles/windColors';
import type { MapFrame } from '../drawing';
import {
  ALPHA_TYPE_PREMULTIPLIED,
  COLOR_TYPE_RGBA,
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_NONE,
  TILE_MODE_CLAMP,
  type SkiaApi,
} from '../skia';

const ENTRIES_PER_KN = 10;
const TRANSPARENT_PIXEL = 0;

/** Returns an RGBA pixel for each tenth of a knot up to the last of `stops`. */
export function createColorTable(skia: SkiaApi, stops: WindColorStop[]): Uint32Array {
  const channels = stops.slice(1).flatMap((end, index) => {
    const start = getItemAt(stops, index);
    const startColor = [...skia.Color(start.color)];
    const endColor = skia.Color(end.color);
    const entryCount = (end.speedKn - start.speedKn) * ENTRIES_PER_KN;
    return createRange(entryCount).flatMap(entry =>
      startColor.map(
        (value, channel) =>
          255 * interpolateValue(value, getItemAt(endColor, channel), entry / entryCount),
      ),
    );
  });
  return new Uint32Array(Uint8ClampedArray.from(channels).buffer);
}

/** Colours one pixel for each node of `raster`. The GPU interpolates between them. */
export function createSpeedScene(skia: SkiaApi, raster: WindRaster, colorTable: Uint32Array) {
  const { u, v, left, top, cellSize, columnCount, rowCount } = raster;
  const pixels = new Uint32Array(u.length).map((_pixel, index) => {
    const speedKn = Math.hypot(u[index] ?? NaN, v[index] ?? NaN);
    const entry = Math.min(Math.round(speedKn * ENTRIES_PER_KN), colorTable.length - 1);
    return Number.isNaN(speedKn) ? TRANSPARENT_PIXEL : getItemAt(colorTable, entry);
  });
  const image = skia.Image.MakeImage(
    {
      width: columnCount,
      height: rowCount,
      colorType: COLOR_TYPE_RGBA,
      alphaType: ALPHA_TYPE_PREMULTIPLIED,
    },
    skia.Data.fromBytes(new Uint8Array(pixels.buffer)),
    columnCount * pixels.BYTES_PER_ELEMENT,
  );
  if (!image) throw new Error(`Cannot create a ${columnCount}×${rowCount} wind speed image`);

  // Clamping extends the edge colours while a fast gesture is ahead of the raster.
  const paint = skia.Paint();
  paint.setShader(
    image.makeShaderOptions(TILE_MODE_CLAMP, TILE_MODE_CLAMP, FILTER_MODE_LINEAR, MIPMAP_MODE_NONE),
  );
  return { paint, cellSize, left: left - cellSize / 2, top: top - cellSize / 2 };
}

export function drawSpeedScene(
  { canvas, viewport }: MapFrame,
  scene: ReturnType<typeof createSpeedScene>,
): void {
  'worklet';
  const { left, top } = getViewportBounds(viewport);
  const { resolution } = viewport;
  canvas.translate((scene.left - left) / resolution, (scene.top - top) / resolution);
  canvas.scale(scene.cellSize / resolution, scene.cellSize / resolution);
  canvas.drawPaint(scene.paint);
}
