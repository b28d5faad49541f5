import { normalizeBearing, toRadians } from '../../domain/geodesy/angles';
import type { Shape } from '../../domain/problems/shapes';
import { getPolarPoint, type Point } from '../diagrams/polarGeometry';
import { ANGLE_RADIUS, locateOnLine, measureLength } from './canvasPaths';
import { cropLine } from './cropLine';
import { isInBox, type Box, type Projection } from './fitProjection';
import { MARK_RADII } from './markPaths';
import type { Rectangle, Size } from './obstacles';

/** Text beside a steeper line is level. */
const MAX_ROTATION_DEG = 62;
const LINE_GAP = 8;
const MARK_GAPS = [6, 15];
const LINE_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
/** As multiples of the distance at which a label clears a point sideways, and vertically. */
// prettier-ignore
const OFFSETS_AROUND = [
  { x: 0, y: -1 }, { x: 1, y: 0 }, { x: -1, y: 0 }, { x: 0, y: 1 },
  { x: 0.9, y: -0.85 }, { x: -0.9, y: -0.85 }, { x: 0.9, y: 0.85 }, { x: -0.9, y: 0.85 },
];

export function* listPlacementsAround(
  { x, y }: Point,
  gap: number,
  { width, height }: Size,
  firstSide = 1,
) {
  for (const offset of OFFSETS_AROUND) {
    yield {
      x: x + firstSide * offset.x * (width / 2 + gap),
      y: y + offset.y * (height / 2 + gap),
      width,
      height,
      rotationDeg: 0,
    };
  }
}

export function* listLinePlacements(points: Point[], size: Size) {
  if (measureLength(points) > 1.1 * size.width) {
    for (const fraction of LINE_FRACTIONS) {
      const { point, directionDeg } = locateOnLine(points, fraction);
      const rotationDeg = (normalizeBearing(directionDeg) % 180) - 90;
      if (Math.abs(rotationDeg) > MAX_ROTATION_DEG) continue;
      for (const turnDeg of [0, 180]) {
        const center = getPolarPoint(point, size.height / 2 + LINE_GAP, rotationDeg + turnDeg);
        yield { ...center, ...size, rotationDeg };
      }
    }
  }
  for (const fraction of [...LINE_FRACTIONS, 1, 0])
    yield* listPlacementsAround(locateOnLine(points, fraction).point, LINE_GAP + 2, size);
}

function* listAnglePlacements(vertex: Point, startDeg: number, sweepDeg: number, size: Size) {
  for (const gap of [4, 16, 30]) {
    for (const fraction of [0.5, 0.25, 0.75]) {
      const directionDeg = startDeg + fraction * sweepDeg;
      const angleRad = toRadians(directionDeg);
      const reach =
        (Math.abs(Math.sin(angleRad)) * size.width + Math.abs(Math.cos(angleRad)) * size.height) /
        2;
      const center = getPolarPoint(vertex, ANGLE_RADIUS + gap + reach, directionDeg);
      yield { ...center, ...size, rotationDeg: 0 };
    }
  }
  const arcCenter = getPolarPoint(vertex, ANGLE_RADIUS, startDeg + sweepDeg / 2);
  for (const gap of [12, 20]) yield* listPlacementsAround(arcCenter, gap, size);
}

/** Yields the placements of a shape's label, the most preferred first. A shape outside `box` has none. */
export function* listLabelPlacements(
  shape: Shape,
  { getPoint }: Projection,
  box: Box,
  size: Size,
): Generator<Rectangle> {
  if ('points' in shape) {
    const points = cropLine(shape.points.map(getPoint), box);
    if (points.length > 0) yield* listLinePlacements(points, size);
    return;
  }
  const point = getPoint(shape.point);
  if (!isInBox(point, box)) return;
  if (shape.type === 'angle')
    yield* listAnglePlacements(point, shape.startDeg, shape.sweepDeg, size);
  else if (shape.symbol === 'none') yield { ...point, ...size, rotationDeg: 0 };
  else {
    // The outer side has fewer lines that could come between the mark and its label.
    const outerSide = point.x < (box.left + box.right) / 2 ? -1 : 1;
    for (const gap of MARK_GAPS)
      yield* listPlacementsAround(point, MARK_RADII[shape.symbol] + gap, size, outerSide);
  }
}
