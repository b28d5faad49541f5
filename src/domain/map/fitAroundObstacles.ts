import { createRange } from '../arrays';
import type { Position } from '../geodesy/position';
import { computeBounds, projectPolyline } from './mercator';
import { fitBounds, toScreenPoint, type Rect, type Size, type Viewport } from './viewport';

/** From the centre of a marker to an obstacle, in pixels. */
export const OBSTACLE_CLEARANCE = 20;
const MARGIN_STEP = 12;
const MAX_MARGIN_STEP_COUNT = 10;
const MAX_TESTED_POINT_COUNT = 60;
/** The sides whose margin can grow. Controls stand in the corners. */
const MARGIN_SIDES = [
  { left: 0, right: 0, bottom: 1 },
  { left: 0, right: 1, bottom: 0 },
  { left: 1, right: 0, bottom: 0 },
  { left: 0, right: 1, bottom: 1 },
  { left: 1, right: 0, bottom: 1 },
];

export interface FitRequest {
  /** Not empty. */
  positions: readonly Position[];
  topInset: number;
  padding: number;
}

/** Like `fitViewport`, with the least extra margin that keeps `positions` clear of `obstacles`. */
export function fitAroundObstacles(
  { positions, topInset, padding }: FitRequest,
  size: Size,
  obstacles: readonly Rect[],
): Viewport {
  const points = projectPolyline(positions);
  const bounds = computeBounds(points);
  const stride = Math.ceil(points.length / MAX_TESTED_POINT_COUNT);
  const testedPoints = points.filter(
    (_, index) => index % stride === 0 || index === points.length - 1,
  );

  function fitWithMargin(margin: number, sides = { left: 0, right: 0, bottom: 0 }): Viewport {
    return fitBounds(bounds, size, {
      top: padding + topInset,
      left: padding + margin * sides.left,
      right: padding + margin * sides.right,
      bottom: padding + margin * sides.bottom,
    });
  }

  function isClear(viewport: Viewport): boolean {
    return testedPoints.every(point => {
      const { x, y } = toScreenPoint(viewport, point);
      return obstacles.every(
        rect =>
          x <= rect.x - OBSTACLE_CLEARANCE ||
          x >= rect.x + rect.width + OBSTACLE_CLEARANCE ||
          y <= rect.y - OBSTACLE_CLEARANCE ||
          y >= rect.y + rect.height + OBSTACLE_CLEARANCE,
      );
    });
  }

  const plainFit = fitWithMargin(0);
  if (isClear(plainFit)) return plainFit;
  for (const step of createRange(MAX_MARGIN_STEP_COUNT)) {
    const margin = (step + 1) * MARGIN_STEP;
    const clearFit = MARGIN_SIDES.map(sides => fitWithMargin(margin, sides)).find(isClear);
    if (clearFit) return clearFit;
  }
  return plainFit;
}
