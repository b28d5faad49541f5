import type { SkFont } from '@shopify/react-native-skia';
import { createFillPaint, createStrokePaint, type SkiaApi } from '../../components/diagrams/skia';
import type { Point } from '../../domain/map/mercator';
import { toScreenPoint, type Viewport } from '../../domain/map/viewport';
import type { IsobarSegment, PressureCenter } from '../../domain/weather/pressureChart';
import type { MapPalette } from '../../styles/mapColors';
import { buildPath, type MapFrame } from '../drawing';
import { drawPathScene } from '../pathScene';

export const ISOBAR_FONT_SIZE = 11;
const LINE_OPACITY = 0.55;
const HALO_WIDTH = 3.5;
/** Weather charts use these letters in every language. */
const CENTER_SYMBOLS = { high: 'H', low: 'L' };
const SYMBOL_SCALE = 2.4;

interface IsobarStyle {
  font: SkFont;
  palette: MapPalette;
}

export interface PressureChart {
  segments: IsobarSegment[];
  centers: PressureCenter[];
}

export function createIsobarScene(
  skia: SkiaApi,
  { segments, centers }: PressureChart,
  viewport: Viewport,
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
    texts: centers.flatMap(center => [
      createText(center, CENTER_SYMBOLS[center.kind], 1, SYMBOL_SCALE),
      createText(center, center.pressureHpa.toFixed(0), 1.5 * ISOBAR_FONT_SIZE),
    ]),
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
