import { createRange } from '../../domain/arrays';
import type { Phrase } from '../../domain/problems/phrase';
import type { Shape } from '../../domain/problems/shapes';
import { getPolarPoint, type Point } from '../diagrams/polarGeometry';
import { ANGLE_RADIUS, ARROW_FRACTION, locateOnLine } from './canvasPaths';
import { estimateLabelSize, findCheapestPlacement } from './findCheapestPlacement';
import { isInBox, type Box, type Projection } from './fitProjection';
import { listLabelPlacements } from './labelPlacements';
import { MARK_RADII } from './markPaths';
import {
  createDotObstacle,
  createLabelObstacle,
  listLineObstacles,
  sumCoverageCost,
  WEIGHTS,
  type Obstacle,
  type Rectangle,
} from './obstacles';

const SECOND_LINE_COST = 0.5;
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

function placeLabel(
  shape: Shape,
  text: string,
  obstacles: readonly Obstacle[],
  { projection, box, fontSize }: LabelOptions,
): PositionedLabel | undefined {
  function layOutText(layoutText: string, maxCost?: number) {
    const size = estimateLabelSize(layoutText, fontSize);
    const placements = listLabelPlacements(shape, projection, box, size);
    return findCheapestPlacement(placements, obstacles, box, maxCost);
  }
  const unwrapped = layOutText(text);
  if (!unwrapped) return undefined;
  // Figures that follow a name can move to a second line.
  const wrappedText = text.replace(/^(\D{4,}) (?=\d)/, '$1\n');
  const wrapped =
    wrappedText !== text && layOutText(wrappedText, unwrapped.cost - SECOND_LINE_COST);
  return wrapped ? { ...wrapped.rectangle, text: wrappedText } : { ...unwrapped.rectangle, text };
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
