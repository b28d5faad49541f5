import type { SkPaint, SkRect, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { Position } from '../../domain/geodesy/position';
import { projectPosition } from '../../domain/map/mercator';
import { toScreenPoint } from '../../domain/map/viewport';
import type { MapPalette } from '../../styles/mapColors';
import { FONT_FAMILIES } from '../../styles/typography';
import { createFillPaint, createStrokePaint, type MapFrame } from '../drawing';
import type { SkiaApi } from '../skia';

export interface MapLabel extends Position {
  text: string;
}

interface LabelStyle {
  fonts: SkTypefaceFontProvider;
  fontSize: number;
  palette: MapPalette;
}

const DOT_RADIUS = 2.5;
const HALO_WIDTH = 2.5;
const TEXT_OFFSET = 6;
const MAX_TEXT_WIDTH = 400;

export function createLabelScene(
  skia: SkiaApi,
  labels: readonly MapLabel[],
  { fonts, fontSize, palette }: LabelStyle,
) {
  const fillPaint = createFillPaint(skia, palette.label);
  const haloPaint = createStrokePaint(skia, palette.halo, HALO_WIDTH);

  // Unlike `drawText`, a paragraph joins and orders Arabic letters.
  function layOutText(text: string, paint: SkPaint) {
    const builder = skia.ParagraphBuilder.Make({}, fonts);
    builder.pushStyle({ fontFamilies: [FONT_FAMILIES.semibold], fontSize }, paint);
    builder.addText(text);
    const paragraph = builder.build();
    paragraph.layout(MAX_TEXT_WIDTH);
    return paragraph;
  }

  const items = labels.map(label => {
    const fill = layOutText(label.text, fillPaint);
    const halo = layOutText(label.text, haloPaint);
    const point = projectPosition(label);
    return { point, fill, halo, width: fill.getLongestLine(), height: fill.getHeight() };
  });
  return { items, fillPaint, haloPaint };
}

function hasOverlap(first: SkRect, second: SkRect): boolean {
  'worklet';
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Puts each text to the right of its dot, or else to the left. Omits it if neither is free. */
export function drawLabelScene(
  { canvas, viewport }: MapFrame,
  scene: ReturnType<typeof createLabelScene>,
): void {
  'worklet';
  const occupiedRects: SkRect[] = [];
  for (const { point, fill, halo, width, height } of scene.items) {
    const { x, y } = toScreenPoint(viewport, point);
    if (x < 0 || y < 0 || x > viewport.width || y > viewport.height) continue;
    const row = { y: y - height / 2, width: width + 2 * TEXT_OFFSET, height };
    const rect = [
      { ...row, x: x - TEXT_OFFSET, textX: x + TEXT_OFFSET },
      { ...row, x: x - TEXT_OFFSET - width, textX: x - TEXT_OFFSET - width },
    ]
      .filter(({ textX }) => textX >= 0 && textX + width <= viewport.width)
      .find(candidate => !occupiedRects.some(occupied => hasOverlap(candidate, occupied)));
    if (!rect) continue;
    occupiedRects.push(rect);
    canvas.drawCircle(x, y, DOT_RADIUS, scene.haloPaint);
    canvas.drawCircle(x, y, DOT_RADIUS, scene.fillPaint);
    halo.paint(canvas, rect.textX, rect.y);
    fill.paint(canvas, rect.textX, rect.y);
  }
}
