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
/** A symbol whose centre is this near to a callout is partly hidden. */
const SYMBOL_RADIUS = 7;
/** A callout tries these directions from its anchor, at each of these distances beyond its gap. */
const ANGLES_DEG = [180, 0, 90, 270, 150, 210, 30, 330, 120, 240, 60, 300];
const EXTRA_GAPS = [0, 24, 56];
const DIRECTIONS = ANGLES_DEG.map(angleDeg => getPolarPoint({ x: 0, y: 0 }, 1, angleDeg));
/** Covering a symbol is as bad as a leader line that is this much longer. */
const COVERED_SYMBOL_COST = 100;
/** The least distance of a leader line from own ship. */
const LEADER_CLEARANCE = 20;
/** Of the distance between two anchors: how much nearer a callout is to its own. */
const ANCHOR_MARGIN_FRACTION = 0.25;
export const URGENT_CALLOUT_COUNT = 2;
/** Prefers the side that is away from own ship, where the picture matters less. */
const OWN_SHIP_DISTANCE_WEIGHT = 0.2;

export interface Callout {
  id: string;
  anchor: Point;
  /** The distance from `anchor` to the callout's edge. */
  gap: number;
  title: string;
  detail?: string;
  /** Replaces `detail` where that has no room beside the anchor. Failing that, `title` is alone. */
  shortDetail?: string;
  /** True if it has a border and a leader line. */
  isFramed?: boolean;
  color: string;
  /** True if the callout is left out where it would hide a symbol. */
  isOptional?: boolean;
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

/** True if `box` overlaps none of `others`. */
export function isBoxClear(
  { left, top, right, bottom }: Bounds,
  others: readonly Bounds[],
): boolean {
  for (const other of others) {
    if (left < other.right && other.left < right && top < other.bottom && other.top < bottom)
      return false;
  }
  return true;
}

export function findNearestBoxPoint({ left, top, right, bottom }: Bounds, { x, y }: Point): Point {
  return { x: Math.max(left, Math.min(right, x)), y: Math.max(top, Math.min(bottom, y)) };
}

function computeBoxDistance({ left, top, right, bottom }: Bounds, { x, y }: Point): number {
  const distanceX = Math.max(left - x, 0, x - right);
  const distanceY = Math.max(top - y, 0, y - bottom);
  return Math.sqrt(distanceX * distanceX + distanceY * distanceY);
}

/** True if the line from `anchor` to `end` approaches `point` and passes close to it. */
function isLeaderNear(anchor: Point, end: Point, point: Point): boolean {
  const runX = end.x - anchor.x;
  const runY = end.y - anchor.y;
  const dotProduct = (point.x - anchor.x) * runX + (point.y - anchor.y) * runY;
  if (dotProduct <= 0) return false;
  const fraction = Math.min(1, dotProduct / (runX ** 2 + runY ** 2));
  const distance = Math.hypot(
    anchor.x + fraction * runX - point.x,
    anchor.y + fraction * runY - point.y,
  );
  return distance < LEADER_CLEARANCE;
}

/** Counts the `points` that lie within `margin` of `box`, up to `maxCount`. */
export function countCoveredSymbols(
  box: Bounds,
  points: readonly Point[],
  maxCount = Infinity,
  margin = SYMBOL_CLEARANCE,
): number {
  const left = box.left - margin;
  const top = box.top - margin;
  const right = box.right + margin;
  const bottom = box.bottom + margin;
  let count = 0;
  for (const { x, y } of points) {
    if (y > top && y < bottom && x > left && x < right && ++count >= maxCount) break;
  }
  return count;
}

interface CalloutSpace {
  bounds: Bounds;
  ownPoint: Point;
  /** No callout covers one of these, own ship or an anchor. */
  reservedBoxes: readonly Bounds[];
  /** A callout covers as few of these as it can. */
  avoidedPoints: readonly Point[];
  /** True if every position hides a symbol, so that shortening a callout would not help. */
  isDense?: boolean;
  textScale: number;
}

export function createSymbolBox(point: Point): Bounds {
  return createBox(point, SYMBOL_CLEARANCE, SYMBOL_CLEARANCE);
}

/** True if `box` is about as near to another of `anchors`, or if its leader line crosses own ship. */
function isBoxAmbiguous(box: Bounds, anchor: Point, anchors: Point[], ownPoint: Point): boolean {
  const anchorDistance = computeBoxDistance(box, anchor);
  const isAsNear = (other: Point) =>
    computeBoxDistance(box, other) - anchorDistance <
    Math.hypot(other.x - anchor.x, other.y - anchor.y) * ANCHOR_MARGIN_FRACTION;
  return anchors.some(isAsNear) || isLeaderNear(anchor, findNearestBoxPoint(box, anchor), ownPoint);
}

type BoxPredicate = (box: Bounds) => boolean;

/** Tries longer leader lines only while every position covers a symbol. */
function findBestBox(
  { anchor, gap, title, detail }: Callout,
  { bounds, ownPoint, avoidedPoints, textScale }: CalloutSpace,
  isAllowed: BoxPredicate,
) {
  const lines = detail ? [title, detail] : [title];
  const halfWidth = (Math.max(...lines.map(estimateTextWidth)) * textScale) / 2 + BOX_PADDING.x;
  const halfHeight = (lines.length * CALLOUT_LINE_HEIGHT * textScale) / 2 + BOX_PADDING.y;
  const centerBounds = {
    left: bounds.left + halfWidth,
    top: bounds.top + halfHeight,
    right: bounds.right - halfWidth,
    bottom: bounds.bottom - halfHeight,
  };
  let best: { box: Bounds; cost: number; coveredCount: number } | undefined;
  for (const extraGap of EXTRA_GAPS) {
    for (const { x, y } of DIRECTIONS) {
      const center = {
        x: anchor.x + x * (gap + extraGap + halfWidth),
        y: anchor.y + y * (gap + extraGap + halfHeight),
      };
      const box = createBox(findNearestBoxPoint(centerBounds, center), halfWidth, halfHeight);
      const distanceCost =
        computeBoxDistance(box, anchor) -
        computeBoxDistance(box, ownPoint) * OWN_SHIP_DISTANCE_WEIGHT;
      const costMargin = best ? best.cost - distanceCost : Infinity;
      if (costMargin <= 0 || !isAllowed(box)) continue;
      const rejectedCount = costMargin / COVERED_SYMBOL_COST;
      const coveredCount = countCoveredSymbols(box, avoidedPoints, rejectedCount);
      if (coveredCount >= rejectedCount) continue;
      best = { box, cost: distanceCost + coveredCount * COVERED_SYMBOL_COST, coveredCount };
    }
    if (best?.coveredCount === 0) break;
  }
  return best?.box;
}

function positionCallout(
  callout: Callout,
  space: CalloutSpace,
  isAllowed: BoxPredicate,
): PositionedCallout | null {
  const { detail: fullDetail, shortDetail } = callout;
  for (const detail of shortDetail ? [fullDetail, shortDetail, undefined] : [fullDetail]) {
    const box = findBestBox({ ...callout, detail }, space, isAllowed);
    if (box) return { ...callout, detail, box };
  }
  return null;
}

/**
 * Positions `callouts` in order, each where it hides no symbol and cannot be read as another anchor's.
 * One that is not optional may then hide a symbol, and the first `URGENT_CALLOUT_COUNT` finally take
 * any free position. One without a position is left out.
 */
export function layOutCallouts(
  callouts: readonly Callout[],
  space: CalloutSpace,
): PositionedCallout[] {
  const { ownPoint, avoidedPoints, isDense } = space;
  const anchors = callouts.map(callout => callout.anchor);
  const reservedBoxes = [...[ownPoint, ...anchors].map(createSymbolBox), ...space.reservedBoxes];
  const isFree = (box: Bounds) => isBoxClear(box, reservedBoxes);
  return callouts.flatMap((callout, index) => {
    const isUnambiguous = (box: Bounds) =>
      isFree(box) && !isBoxAmbiguous(box, callout.anchor, anchors, ownPoint);
    const isClear = (box: Bounds) =>
      countCoveredSymbols(box, avoidedPoints, 1, SYMBOL_RADIUS) === 0 && isUnambiguous(box);
    const positioned =
      (!isDense && positionCallout(callout, space, isClear)) ||
      (!callout.isOptional && positionCallout(callout, space, isUnambiguous)) ||
      (index < URGENT_CALLOUT_COUNT &&
        !callout.isOptional &&
        positionCallout(callout, space, isFree));
    if (!positioned) return [];
    const { box } = positioned;
    reservedBoxes.push({
      ...box,
      top: box.top - CALLOUT_MARGIN,
      bottom: box.bottom + CALLOUT_MARGIN,
    });
    return positioned;
  });
}
