import { LABEL_LINE_SPACING } from '../diagrams/layOutLabels';
import { measureDistance } from './canvasPaths';
import type { Box } from './fitProjection';
import {
  measureReach,
  sumCoverageCost,
  type Obstacle,
  type Rectangle,
  type Size,
} from './obstacles';

/** In ems. */
const CHARACTER_WIDTHS = { narrow: 0.28, arabic: 0.5, letter: 0.54, figure: 0.62 };
const COSTS = { laterPlacement: 0.1, shiftedPoint: 0.05 };
const EDGE_MARGIN = 6;

function estimateLineWidthEm(line: string): number {
  const narrowCount = line.match(/[ .:·′()]/g)?.length ?? 0;
  const figureCount = line.match(/[\dA-Z+−]/g)?.length ?? 0;
  const arabicCount = line.match(/[ء-ي]/g)?.length ?? 0;
  return (
    arabicCount * CHARACTER_WIDTHS.arabic +
    narrowCount * CHARACTER_WIDTHS.narrow +
    figureCount * CHARACTER_WIDTHS.figure +
    (line.length - arabicCount - narrowCount - figureCount) * CHARACTER_WIDTHS.letter
  );
}

export function estimateLabelSize(text: string, fontSize: number): Size {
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

/**
 * Returns the placement, moved into `box`, that covers the least of `obstacles`, if any costs under
 * `maxCost`. It runs on each move of a drag, so it skips every placement that cannot be the cheapest.
 */
export function findCheapestPlacement(
  placements: Iterable<Rectangle>,
  obstacles: readonly Obstacle[],
  box: Box,
  maxCost = Infinity,
) {
  let cheapestRectangle: Rectangle | undefined;
  let minCost = maxCost;
  let baseCost = 0;
  for (const placement of placements) {
    const rectangle = moveIntoBox(placement, box);
    const cost =
      baseCost +
      COSTS.shiftedPoint * measureDistance(placement, rectangle) +
      sumCoverageCost(rectangle, obstacles, minCost);
    if (cost < minCost) {
      cheapestRectangle = rectangle;
      minCost = cost;
    }
    baseCost += COSTS.laterPlacement;
    if (baseCost >= minCost) break;
  }
  return cheapestRectangle && { rectangle: cheapestRectangle, cost: minCost };
}
