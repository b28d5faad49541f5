import type { SkFont } from '@shopify/react-native-skia';
import type { Point } from '../../domain/map/mercator';
import { toScreenPoint, type Viewport } from '../../domain/map/viewport';
import {
  findPressureCenters,
  traceIsobars,
  type IsobarSegment,
} from '../../domain/weather/pressureChart';
import type { WeatherRaster } from '../../domain/weather/weatherRaster';
import type { MapPalette } from '../../styles/mapColors';
import { buildPath, createFillPaint, createStrokePaint, type MapFrame } from '../drawing';
import { drawPathScene } from '../pathScene';
import type { SkiaApi } from '../skia';

export const ISOBAR_FONT_SIZE = 11;
const LINE_OPACITY = 0.7;
const HALO_WIDTH = 3.5;
/** In pixels: between any two labels, and between two of the same isobar. */
const MIN_LABEL_SPACING = 64;
const MIN_REPEAT_SPACING = 260;
/** Weather charts use these letters in every language. */
const CENTER_SYMBOLS = { high: 'H', low: 'L' };
const SYMBOL_SCALE = 2.4;

interface IsobarStyle {
  font: SkFont;
  palette: MapPalette;
}

function selectLabelledSegments(segments: IsobarSegment[], centers: Point[], resolution: number) {
  const isNear = (first: Point, second: Point, spacing: number) =>
    Math.hypot(first.x - second.x, first.y - second.y) < spacing * resolution;
  const selected: IsobarSegment[] = [];
  for (const segment of segments) {
    const isCrowded =
      centers.some(center => isNear(center, segment.start, MIN_LABEL_SPACING)) ||
      selected.some(({ start, pressureHpa }) =>
        isNear(
          start,
          segment.start,
          pressureHpa === segment.pressureHpa ? MIN_REPEAT_SPACING : MIN_LABEL_SPACING,
        ),
      );
    if (!isCrowded) selected.push(segment);
  }
  return selected;
}

/** Returns what the pressure layer draws. Place names keep clear of its `labelPoints`. */
export function layOutIsobars(raster: WeatherRaster, viewport: Viewport) {
  const segments = traceIsobars(raster);
  const centers = findPressureCenters(raster);
  const labelledSegments = selectLabelledSegments(segments, centers, viewport.resolution);
  const labelPoints = [...centers, ...labelledSegments.map(({ start }) => start)];
  return { viewport, segments, centers, labelledSegments, labelPoints };
}

export type IsobarLayout = ReturnType<typeof layOutIsobars>;

export function createIsobarScene(
  skia: SkiaApi,
  { viewport, segments, centers, labelledSegments }: IsobarLayout,
  { font, palette }: IsobarStyle,
) {
  const path = buildPath(skia, builder => {
    for (const { start, end } of segments) {
      builder.addPoly([toScreenPoint(viewport, start), toScreenPoint(viewport, end)], false);
    }
  });
  const paint = createStrokePaint(skia, palette.label, 1);
  paint.setAlphaf(LINE_OPACITY);

  function createText({ x, y }: Point, text: string, baseline: number, scale = 1) {
    const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, item) => sum + item, 0);
    return { point: { x, y }, text, width, baseline, scale };
  }

  return {
    lines: { viewport, shapes: [{ path, paint }] },
    font,
    textPaints: [
      createStrokePaint(skia, palette.halo, HALO_WIDTH),
      createFillPaint(skia, palette.label),
    ],
    texts: [
      ...labelledSegments.map(({ start, pressureHpa }) =>
        createText(start, String(pressureHpa), ISOBAR_FONT_SIZE / 3),
      ),
      ...centers.flatMap(center => [
        createText(center, CENTER_SYMBOLS[center.kind], 1, SYMBOL_SCALE),
        createText(center, center.pressureHpa.toFixed(0), 1.5 * ISOBAR_FONT_SIZE),
      ]),
    ],
  };
}

export function drawIsobarScene(
  frame: MapFrame,
  scene: ReturnType<typeof createIsobarScene>,
): void {
  'worklet';
  const { canvas, viewport } = frame;
  canvas.save();
  drawPathScene(frame, scene.lines);
  canvas.restore();
  for (const { point, text, width, baseline, scale } of scene.texts) {
    const { x, y } = toScreenPoint(viewport, point);
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    for (const paint of scene.textPaints)
      canvas.drawText(text, -width / 2, baseline, paint, scene.font);
    canvas.restore();
  }
}
