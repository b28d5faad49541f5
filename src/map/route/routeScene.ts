import type { SkFont } from '@shopify/react-native-skia';
import { createFillPaint, createStrokePaint, type SkiaApi } from '../../components/diagrams/skia';
import { groupItems } from '../../domain/arrays';
import { toDegrees } from '../../domain/geodesy/angles';
import {
  packLines,
  packPoints,
  unpackLines,
  unpackPoints,
  type Point,
} from '../../domain/map/mercator';
import { toScreenPoint } from '../../domain/map/viewport';
import type { LegStyle, RoutePalette } from '../../styles/routeColors';
import { DIGIT_WIDTH_EM, HALF_DIGIT_HEIGHT_EM } from '../../styles/typography';
import { buildPath, buildPolygonPath, type MapFrame } from '../drawing';
import type { RouteLayout } from './routeLayout';

/** The styles of one map differ in width or pattern as well as in colour. */
const LEG_STROKES: Record<LegStyle, { width: number; dashes?: number[] }> = {
  within_limits: { width: 3 },
  near_limit: { width: 4 },
  over_limit: { width: 5 },
  not_checked: { width: 3, dashes: [8, 5] },
  passed: { width: 1.5 },
  active: { width: 4 },
  ahead: { width: 2.5 },
};
const CASING_WIDTH = 2.5;
const LAND_LINE_WIDTH = 7;
const LAND_DASHES = [3, 4];
/** Points along the x axis. */
const ARROW_POINTS = [
  { x: 9, y: 0 },
  { x: -7, y: -8 },
  { x: -3, y: 0 },
  { x: -7, y: 8 },
];
const CROSS_RADIUS = 4;

export const MARKER_FONT_SIZE = 13;
const DIGIT_WIDTH = DIGIT_WIDTH_EM * MARKER_FONT_SIZE;
const DIGIT_HEIGHT = 2 * HALF_DIGIT_HEIGHT_EM * MARKER_FONT_SIZE;
const MARKER_RADIUS = 10.5;
const MARKER_PADDING = 3;
const GLOW_RADIUS = 22;
const GLOW_OPACITY = 0.22;

export interface RouteAppearance {
  /** One for each leg. */
  legStyles: readonly LegStyle[];
  /** The waypoint that is being edited, or steered for. */
  selectedIndex: number | undefined;
  /** Colours the waypoints by progress, and omits the legs' handles. */
  isUnderWay: boolean;
}

interface RouteSceneOptions extends RouteAppearance {
  palette: RoutePalette;
  /** Null while it loads. */
  font: SkFont | null;
}

function createLegPaints(skia: SkiaApi, style: LegStyle, palette: RoutePalette) {
  const { width, dashes } = LEG_STROKES[style];
  const line = createStrokePaint(skia, palette.legs[style], width);
  if (dashes) line.setPathEffect(skia.PathEffect.MakeDash(dashes));
  return {
    line,
    casing: createStrokePaint(skia, palette.onMarker, width + CASING_WIDTH),
    fill: createFillPaint(skia, palette.legs[style]),
  };
}

