import { createRange, getItemAt } from '../../domain/arrays';
import type { Phrase } from '../../domain/problems/phrase';
import type { Shape } from '../../domain/problems/shapes';
import { LABEL_LINE_SPACING } from '../diagrams/layOutLabels';
import { getPolarPoint, type Point } from '../diagrams/polarGeometry';
import { ANGLE_RADIUS, ARROW_FRACTION, locateOnLine, measureDistance } from './canvasPaths';
import { isInBox, type Box, type Projection } from './fitProjection';
import { listLabelPlacements } from './labelPlacements';
import { MARK_RADII } from './markPaths';
import {
  measureReach,
  sumCoverageCost,
  type Obstacle,
  type Rectangle,
  type Size,
} from './obstacles';

/** In ems. */
const CHARACTER_WIDTHS = { narrow: 0.28, letter: 0.54, figure: 0.62 };
const WEIGHTS = { guide: 0.01, shore: 0.03, line: 1, label: 3 };
const COSTS = { laterPlacement: 0.1, secondLine: 0.5, shiftedPoint: 0.05 };
const EDGE_MARGIN = 6;
const ARROWHEAD_RADIUS = 5;

interface PositionedLabel extends Rectangle {
  text: string;
}

interface LabelOptions {
  projection: Projection;
  box: Box;
  fontSize: number;
  formatPhrase(phrase: Phrase): string;
}

function listLineObstacles(points: readonly Point[], weight: number): Obstacle[] {
  return points
    .slice(1)
    .map((end, index) => ({ start: getItemAt(points, index), end, halfWidth: 4, weight }));
}

function createDotObstacle(center: Point, halfWidth: number): Obstacle {
  return { start: center, end: center, halfWidth, weight: WEIGHTS.label };
}

function createLabelObstacle(label: Rectangle): Obstacle {
  const reach = Math.max(label.width - label.height, 0) / 2;
  return {
    start: getPolarPoint(label, reach, label.rotationDeg - 90),
    end: getPolarPoint(label, reach, label.rotationDeg + 90),
    halfWidth: label.height / 2 + 3,
    weight: WEIGHTS.label,
  };
}

export function listShapeObstacles(shape: Shape, { getPoint }: Projection): Obstacle[] {
  if (shape.type === 'mark') {
    return shape.symbol === 'none'
      ? []
      : [createDotObstacle(getPoint(shape.point), MARK_RADII[shape.symbol])];
  }
  if (shape.type === 'angle') {
    const vertex = getPoint(shape.point);
    const arcPoints = createRange(5).map(index =>
      getPolarPoint(vertex, ANGLE_RADIUS, shape.startDeg + (index / 4) * shape.sweepDeg),
    );
    return listLineObstacles([vertex, ...arcPoints, vertex], WEIGHTS.line / 4);
  }
  const isGuide = shape.color === 'guide';
  if (shape.type === 'area') {
    const outline = [...shape.points, ...shape.points.slice(0, 1)].map(getPoint);
    // An area in the guide colour is a silhouette, which is too dark for text.
    return listLineObstacles(outline, isGuide ? WEIGHTS.label : WEIGHTS.shore);
  }
  const points = shape.points.map(getPoint);
  const obstacles = listLineObstacles(points, isGuide ? WEIGHTS.guide : WEIGHTS.line);
  if (shape.arrowCount)
    obstacles.push(createDotObstacle(locateOnLine(points, ARROW_FRACTION).point, ARROWHEAD_RADIUS));
  return obstacles;
}

function estimateLineWidthEm(line: string): number {
  const narrowCount = line.match(/[ .:·′()]/g)?.length ?? 0;
  const figureCount = line.match(/[\dA-Z+−]/g)?.length ?? 0;
  return (
    narrowCount * CHARACTER_WIDTHS.narrow +
    figureCount * CHARACTER_WIDTHS.figure +
    (line.length - narrowCount - figureCount) * CHARACTER_WIDTHS.letter
  );
}

function estimateLabelSize(text: string, fontSize: number): Size {
  const lines = text.split('\n');
  return {
    width: Math.max(...lines.map(estimateLineWidthEm)) * fontSize,
    height: fontSize * (1 + (lines.length - 1) * LABEL_LINE_SPACING),
  };
}

function moveIntoBox(rectangle: Rectangle, box: Box): Rectangle {
  const { reachX, reachY } = measureReach(rectangle);
  const minX = box.left + EDGE_MARGIN + reachX;
  const maxX = box.right - EDGE_MARGIN - reachX;
  return {
    ...rectangle,
    x: Math.max(minX, Math.min(rectangle.x, maxX)),
    y: Math.max(box.top + reachY + 2, Math.min(rectangle.y, box.bottom - reachY - 2)),
  };
}

/** Runs on each move of a drag, so it skips every placement that cannot be the cheapest. */
function placeLabel(
  shape: Shape,
  text: string,
  obstacles: readonly Obstacle[],
  { projection, box, fontSize }: LabelOptions,
): PositionedLabel | undefined {
  let bestLabel: PositionedLabel | undefined;
  let minCost = Infinity;
  // Figures that follow a name can move to a second line.
  for (const layoutText of new Set([text, text.replace(/^(\D{4,}) (?=\d)/, '$1\n')])) {
    let baseCost = layoutText === text ? 0 : COSTS.secondLine;
    const size = estimateLabelSize(layoutText, fontSize);
    for (const placement of listLabelPlacements(shape, projection, box, size)) {
      if (baseCost >= minCost) break;
      const rectangle = moveIntoBox(placement, box);
      const cost =
        baseCost +
        COSTS.shiftedPoint * measureDistance(placement, rectangle) +
        sumCoverageCost(rectangle, obstacles, minCost);
      if (cost < minCost) {
        bestLabel = { ...rectangle, text: layoutText };
        minCost = cost;
      }
      baseCost += COSTS.laterPlacement;
    }
  }
  return bestLabel;
}

/** A label with more room to move is placed later. */
function getPlacementOrder(shape: Shape): number {
  if (shape.type === 'mark') return shape.symbol === 'none' ? 0 : 1;
  return shape.type === 'angle' ? 2 : 3;
}

/** Places each label in turn where it covers the least. `isFree` tests a square for decoration. */
export function layOutShapeLabels(shapes: readonly Shape[], options: LabelOptions) {
  const obstacles = shapes.flatMap(shape => listShapeObstacles(shape, options.projection));
  const labels = new Map<Shape, PositionedLabel>();
  const orderedShapes = [...shapes].sort(
    (left, right) => getPlacementOrder(left) - getPlacementOrder(right),
  );
  for (const shape of orderedShapes) {
    if (shape.label === undefined) continue;
    const label = placeLabel(shape, options.formatPhrase(shape.label), obstacles, options);
    if (!label) continue;
    labels.set(shape, label);
    obstacles.push(createLabelObstacle(label));
  }
  return {
    labels,
    isFree: ({ x, y }: Point, side: number) =>
      isInBox({ x, y }, options.box, side / 2) &&
      sumCoverageCost({ x, y, width: side, height: side, rotationDeg: 0 }, obstacles, 0) === 0,
  };
}
