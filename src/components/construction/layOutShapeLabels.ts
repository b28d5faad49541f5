import { createRange, getItemAt } from '../../domain/arrays';
import { normalizeBearing, toRadians } from '../../domain/geodesy/angles';
import type { Phrase } from '../../domain/problems/phrase';
import type { Shape } from '../../domain/problems/shapes';
import { LABEL_LINE_SPACING } from '../diagrams/layOutLabels';
import { getPolarPoint, type Point } from '../diagrams/polarGeometry';
import { ANGLE_RADIUS, locateOnLine, measureLength } from './canvasPaths';
import type { Box, Projection } from './fitProjection';

const CELL_SIZE = 6;
/** In ems, for figures mixed with letters and spaces. */
const CHARACTER_WIDTH = 0.54;
const MARK_RADIUS = 8;
/** Text beside a steeper line is level. */
const MAX_ROTATION_DEG = 62;
const COSTS = { line: 4, label: 15, outside: 20, laterCandidate: 0.35 };

interface PositionedLabel extends Point {
  text: string;
  rotationDeg: number;
}

interface TextSize {
  width: number;
  height: number;
}

type Placement = Omit<PositionedLabel, 'text'>;

/** Records what is drawn in each cell of the canvas, as the cost of covering it. */
function createCostGrid(box: Box) {
  const costs = new Map<number, number>();
  const getKey = ({ x, y }: Point) =>
    Math.round(y / CELL_SIZE) * 10_000 + Math.round(x / CELL_SIZE);
  const isInside = ({ x, y }: Point) =>
    x > box.left + 2 && x < box.right - 2 && y > box.top && y < box.bottom;
  return {
    addCost(points: readonly Point[], cost: number) {
      for (const point of points)
        costs.set(getKey(point), Math.max(cost, costs.get(getKey(point)) ?? 0));
    },
    sumCosts: (points: readonly Point[]) =>
      points.reduce(
        (sum, point) => sum + (isInside(point) ? (costs.get(getKey(point)) ?? 0) : COSTS.outside),
        0,
      ),
  };
}

function sampleRectangle({ x, y, rotationDeg }: Placement, { width, height }: TextSize): Point[] {
  const [sine, cosine] = [Math.sin(toRadians(rotationDeg)), Math.cos(toRadians(rotationDeg))];
  const points: Point[] = [];
  for (let along = -width / 2; along <= width / 2; along += CELL_SIZE) {
    for (let across = -height / 2; across <= height / 2; across += CELL_SIZE) {
      points.push({ x: x + along * cosine - across * sine, y: y + along * sine + across * cosine });
    }
  }
  return points;
}

function sampleLine(points: readonly Point[], maxSampleCount: number): Point[] {
  const sampleCount = Math.ceil(
    Math.min(maxSampleCount, 1 + (1.5 * measureLength(points)) / CELL_SIZE),
  );
  return createRange(sampleCount + 1).map(index => locateOnLine(points, index / sampleCount).point);
}

/** Sets level text so that its nearest corner is `gap` from `point`, along `directionDeg`. */
function getAdjacentPlacement(
  point: Point,
  directionDeg: number,
  gap: number,
  { width, height }: TextSize,
): Placement {
  const angleRad = toRadians(directionDeg);
  const reach = (Math.abs(Math.sin(angleRad)) * width + Math.abs(Math.cos(angleRad)) * height) / 2;
  return { ...getPolarPoint(point, gap + reach, directionDeg), rotationDeg: 0 };
}

function listPlacementsAround({ x, y }: Point, { width, height }: TextSize): Placement[] {
  const [reachX, reachY] = [width / 2 + MARK_RADIUS + 4, height / 2 + MARK_RADIUS + 4];
  // prettier-ignore
  const offsets = [[0, -1], [1, 0], [-1, 0], [0, 1], [0.85, -0.8], [-0.85, -0.8], [0.85, 0.8], [-0.85, 0.8]] as const;
  return offsets.map(([right, down]) => ({
    x: x + right * reachX,
    y: y + down * reachY,
    rotationDeg: 0,
  }));
}

function listLinePlacements(points: Point[], size: TextSize): Placement[] {
  const anchors = [0.5, 0.35, 0.65].map(fraction => locateOnLine(points, fraction));
  const fitsAlongLine = measureLength(points) > 0.85 * size.width;
  const alignedPlacements = anchors.flatMap(({ point, directionDeg }) => {
    const rotationDeg = (normalizeBearing(directionDeg) % 180) - 90;
    if (!fitsAlongLine || Math.abs(rotationDeg) > MAX_ROTATION_DEG) return [];
    return [0, 180].map(turnDeg => ({
      ...getPolarPoint(point, size.height / 2 + 8, rotationDeg + turnDeg),
      rotationDeg,
    }));
  });
  return [
    ...alignedPlacements,
    ...[...anchors, locateOnLine(points, 1)].flatMap(({ point }) =>
      listPlacementsAround(point, size),
    ),
  ];
}

