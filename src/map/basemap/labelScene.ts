import { weakMapMemoize } from '@reduxjs/toolkit';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { createFillPaint, createStrokePaint, type SkiaApi } from '../../components/diagrams/skia';
import {
  packLines,
  packPoints,
  projectPosition,
  unpackLines,
  unpackPoints,
  unprojectPoint,
  unwrapX,
  type Line,
  type Point,
} from '../../domain/map/mercator';
import {
  computeNmPerPixel,
  getPreloadBounds,
  toScreenPoint,
  type Rect,
  type Size,
  type Viewport,
} from '../../domain/map/viewport';
import type { MapPalette } from '../../styles/mapColors';
import type { MapFrame } from '../drawing';
import type { LabelSprite, SpriteFactory } from './labelSprite';
import type { LabelKind, MapLabel } from './mapLabel';

/** What labels keep clear of. */
export interface LabelSpace {
  insets?: EdgeInsets;
  obstacleRects?: readonly Rect[];
  markerPoints?: readonly Point[];
  /** A route. Only a label that `isOnRoute` may cross it, and only where it has no other room. */
  lines?: readonly Line[];
}

const DOT_RADIUS = 2.5;
const MARKER_RADIUS = 12;
const EDGE_MARGIN = 5;
/** Keeps two labels on one line from reading as one. */
const LABEL_SPACING = 6;
/** From a label's position to its nearest edge. */
const GAPS = { dot: 6, island: 9, marker: MARKER_RADIUS + 4, card: 9, badge: 24 };
/** From a marker's centre to the nearest corner of a label that is diagonal to it. */
const CORNER_GAP = { x: MARKER_RADIUS + 1, y: 3 };
const SIDES = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];
const MAX_LABEL_COUNT = 100;
/** A route of more lines is so dense that its markers keep the labels off it. */
const MAX_LINE_COUNT = 80;
const LINE_CLEARANCE = 2;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the corner of a box that lies `gap` beyond the line through the origin normal to `direction`. */
function computeOffset({ width, height }: Size, direction: Point, gap: number): Point {
  const distance = gap + (Math.abs(direction.x) * width + Math.abs(direction.y) * height) / 2;
  return { x: direction.x * distance - width / 2, y: direction.y * distance - height / 2 };
}

/** A slanting route crosses a wide label on all four sides of a marker, but leaves two corners free. */
function listCornerOffsets({ width, height }: Size): Point[] {
  return [CORNER_GAP.x, -CORNER_GAP.x - width].flatMap(x =>
    [CORNER_GAP.y, -CORNER_GAP.y - height].map(y => ({ x, y })),
  );
}

/** Returns the label's possible top left corners, relative to its anchor, in order of preference. */
function listOffsets(kind: LabelKind, size: Size, direction: Point | undefined): Point[] {
  switch (kind) {
    case 'port':
      return SIDES.map(side => computeOffset(size, side, GAPS.dot));
    case 'island':
      return SIDES.map(side => computeOffset(size, side, GAPS.island));
    case 'marker':
      return [
        ...SIDES.map(side => computeOffset(size, side, GAPS.marker)),
        ...listCornerOffsets(size),
      ];
    case 'land':
    case 'water':
      return [{ x: -size.width / 2, y: -size.height / 2 }];
    case 'parallel':
      return [{ x: EDGE_MARGIN, y: -size.height }];
    case 'meridian':
      return [{ x: EDGE_MARGIN, y: EDGE_MARGIN }];
    case 'card':
      return direction
        ? [direction, { x: -direction.x, y: -direction.y }].map(side =>
            computeOffset(size, side, GAPS.card),
          )
        : [...SIDES].reverse().map(side => computeOffset(size, side, GAPS.badge));
  }
}

/** Returns the labels that are in or near `viewport`, and shown at its scale. */
export function selectLabels(labels: readonly MapLabel[], viewport: Viewport): MapLabel[] {
  const { left, top, right, bottom } = getPreloadBounds(viewport);
  const nmPerPixel = computeNmPerPixel(viewport);
  const northDeg = unprojectPoint({ x: left, y: top }).lat;
  const southDeg = unprojectPoint({ x: left, y: bottom }).lat;
  return labels
    .filter(label => {
      const { lat, maxNmPerPixel = Infinity } = label;
      if (lat > northDeg || lat < southDeg || nmPerPixel > maxNmPerPixel) return false;
      const x = unwrapX(projectPosition(label).x, viewport.x);
      return x >= left && x <= right;
    })
    .slice(0, MAX_LABEL_COUNT);
}

/** Equal labels share one appearance, which is then serialized for the UI thread only once. */
const getAppearance = weakMapMemoize(
  (sprite: LabelSprite, kind: LabelKind, isOnRoute: boolean, direction: Point | undefined) => ({
    kind,
    isOnRoute,
    sprite,
    offsets: listOffsets(kind, sprite, direction),
  }),
);

