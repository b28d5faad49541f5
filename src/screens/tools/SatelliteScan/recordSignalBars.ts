import type { SkCanvas, SkPicture, SkTypeface } from '@shopify/react-native-skia';
import { drawCenteredTexts } from '../../../components/diagrams/drawCenteredTexts';
import type { Point } from '../../../components/diagrams/polarGeometry';
import {
  createFillPaint,
  createStrokePaint,
  recordPicture,
  type SkiaApi,
} from '../../../components/diagrams/skia';
import { getItemAt } from '../../../domain/arrays';
import type { Constellation, Satellite } from '../../../domain/satellites/satellite';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import type { Colors, ThemeName } from '../../../styles/colors';
import { getConstellationColor } from '../../../styles/constellationColors';
import { SPACING } from '../../../styles/metrics';
import { TEXT_VARIANTS } from '../../../styles/typography';

/** A phone's antenna rarely exceeds this. */
const FULL_SCALE_DB_HZ = 50;
const TRACK = { width: 12, height: 44, cornerRadius: 4 };
const BORDER_WIDTH = 1.5;
const COLUMN_WIDTH = 33;
/** Of the strength above a track and of the name below it. */
const TEXT_HEIGHT = 18;

export interface BarLayout {
  height: number;
  cellWidth: number;
  cellHeight: number;
  fontSize: number;
  /** The centre of each bar's cell. */
  centers: Point[];
}

/** Wraps `barCount` cells into centred rows, in the direction of reading. */
export function layOutBars(
  barCount: number,
  width: number,
  textScale: number,
  isRtl: boolean,
): BarLayout {
  const cellWidth = COLUMN_WIDTH * textScale;
  const cellHeight = TRACK.height + 2 * TEXT_HEIGHT * textScale;
  const rowSpacing = cellHeight + SPACING.md;
  const columnCount = Math.max(1, Math.floor((width - 2 * SPACING.md) / cellWidth));
  const centers = Array.from({ length: barCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, barCount - rowIndex * columnCount);
    const offset = ((index % columnCount) - (rowLength - 1) / 2) * cellWidth;
    return {
      x: width / 2 + (isRtl ? -offset : offset),
      y: SPACING.md + rowIndex * rowSpacing + cellHeight / 2,
    };
  });
  const height = Math.ceil(barCount / columnCount) * rowSpacing + SPACING.md;
  return {
    height,
    cellWidth,
    cellHeight,
    fontSize: TEXT_VARIANTS.micro.fontSize * textScale,
    centers,
  };
}

export function formatStrength(cn0DbHz: number | null): string {
  return cn0DbHz === null ? UNKNOWN_VALUE : String(Math.round(cn0DbHz));
}

/** The bar rises from the bottom of the track at `center`. Its edges lie `inset` inside that. */
function createBarShape({ x, y }: Point, height: number, inset: number) {
  const rect = {
    x: x - TRACK.width / 2 + inset,
    y: y + TRACK.height / 2 - height + inset,
    width: TRACK.width - 2 * inset,
    height: height - 2 * inset,
  };
  return { rect, rx: TRACK.cornerRadius - inset, ry: TRACK.cornerRadius - inset };
}

interface BarStyle {
  colors: Colors;
  themeName: ThemeName;
  /** Undefined until it has loaded. */
  typeface: SkTypeface | undefined;
}

function drawBars(
  skia: SkiaApi,
  canvas: SkCanvas,
  satellites: readonly Satellite[],
  { centers }: BarLayout,
  { colors, themeName }: BarStyle,
): void {
  const trackPaint = createFillPaint(skia, colors.raised);
  const createPaints = (constellation: Constellation) => {
    const color = getConstellationColor(constellation, themeName);
    return {
      fill: createFillPaint(skia, color),
      border: createStrokePaint(skia, color, BORDER_WIDTH),
    };
  };
  const paintsByConstellation: Partial<Record<Constellation, ReturnType<typeof createPaints>>> = {};
  satellites.forEach(({ constellation, status, cn0DbHz }, index) => {
    const center = getItemAt(centers, index);
    canvas.drawRRect(createBarShape(center, TRACK.height, 0), trackPaint);
    if (cn0DbHz === null) return;
    const { fill, border } = (paintsByConstellation[constellation] ??= createPaints(constellation));
    const height = Math.max(
      2 * BORDER_WIDTH,
      TRACK.height * Math.min(1, cn0DbHz / FULL_SCALE_DB_HZ),
    );
    if (status === 'used') canvas.drawRRect(createBarShape(center, height, 0), fill);
    else canvas.drawRRect(createBarShape(center, height, BORDER_WIDTH / 2), border);
  });
}

/** Records a bar for each satellite, with its strength and its name. One in the fix is filled. */
export function recordSignalBars(
  skia: SkiaApi,
  satellites: readonly Satellite[],
  layout: BarLayout,
  style: BarStyle,
): SkPicture {
  const { centers, cellHeight, fontSize } = layout;
  const { colors, typeface } = style;
  const textOffset = (cellHeight + TRACK.height) / 4;
  const listTexts = (offset: number, getText: (satellite: Satellite) => string) =>
    centers.map(({ x, y }, index) => ({
      x,
      y: y + offset,
      text: getText(getItemAt(satellites, index)),
    }));
  return recordPicture(skia, canvas => {
    drawBars(skia, canvas, satellites, layout, style);
    if (!typeface) return;
    const strengths = listTexts(-textOffset, satellite => formatStrength(satellite.cn0DbHz));
    const names = listTexts(textOffset, satellite => satellite.name);
    drawCenteredTexts(skia, canvas, strengths, { typeface, fontSize, color: colors.text });
    drawCenteredTexts(skia, canvas, names, { typeface, fontSize, color: colors.muted });
  });
}
