import type { FontHinting, SkFont, SkPaint, SkTypeface } from '@shopify/react-native-skia';
import { recordShapes } from '../../../../../components/diagrams/recordShapes';
import { createFillPaint, type SkiaApi } from '../../../../../components/diagrams/skia';
import { createRange } from '../../../../../domain/arrays';
import type { Colors } from '../../../../../styles/colors';
import { TEXT_VARIANTS } from '../../../../../styles/typography';
import { drawPicture } from '../canvas/drawPicture';
import { getReferenceDeg, wrapValue } from '../pose';
import {
  formatTapeFigure,
  getLabelStepDeg,
  getMarkerLabelX,
  listLabelBearingsDeg,
  MARKER_SIZE,
  SCALE_HEIGHT,
} from './tapeGeometry';
import type { ViewFrame } from './viewFrame';
import { getBearingX, type ViewGeometry } from './viewGeometry';

const TICK_COUNTS_PER_LABEL = { nakedEye: 5, binoculars: 4 };
const FONT_HINTING_NONE: FontHinting.None = 0;
const POINTER_WIDTH = 2;
/** Points to the right. */
const CHEVRON_PATH = 'M-2 -4l4 4l-4 4';
/** From a marker's centre, where it has a chevron. */
const CHEVRON_OFFSET = 20;
const FIGURE_OFFSET = -4;
/** Half the height of a digit, in ems. */
const BASELINE_SHIFT = 0.35;

interface TapeStyle {
  colors: Colors;
  typeface: SkTypeface;
  textScale: number;
}

/** Without hinting, a figure keeps its shape as it slides. */
function createFont(skia: SkiaApi, { typeface, textScale }: TapeStyle, fontSize: number): SkFont {
  const font = skia.Font(typeface, fontSize * textScale);
  font.setHinting(FONT_HINTING_NONE);
  font.setSubpixel(true);
  return font;
}

/** The ticks repeat at each label, so they are recorded once and moved by less than that period. */
export function recordCompassTape(skia: SkiaApi, geometry: ViewGeometry, style: TapeStyle) {
  const { colors } = style;
  const period = getLabelStepDeg(geometry) * geometry.pointsPerDeg;
  const tickCount = TICK_COUNTS_PER_LABEL[geometry.isMagnified ? 'binoculars' : 'nakedEye'];
  const tickPaths = createRange(Math.ceil(geometry.width / period + 1) * tickCount).map(
    index => `M${((index * period) / tickCount).toFixed(1)} 27v${index % tickCount === 0 ? 10 : 5}`,
  );
  return {
    period,
    ticks: recordShapes(skia, [{ d: tickPaths.join(''), stroke: colors.text, strokeOpacity: 0.6 }]),
    chevron: recordShapes(skia, [
      { d: CHEVRON_PATH, stroke: colors.slate, strokeWidth: 1.8, strokeLinecap: 'round' },
    ]),
    labelFont: createFont(skia, style, TEXT_VARIANTS.micro.fontSize),
    markerFont: createFont(skia, style, TEXT_VARIANTS.label.fontSize),
    textPaint: createFillPaint(skia, colors.text),
    accentPaint: createFillPaint(skia, colors.accent),
    slatePaint: createFillPaint(skia, colors.slate),
  };
}

type CompassTape = ReturnType<typeof recordCompassTape>;

function drawFigure(
  frame: ViewFrame,
  text: string,
  centerX: number,
  font: SkFont,
  paint: SkPaint,
): void {
  'worklet';
  const width = font
    .getGlyphWidths(font.getGlyphIDs(text))
    .reduce((sum, advance) => sum + advance, 0);
  const y = frame.geometry.topInset + MARKER_SIZE.height / 2 + BASELINE_SHIFT * font.getSize();
  frame.canvas.drawText(text, centerX - width / 2, y, paint, font);
}

/** Marks `bearingDeg`, with its figure clear of a marker at `avoidedX`. Out of view, it has a chevron. */
function drawMarker(
  frame: ViewFrame,
  tape: CompassTape,
  bearingDeg: number,
  paint: SkPaint,
  avoidedX?: number,
): void {
  'worklet';
  const { canvas, geometry, lookDeg } = frame;
  const { width, height } = MARKER_SIZE;
  const y = geometry.topInset;
  const x = getBearingX(geometry, lookDeg, bearingDeg);
  const labelX = getMarkerLabelX(geometry, x, avoidedX);
  const rect = { x: labelX - width / 2, y, width, height };
  canvas.drawRRect({ rect, rx: height / 2, ry: height / 2 }, paint);
  canvas.drawRect(
    {
      x: x - POINTER_WIDTH / 2,
      y: y + height,
      width: POINTER_WIDTH,
      height: SCALE_HEIGHT - height,
    },
    paint,
  );
  const side = Number(x > geometry.width) - Number(x < geometry.leftInset);
  if (side !== 0) {
    const chevronX = labelX + side * CHEVRON_OFFSET;
    drawPicture(canvas, tape.chevron, { x: chevronX, y: y + height / 2, scaleX: side });
  }
  const figureX = labelX + side * FIGURE_OFFSET;
  drawFigure(frame, `${formatTapeFigure(bearingDeg)}°`, figureX, tape.markerFont, tape.slatePaint);
}

/** Draws true bearings across the top of the view, and marks the heading and the target in sight. */
export function drawCompassTape(
  frame: ViewFrame,
  tape: CompassTape,
  targetIndex: number | undefined,
): void {
  'worklet';
  const { canvas, geometry, pose, lookDeg } = frame;
  const getX = (bearingDeg: number) => getBearingX(geometry, lookDeg, bearingDeg);
  const scrollX = lookDeg * geometry.pointsPerDeg - geometry.width / 2;
  drawPicture(canvas, tape.ticks, { x: -wrapValue(scrollX, tape.period), y: geometry.topInset });
  for (const bearingDeg of listLabelBearingsDeg(geometry, pose, lookDeg, targetIndex))
    drawFigure(
      frame,
      formatTapeFigure(bearingDeg),
      getX(bearingDeg),
      tape.labelFont,
      tape.textPaint,
    );
  if (targetIndex === undefined) {
    drawMarker(frame, tape, pose.own.headingDeg, tape.textPaint);
    return;
  }
  const targetDeg = getReferenceDeg(pose, targetIndex);
  drawMarker(frame, tape, pose.own.headingDeg, tape.textPaint, getX(targetDeg));
  drawMarker(frame, tape, targetDeg, tape.accentPaint);
}
