import { getPolarPoint, type Point } from '../../../../components/diagrams/polarGeometry';
import type { Bounds } from '../../../../domain/map/mercator';

export const CALLOUT_FONT_SIZE = 12;
export const CALLOUT_LINE_HEIGHT = 17;
/** In ems. Native text cannot be measured before it is drawn, so its width is estimated. */
const CHARACTER_WIDTHS = { capital: 0.7, other: 0.5 };
const BOX_PADDING = { x: 9, y: 4 };
const CALLOUT_MARGIN = 4;
/** Half the side of the square around a symbol that callouts keep clear. */
const SYMBOL_CLEARANCE = 17;
/** A callout tries these directions from its anchor, at each of these distances beyond its gap. */
const ANGLES_DEG = [180, 0, 90, 270, 150, 210, 30, 330, 120, 240, 60, 300];
const EXTRA_GAPS = [0, 24, 56, 104];
const DIRECTIONS = ANGLES_DEG.map(angleDeg => getPolarPoint({ x: 0, y: 0 }, 1, angleDeg));
/** Covering a symbol is as bad as a leader line that is this much longer. */
const COVERED_SYMBOL_COST = 100;
/** Prefers the side that is away from own ship, where the picture matters less. */
const OWN_SHIP_DISTANCE_WEIGHT = 0.2;

export interface Callout {
  id: string;
  anchor: Point;
  /** The distance from `anchor` to the callout's edge. */
  gap: number;
  title: string;
  detail?: string;
  color: string;
  /** The target that a tap on the callout selects. */
  targetId?: string;
}

export interface PositionedCallout extends Callout {
  box: Bounds;
}

function estimateTextWidth(text: string): number {
  const capitalCount = text.match(/[A-Z]/g)?.length ?? 0;
  const widthEm =
    capitalCount * CHARACTER_WIDTHS.capital + (text.length - capitalCount) * CHARACTER_WIDTHS.other;
  return widthEm * CALLOUT_FONT_SIZE;
}

export function createBox({ x, y }: Point, halfWidth: number, halfHeight: number): Bounds {
  return {
    left: Math.round(x - halfWidth),
    top: Math.round(y - halfHeight),
    right: Math.round(x + halfWidth),
    bottom: Math.round(y + halfHeight),
  };
}

export function areOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function findNearestBoxPoint({ left, top, right, bottom }: Bounds, { x, y }: Point): Point {
  return { x: Math.max(left, Math.min(right, x)), y: Math.max(top, Math.min(bottom, y)) };
}

function listCandidateBoxes(callout: Callout, bounds: Bounds, textScale: number): Bounds[] {
  const { anchor, gap, title, detail } = callout;
  const lines = detail ? [title, detail] : [title];
  const halfWidth = (Math.max(...lines.map(estimateTextWidth)) * textScale) / 2 + BOX_PADDING.x;
  const halfHeight = (lines.length * CALLOUT_LINE_HEIGHT * textScale) / 2 + BOX_PADDING.y;
  const centerBounds = {
    left: bounds.left + halfWidth,
    top: bounds.top + halfHeight,
    right: bounds.right - halfWidth,
    bottom: bounds.bottom - halfHeight,
  };
  return EXTRA_GAPS.flatMap(extraGap =>
    DIRECTIONS.map(({ x, y }) => {
      const center = {
        x: anchor.x + x * (gap + extraGap + halfWidth),
        y: anchor.y + y * (gap + extraGap + halfHeight),
      };
      return createBox(findNearestBoxPoint(centerBounds, center), halfWidth, halfHeight);
    }),
  );
}

function computeBoxDistance(box: Bounds, point: Point): number {
  const { x, y } = findNearestBoxPoint(box, point);
  return Math.hypot(x - point.x, y - point.y);
}

interface CalloutSpace {
  bounds: Bounds;
  ownPoint: Point;
  /** No callout covers one of these, own ship or an anchor. */
  reservedBoxes: readonly Bounds[];
  /** A callout covers as few of these as it can. */
  avoidedPoints: readonly Point[];
  textScale: number;
}

export function createSymbolBox(point: Point): Bounds {
  return createBox(point, SYMBOL_CLEARANCE, SYMBOL_CLEARANCE);
}

/** Positions `callouts` in order, each near its anchor. One that finds no room is left out. */
export function layOutCallouts(
  callouts: readonly Callout[],
  { bounds, ownPoint, reservedBoxes, avoidedPoints, textScale }: CalloutSpace,
): PositionedCallout[] {
  const anchors = callouts.map(callout => callout.anchor);
  const occupiedBoxes = [...reservedBoxes, ...[ownPoint, ...anchors].map(createSymbolBox)];
  const avoidedBoxes = avoidedPoints.map(createSymbolBox);

  function findBestBox(callout: Callout): Bounds | null {
    let bestBox = null;
    let bestCost = Infinity;
    for (const box of listCandidateBoxes(callout, bounds, textScale)) {
      const isCovered = (other: Bounds) => areOverlapping(box, other);
      const distanceCost =
        computeBoxDistance(box, callout.anchor) -
        computeBoxDistance(box, ownPoint) * OWN_SHIP_DISTANCE_WEIGHT;
      if (distanceCost >= bestCost || occupiedBoxes.some(isCovered)) continue;
      const cost = distanceCost + avoidedBoxes.filter(isCovered).length * COVERED_SYMBOL_COST;
      if (cost >= bestCost) continue;
      bestBox = box;
      bestCost = cost;
    }
    return bestBox;
  }

  return callouts.flatMap(callout => {
    const box = findBestBox(callout);
    if (!box) return [];
    occupiedBoxes.push({
      ...box,
      top: box.top - CALLOUT_MARGIN,
      bottom: box.bottom + CALLOUT_MARGIN,
    });
    return { ...callout, box };
  });
}