const getLabelItem = weakMapMemoize((label: MapLabel, createSprite: SpriteFactory) => {
  const { kind = 'port', isOnRoute = kind === 'card', direction } = label;
  return {
    point: projectPosition(label),
    appearance: getAppearance(createSprite(label), kind, isOnRoute, direction),
  };
});

interface LabelSceneOptions extends LabelSpace {
  createSprite: SpriteFactory;
  palette: MapPalette;
}

export function createLabelScene(
  skia: SkiaApi,
  labels: readonly MapLabel[],
  {
    createSprite,
    palette,
    insets = NO_INSETS,
    obstacleRects = [],
    markerPoints = [],
    lines = [],
  }: LabelSceneOptions,
) {
  const items = labels.map(label => getLabelItem(label, createSprite));
  const dotPaints = [
    createStrokePaint(skia, palette.halo, DOT_RADIUS),
    createFillPaint(skia, palette.label),
  ];
  return {
    points: packPoints(items.map(({ point }) => point)),
    appearances: items.map(({ appearance }) => appearance),
    dotPaints,
    insets,
    obstacleRects,
    markerPoints: packPoints(markerPoints),
    lines: packLines(lines.length > MAX_LINE_COUNT ? [] : lines),
  };
}

function hasOverlap(first: Rect, second: Rect): boolean {
  'worklet';
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function crossesRect({ start, end }: Line, rect: Rect): boolean {
  'worklet';
  // The separating axis test: along each side of the rectangle, and across the line.
  const halfWidth = rect.width / 2 + LINE_CLEARANCE;
  const halfHeight = rect.height / 2;
  const spanX = (end.x - start.x) / 2;
  const spanY = (end.y - start.y) / 2;
  const offsetX = start.x + spanX - rect.x - rect.width / 2;
  const offsetY = start.y + spanY - rect.y - halfHeight;
  return (
    Math.abs(offsetX) < halfWidth + Math.abs(spanX) &&
    Math.abs(offsetY) < halfHeight + Math.abs(spanY) &&
    Math.abs(spanX * offsetY - spanY * offsetX) <
      halfWidth * Math.abs(spanY) + halfHeight * Math.abs(spanX)
  );
}

function createSquare({ x, y }: Point, radius: number): Rect {
  'worklet';
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

/** Draws each label at the first of its offsets that is free and wholly in view, or else omits it. */
export function drawLabelScene(
  { canvas, viewport }: MapFrame,
  scene: ReturnType<typeof createLabelScene>,
): void {
  'worklet';
  const { insets } = scene;
  const occupiedRects = unpackPoints(scene.markerPoints)
    .map(point => createSquare(toScreenPoint(viewport, point), MARKER_RADIUS))
    .concat(scene.obstacleRects);
  const isFree = (rect: Rect) =>
    rect.x >= insets.left + EDGE_MARGIN &&
    rect.y >= insets.top &&
    rect.x + rect.width <= viewport.width - insets.right - EDGE_MARGIN &&
    rect.y + rect.height <= viewport.height - insets.bottom &&
    !occupiedRects.some(occupied => hasOverlap(rect, occupied));
  const screenLines = unpackLines(scene.lines).map(line => {
    const start = toScreenPoint(viewport, line.start);
    const x = start.x + (line.end.x - line.start.x) / viewport.resolution;
    return { start, end: { x, y: toScreenPoint(viewport, line.end).y } };
  });
  const isOffRoute = (rect: Rect) => !screenLines.some(line => crossesRect(line, rect));

  const points = unpackPoints(scene.points);
  for (const [index, { kind, isOnRoute, sprite, offsets }] of scene.appearances.entries()) {
    const anchor = toScreenPoint(viewport, points[index] as Point);
    if (kind === 'parallel') anchor.x = insets.left;
    if (kind === 'meridian') anchor.y = insets.top;
    const dotRect = kind === 'port' ? createSquare(anchor, DOT_RADIUS) : null;
    if (dotRect && !isFree(dotRect)) continue;
    const { width, height } = sprite;
    const freeRects = offsets
      .map(({ x, y }) => ({ x: anchor.x + x, y: anchor.y + y, width, height }))
      .filter(isFree);
    const rect = freeRects.find(isOffRoute) ?? (isOnRoute ? freeRects[0] : undefined);
    if (!rect) continue;
    occupiedRects.push({ ...rect, x: rect.x - LABEL_SPACING, width: width + 2 * LABEL_SPACING });
    if (dotRect) {
      occupiedRects.push(dotRect);
      for (const paint of scene.dotPaints) canvas.drawCircle(anchor.x, anchor.y, DOT_RADIUS, paint);
    }
    canvas.save();
    canvas.translate(rect.x, rect.y);
    for (const { shape, paint } of sprite.boxes) canvas.drawRRect(shape, paint);
    for (const { paragraph, x, y } of sprite.texts) paragraph.paint(canvas, x, y);
    if (sprite.icon) {
      canvas.translate(sprite.icon.x, sprite.icon.y);
      canvas.drawPath(sprite.icon.path, sprite.icon.paint);
    }
    canvas.restore();
  }
}
