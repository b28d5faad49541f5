import {
  ALPHA_TYPE_PREMULTIPLIED,
  COLOR_TYPE_RGBA,
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_NONE,
  TILE_MODE_CLAMP,
  type SkiaApi,
} from '../../components/diagrams/skia';
import { createRange, getItemAt } from '../../domain/arrays';
import { getViewportBounds } from '../../domain/map/viewport';
import type { WeatherRaster } from '../../domain/weather/weatherRaster';
import { getScaleChannels, type ColorScale } from '../../styles/weatherColors';
import type { MapFrame } from '../drawing';

const TABLE_STEP_COUNT = 640;
const OPAQUE_ALPHA = 255;

/** Returns RGBA pixels for evenly spaced values from one end of `scale` to the other. */
export function createColorTable(scale: ColorScale) {
  const min = getItemAt(scale, 0).value;
  const step = (getItemAt(scale, scale.length - 1).value - min) / TABLE_STEP_COUNT;
  const channels = createRange(TABLE_STEP_COUNT + 1).flatMap(index => [
    ...getScaleChannels(scale, min + index * step),
    OPAQUE_ALPHA,
  ]);
  return { min, step, pixels: new Uint32Array(Uint8Array.from(channels).buffer) };
}

type ColorTable = ReturnType<typeof createColorTable>;

/** NaN fails every comparison, so an unknown value stays transparent. */
function lookUpColors(values: Float32Array, { min, step, pixels: colors }: ColorTable) {
  const { length } = values;
  const pixels = new Uint32Array(length);
  const maxColor = colors[TABLE_STEP_COUNT] as number;
  const firstEdge = min - step / 2;
  for (let index = 0; index < length; index++) {
    const entry = ((values[index] as number) - firstEdge) / step;
    if (entry >= 0) pixels[index] = colors[entry | 0] ?? maxColor;
    else if (entry < 0) pixels[index] = colors[0] as number;
  }
  return pixels;
}

/** Colours one pixel for each node of `raster`. The GPU interpolates between them. */
export function createFieldScene(skia: SkiaApi, raster: WeatherRaster, table: ColorTable) {
  const { values, timeMs, left, top, cellSize, columnCount, rowCount } = raster;
  const pixels = lookUpColors(values, table);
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
  if (!image) throw new Error(`Cannot create a ${columnCount}×${rowCount} weather image`);

  // Clamping extends the edge colours while a fast gesture is ahead of the raster.
  const paint = skia.Paint();
  paint.setShader(
    image.makeShaderOptions(TILE_MODE_CLAMP, TILE_MODE_CLAMP, FILTER_MODE_LINEAR, MIPMAP_MODE_NONE),
  );
  return { paint, timeMs, cellSize, left: left - cellSize / 2, top: top - cellSize / 2 };
}

export type FieldScene = ReturnType<typeof createFieldScene>;

function drawField({ canvas, viewport }: MapFrame, scene: FieldScene, opacity: number): void {
  'worklet';
  const { left, top } = getViewportBounds(viewport);
  const { resolution } = viewport;
  canvas.save();
  canvas.translate((scene.left - left) / resolution, (scene.top - top) / resolution);
  canvas.scale(scene.cellSize / resolution, scene.cellSize / resolution);
  scene.paint.setAlphaf(opacity);
  canvas.drawPaint(scene.paint);
  canvas.restore();
}

/** Draws the blend of two scenes for a `timeMs` between theirs, and otherwise `current` alone. */
export function drawFieldBlend(
  frame: MapFrame,
  previous: FieldScene,
  current: FieldScene,
  timeMs: number,
): void {
  'worklet';
  const spanMs = current.timeMs - previous.timeMs;
  const fraction = spanMs === 0 ? 1 : Math.min(1, Math.max(0, (timeMs - previous.timeMs) / spanMs));
  if (fraction < 1) drawField(frame, previous, 1);
  drawField(frame, current, fraction);
}