export function createRouteScene(skia: SkiaApi, layout: RouteLayout, options: RouteSceneOptions) {
  const { legStyles, selectedIndex, isUnderWay, palette, font } = options;
  const paintsByStyle: Partial<Record<LegStyle, ReturnType<typeof createLegPaints>>> = {};
  const getLegStyle = (legIndex: number) => legStyles[legIndex] ?? 'not_checked';
  function getLegPaints(style: LegStyle) {
    return (paintsByStyle[style] ??= createLegPaints(skia, style, palette));
  }

  const landPaint = createStrokePaint(skia, palette.marker, LAND_LINE_WIDTH);
  const landDashPaint = createStrokePaint(
    skia,
    palette.legs.near_limit,
    LAND_LINE_WIDTH - CASING_WIDTH,
  );
  landDashPaint.setPathEffect(skia.PathEffect.MakeDash(LAND_DASHES));
  const glowPaint = createFillPaint(skia, palette.legs[isUnderWay ? 'active' : 'ahead']);
  glowPaint.setAlphaf(GLOW_OPACITY);
  const legGroups = [...groupItems(layout.lines, line => getLegStyle(line.legIndex))].map(
    ([style, lines]) => ({ lines: packLines(lines), paints: getLegPaints(style) }),
  );
  const landLines = packLines(layout.landLines);

  return {
    center: layout.center,
    strokes: [
      ...legGroups.map(({ lines, paints }) => ({ lines, paint: paints.casing })),
      ...legGroups.map(({ lines, paints }) => ({ lines, paint: paints.line })),
      ...[landPaint, landDashPaint].map(paint => ({ lines: landLines, paint })),
    ],
    arrows: (isUnderWay ? [] : layout.legHandles).map(({ index, point, direction }) => ({
      point,
      angleDeg: toDegrees(Math.atan2(direction.y, direction.x)),
      paint: getLegPaints(getLegStyle(index)).fill,
    })),
    markerPoints: packPoints(layout.waypointHandles.map(({ point }) => point)),
    markerIndices: Uint16Array.from(layout.waypointHandles, ({ index }) => index),
    selectedIndex: selectedIndex ?? Infinity,
    markerPaints: {
      earlier: createFillPaint(skia, isUnderWay ? palette.legs.passed : palette.marker),
      selected: createFillPaint(skia, palette.legs[isUnderWay ? 'active' : 'ahead']),
      later: createFillPaint(skia, isUnderWay ? palette.legs.ahead : palette.marker),
    },
    landfallPoints: layout.landfallPoints,
    arrowPath: buildPolygonPath(skia, [ARROW_POINTS]),
    crossPath: buildPath(skia, builder => {
      builder.moveTo(-CROSS_RADIUS, -CROSS_RADIUS).lineTo(CROSS_RADIUS, CROSS_RADIUS);
      builder.moveTo(-CROSS_RADIUS, CROSS_RADIUS).lineTo(CROSS_RADIUS, -CROSS_RADIUS);
    }),
    landfallPaint: createFillPaint(skia, palette.legs.over_limit),
    outlinePaint: createStrokePaint(skia, palette.onMarker, 2),
    textPaint: createFillPaint(skia, palette.onMarker),
    glowPaint,
    font,
  };
}

export function drawRouteScene(
  { canvas, viewport }: MapFrame,
  scene: ReturnType<typeof createRouteScene>,
): void {
  'worklet';
  const { center, outlinePaint, font } = scene;
  // Offsets from one centre keep a route that crosses 180° in a single copy of the world.
  const origin = toScreenPoint(viewport, center);
  const getScreenX = ({ x }: Point) => origin.x + (x - center.x) / viewport.resolution;
  const getScreenY = ({ y }: Point) => origin.y + (y - center.y) / viewport.resolution;
  function drawAtPoint(point: Point, drawShape: () => void) {
    canvas.save();
    canvas.translate(getScreenX(point), getScreenY(point));
    drawShape();
    canvas.restore();
  }

  for (const { lines, paint } of scene.strokes) {
    for (const { start, end } of unpackLines(lines)) {
      canvas.drawLine(
        getScreenX(start),
        getScreenY(start),
        getScreenX(end),
        getScreenY(end),
        paint,
      );
    }
  }
  for (const { point, angleDeg, paint } of scene.arrows) {
    drawAtPoint(point, () => {
      canvas.rotate(angleDeg, 0, 0);
      canvas.drawPath(scene.arrowPath, outlinePaint);
      canvas.drawPath(scene.arrowPath, paint);
    });
  }
  const { earlier, selected, later } = scene.markerPaints;
  unpackPoints(scene.markerPoints).forEach((point, markerIndex) => {
    const index = scene.markerIndices[markerIndex] ?? 0;
    const text = String(index + 1);
    const isSelected = index === scene.selectedIndex;
    const unselected = index < scene.selectedIndex ? earlier : later;
    drawAtPoint(point, () => {
      const halfWidth = (text.length * DIGIT_WIDTH) / 2;
      const radius = Math.max(MARKER_RADIUS, halfWidth + MARKER_PADDING) + (isSelected ? 2 : 0);
      if (isSelected) canvas.drawCircle(0, 0, GLOW_RADIUS, scene.glowPaint);
      canvas.drawCircle(0, 0, radius + 0.5, outlinePaint);
      canvas.drawCircle(0, 0, radius, isSelected ? selected : unselected);
      if (font) canvas.drawText(text, -halfWidth, DIGIT_HEIGHT / 2, scene.textPaint, font);
    });
  });
  // Drawn last, so that no waypoint's marker can cover a landfall's mark.
  for (const point of scene.landfallPoints) {
    drawAtPoint(point, () => {
      canvas.drawCircle(0, 0, MARKER_RADIUS, scene.landfallPaint);
      canvas.drawCircle(0, 0, MARKER_RADIUS, outlinePaint);
      canvas.drawPath(scene.crossPath, outlinePaint);
    });
  }
}
