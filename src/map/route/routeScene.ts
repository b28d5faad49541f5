import type { SkFont } from '@shopify/react-native-skia';
import type { Position } from '../../domain/geodesy/position';
import { computeBounds, projectPolyline, type Point } from '../../domain/map/mercator';
import { toScreenPoint, type Size } from '../../domain/map/viewport';
import type { ColorName, Colors } from '../../styles/colors';
import { createFillPaint, createStrokePaint, type MapFrame } from '../drawing';
import type { SkiaApi } from '../skia';

export type LegStyle = 'normal' | 'warning' | 'unknown' | 'obstructed';

/** Each differs in width or pattern as well as in colour. */
const LEG_STROKES: Record<LegStyle, { color: ColorName; width: number; dashes?: number[] }> = {
  normal: { color: 'primary', width: 3 },
  warning: { color: 'accent', width: 5.5 },
  unknown: { color: 'muted', width: 3, dashes: [8, 5] },
  obstructed: { color: 'danger', width: 6, dashes: [2.5, 3.5] },
};

export const MARKER_FONT_SIZE = 11;
/** The typeface's digits are all 0.6 em wide and 0.7 em high. */
const DIGIT_WIDTH = 0.6 * MARKER_FONT_SIZE;
const DIGIT_HEIGHT = 0.7 * MARKER_FONT_SIZE;
const MIN_MARKER_RADIUS = 9;
const MARKER_PADDING = 3;
/** In pixels. Closer markers are omitted and shorter legs merged, which bounds the draw calls. */
const MIN_MARKER_SPACING = 28;
const MIN_LINE_LENGTH = 3;

interface RouteSceneOptions {
  waypoints: readonly Position[];
  legStyles: readonly LegStyle[];
  colors: Colors;
  /** Null while it loads. */
  font: SkFont | null;
}

export function createRouteScene(
  skia: SkiaApi,
  { waypoints, legStyles, colors, font }: RouteSceneOptions,
) {
  const points = projectPolyline(waypoints);
  const { left, top, right, bottom } = computeBounds(points);
  const legPaints = Object.entries(LEG_STROKES).map(([style, { color, width, dashes }]) => {
    const paint = createStrokePaint(skia, colors[color], width);
    if (dashes) paint.setPathEffect(skia.PathEffect.MakeDash(dashes));
    return [style, paint] as const;
  });
  return {
    points,
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    legStyles,
    legPaints: Object.fromEntries(legPaints),
    markerPaint: createFillPaint(skia, colors.page),
    outlinePaint: createStrokePaint(skia, colors.primary, 2),
    textPaint: createFillPaint(skia, colors.primary),
    font,
  };
}

type RouteScene = ReturnType<typeof createRouteScene>;

function overlapsView(start: Point, end: Point, { width, height }: Size): boolean {
  'worklet';
  return (
    Math.max(start.x, end.x) > -MIN_MARKER_SPACING &&
    Math.max(start.y, end.y) > -MIN_MARKER_SPACING &&
    Math.min(start.x, end.x) < width + MIN_MARKER_SPACING &&
    Math.min(start.y, end.y) < height + MIN_MARKER_SPACING
  );
}

function drawLegs(
  { canvas, viewport }: MapFrame,
  { legStyles, legPaints }: RouteScene,
  points: Point[],
): void {
  'worklet';
  let start = points[0];
  legStyles.forEach((style, index) => {
    const end = points[index + 1];
    const paint = legPaints[style];
    if (!start || !end || !paint) return;
    const isShort = Math.hypot(end.x - start.x, end.y - start.y) < MIN_LINE_LENGTH;
    if (isShort && legStyles[index + 1] === style) return;
    if (overlapsView(start, end, viewport)) canvas.drawLine(start.x, start.y, end.x, end.y, paint);
    start = end;
  });
}

function drawMarkers({ canvas, viewport }: MapFrame, scene: RouteScene, points: Point[]): void {
  'worklet';
  let previous = { x: Infinity, y: Infinity };
  points.forEach((point, index) => {
    const { x, y } = point;
    const overlapsPreviousMarker = Math.hypot(x - previous.x, y - previous.y) < MIN_MARKER_SPACING;
    if (
      (overlapsPreviousMarker && index < points.length - 1) ||
      !overlapsView(point, point, viewport)
    )
      return;
    previous = point;
    const text = String(index + 1);
    const halfWidth = (text.length * DIGIT_WIDTH) / 2;
    const radius = Math.max(MIN_MARKER_RADIUS, halfWidth + MARKER_PADDING);
    canvas.drawCircle(x, y, radius, scene.markerPaint);
    canvas.drawCircle(x, y, radius, scene.outlinePaint);
    if (scene.font)
      canvas.drawText(text, x - halfWidth, y + DIGIT_HEIGHT / 2, scene.textPaint, scene.font);
  });
}

export function drawRouteScene(frame: MapFrame, scene: RouteScene): void {
  'worklet';
  // Offsets from one centre keep a route that crosses 180° in a single copy of the world.
  const origin = toScreenPoint(frame.viewport, scene.center);
  const points = scene.points.map(({ x, y }) => ({
    x: origin.x + (x - scene.center.x) / frame.viewport.resolution,
    y: origin.y + (y - scene.center.y) / frame.viewport.resolution,
  }));
  drawLegs(frame, scene, points);
  drawMarkers(frame, scene, points);
}