/** Lists the placements of a shape's label, from the most to the least preferred. */
function listPlacements(shape: Shape, { getPoint }: Projection, size: TextSize): Placement[] {
  if ('points' in shape) return listLinePlacements(shape.points.map(getPoint), size);
  const point = getPoint(shape.point);
  if (shape.type === 'mark')
    return shape.symbol === 'none'
      ? [{ ...point, rotationDeg: 0 }]
      : listPlacementsAround(point, size);
  const bisectorDeg = shape.startDeg + shape.sweepDeg / 2;
  return [
    ...[3, 16, 30].map(gap => getAdjacentPlacement(point, bisectorDeg, ANGLE_RADIUS + gap, size)),
    ...listPlacementsAround(getPolarPoint(point, ANGLE_RADIUS, bisectorDeg), size),
  ];
}

/** Lists `text` on one line and, if it starts with a name, with its figures on a second line. */
function listTextLayouts(text: string): string[] {
  return [...new Set([text, text.replace(/^(\D{4,}) (?=\d)/, '$1\n')])];
}

function measureText(text: string, fontSize: number): TextSize {
  const lines = text.split('\n');
  return {
    width: Math.max(...lines.map(line => line.length)) * CHARACTER_WIDTH * fontSize,
    height: fontSize * (1 + (lines.length - 1) * LABEL_LINE_SPACING),
  };
}

interface Candidate {
  text: string;
  size: TextSize;
  placement: Placement;
  /** 0 for the preferred placement. */
  rank: number;
}

/** Runs on each move of a drag, so it skips every candidate that cannot be the cheapest. */
function chooseCandidate(
  candidates: Candidate[],
  grid: ReturnType<typeof createCostGrid>,
): Candidate {
  let best = { candidate: getItemAt(candidates, 0), cost: Infinity };
  for (const candidate of candidates.sort((left, right) => left.rank - right.rank)) {
    const { placement, size, rank } = candidate;
    const rankCost = rank * COSTS.laterCandidate;
    if (rankCost >= best.cost) break;
    const cost = rankCost + grid.sumCosts(sampleRectangle(placement, size));
    if (cost < best.cost) best = { candidate, cost };
  }
  return best.candidate;
}

interface LabelOptions {
  projection: Projection;
  box: Box;
  fontSize: number;
  formatPhrase(phrase: Phrase): string;
}

/** Places each label in turn where it covers the least. `isFree` tests a square for decoration. */
export function layOutShapeLabels(
  shapes: readonly Shape[],
  { projection, box, fontSize, formatPhrase }: LabelOptions,
) {
  const grid = createCostGrid(box);
  const sampleSquare = (center: Point, side: number) =>
    sampleRectangle({ ...center, rotationDeg: 0 }, { width: side, height: side });
  // A wrong answer can draw a line far longer than the canvas.
  const maxSampleCount = (2 * (box.right + box.bottom)) / CELL_SIZE;
  for (const shape of shapes) {
    if (shape.type === 'mark' && shape.symbol !== 'none') {
      grid.addCost(sampleSquare(projection.getPoint(shape.point), MARK_RADIUS), COSTS.label);
    } else if (shape.type === 'area' && shape.color === 'guide') {
      // A silhouette is too dark for text.
      const outline = [...shape.points, ...shape.points.slice(0, 1)].map(projection.getPoint);
      grid.addCost(sampleLine(outline, maxSampleCount), COSTS.label);
    } else if ((shape.type === 'line' || shape.type === 'ray') && shape.color !== 'guide') {
      grid.addCost(sampleLine(shape.points.map(projection.getPoint), maxSampleCount), COSTS.line);
    }
  }

  const labels = new Map<Shape, PositionedLabel>();
  // A line's label has the most room to move, so it comes last.
  for (const shape of [
    ...shapes.filter(item => 'point' in item),
    ...shapes.filter(item => 'points' in item),
  ]) {
    if (shape.label === undefined) continue;
    const candidates = listTextLayouts(formatPhrase(shape.label)).flatMap(text => {
      const size = measureText(text, fontSize);
      return listPlacements(shape, projection, size).map((placement, rank) => ({
        text,
        size,
        placement,
        rank,
      }));
    });
    const { text, size, placement } = chooseCandidate(candidates, grid);
    grid.addCost(sampleRectangle(placement, size), COSTS.label);
    labels.set(shape, { ...placement, text });
  }
  return {
    labels,
    isFree: (center: Point, side: number) => grid.sumCosts(sampleSquare(center, side)) === 0,
  };
}
