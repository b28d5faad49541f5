import { clipLine } from '../../domain/map/clipLine';
import type { Line } from '../../domain/map/mercator';
import type { Point } from '../diagrams/polarGeometry';

/** In lamp radii, from a lamp's centre: the bright part of its halo. */
const LAMP_CLEARANCE = 2.4;
/** In lamp radii, from a lamp's centre to the leader of another. */
const LEADER_CLEARANCE = 1.5;
/** In points. */
const BOX_MARGIN = 3;
/** Above and below the hull, in points. */
const HULL_MARGIN = 2;

/** In lamp radii, from a lamp to the nearer edge of its callout. The shortest leader is first. */
const OFFSETS = [6, 13, 22, 34, 46]
  .flatMap(x =>
    [0, -2, 2, -4.5, 4.5, -7, -9, 9, -13.5, 13.5, -18, 18, -24, 24, -30, -37, -44].map(y => ({
      x,
      y,
      length: Math.hypot(x, y),
    })),
  )
  .sort((left, right) => left.length - right.length);

/**
 * The extra length of leader, in lamp radii, that is accepted to avoid each fault. Those from
 * `leadersCross` on exceed every length.
 */
const PENALTIES = {
  coversMast: 4,
  leaderCrossesLamp: 40,
  leadersCross: 200,
  reversesOrder: 300,
  leaderCrossesCallout: 500,
  coversHull: 1000,
  isLeftOut: 2000,
};

export type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

interface CalloutRequest {
  anchor: Point;
  width: number;
  height: number;
}

interface CalloutSpace {
  bounds: Box;
  lamps: readonly Point[];
  lampRadius: number;
  hullBoxes: readonly Box[];
  mastBoxes: readonly Box[];
}

interface Placement {
  anchor: Point;
  box: Box;
  /** From the edge of the lamp's halo. */
  leader: Line;
  cost: number;
}

export function isBoxClear({ left, right, top, bottom }: Box, obstacles: readonly Box[]): boolean {
  for (const obstacle of obstacles) {
    if (
      top < obstacle.bottom &&
      obstacle.top < bottom &&
      left < obstacle.right + BOX_MARGIN &&
      obstacle.left < right + BOX_MARGIN
    ) {
      return false;
    }
  }
  return true;
}

/** Moves a span that begins at `start` to lie from `min` to `max`. */
function clampSpan(start: number, length: number, min: number, max: number): number {
  return Math.max(min, Math.min(start, max - length));
}

function createSquare({ x, y }: Point, radius: number): Box {
  return { left: x - radius, right: x + radius, top: y - radius, bottom: y + radius };
}

function padHullBox({ left, right, top, bottom }: Box): Box {
  return { left, right, top: top - HULL_MARGIN, bottom: bottom + HULL_MARGIN };
}

export function crossesBox({ start, end }: Line, box: Box): boolean {
  const isApart =
    (start.x < box.left && end.x < box.left) ||
    (start.x > box.right && end.x > box.right) ||
    (start.y < box.top && end.y < box.top) ||
    (start.y > box.bottom && end.y > box.bottom);
  return !isApart && clipLine(start, end, box) !== null;
}

function crossesAnyBox(line: Line, boxes: readonly Box[]): boolean {
  return boxes.some(box => crossesBox(line, box));
}

function crossesLine(first: Line, second: Line): boolean {
  const getSide = ({ start, end }: Line, { x, y }: Point) =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  return (
    getSide(first, second.start) * getSide(first, second.end) < 0 &&
    getSide(second, first.start) * getSide(second, first.end) < 0
  );
}

function createLeader(anchor: Point, box: Box, lampRadius: number): Line {
  const end = {
    x: box.left < anchor.x ? box.right + BOX_MARGIN : box.left - BOX_MARGIN,
    y: (box.top + box.bottom) / 2,
  };
  const deltaX = end.x - anchor.x;
  const deltaY = end.y - anchor.y;
  const gapFraction = (LAMP_CLEARANCE * lampRadius) / Math.hypot(deltaX, deltaY);
  return { start: { x: anchor.x + deltaX * gapFraction, y: anchor.y + deltaY * gapFraction }, end };
}

/** Lights in a vertical line are read from the top down, so their callouts must be in that order. */
function reversesOrder(anchor: Point, box: Box, other: Placement): boolean {
  return (
    Math.abs(anchor.x - other.anchor.x) < BOX_MARGIN &&
    box.left < anchor.x === other.box.left < other.anchor.x &&
    (anchor.y - other.anchor.y) * (box.top - other.box.top) < 0
  );
}

function sumConflictPenalties(
  anchor: Point,
  box: Box,
  leader: Line,
  placements: readonly Placement[],
): number {
  let penalty = 0;
  for (const other of placements) {
    if (crossesBox(leader, other.box) || crossesBox(other.leader, box))
      penalty += PENALTIES.leaderCrossesCallout;
    if (crossesLine(leader, other.leader)) penalty += PENALTIES.leadersCross;
    if (reversesOrder(anchor, box, other)) penalty += PENALTIES.reversesOrder;
  }
  return penalty;
}

/** Returns the placement of least cost that covers no lamp and none of `placements`. */
function findPlacement(
  { anchor, width, height }: CalloutRequest,
  placements: readonly Placement[],
  { haloBoxes, lampBoxes }: Record<'haloBoxes' | 'lampBoxes', readonly Box[]>,
  { bounds, lampRadius, hullBoxes, mastBoxes }: CalloutSpace,
): Placement | undefined {
  const signs = anchor.x < (bounds.left + bounds.right) / 2 ? [-1, 1] : [1, -1];
  const minGap = LAMP_CLEARANCE * lampRadius + BOX_MARGIN + 1;
  const obstacles = haloBoxes.concat(placements.map(({ box }) => box));
  let best: Placement | undefined;
  for (const offset of OFFSETS) {
    if (best && best.cost <= offset.length) break;
    const preferredTop = anchor.y + offset.y * lampRadius - height / 2;
    const top = clampSpan(preferredTop, height, bounds.top, bounds.bottom);
    for (const sign of signs) {
      const preferredLeft = anchor.x + sign * offset.x * lampRadius - (sign < 0 ? width : 0);
      const left = clampSpan(preferredLeft, width, bounds.left, bounds.right);
      if ((sign < 0 ? anchor.x - left - width : left - anchor.x) < minGap) continue;
      const box = { left, top, right: left + width, bottom: top + height };
      // The cheapest tests come first, and each ends a candidate that cannot be the best.
      const maxCost = best?.cost ?? Infinity;
      let cost = offset.length + (isBoxClear(box, mastBoxes) ? 0 : PENALTIES.coversMast);
      if (cost >= maxCost || !isBoxClear(box, obstacles)) continue;
      if (!isBoxClear(box, hullBoxes)) cost += PENALTIES.coversHull;
      if (cost >= maxCost) continue;
      const leader = createLeader(anchor, box, lampRadius);
      cost += sumConflictPenalties(anchor, box, leader, placements);
      if (crossesAnyBox(leader, lampBoxes)) cost += PENALTIES.leaderCrossesLamp;
      if (cost < maxCost) best = { anchor, box, leader, cost };
    }
  }
  return best;
}

/** Gives each request in turn the best of the remaining room. */
function placeInOrder<Request extends CalloutRequest>(
  requests: readonly Request[],
  space: CalloutSpace,
) {
  const listSquares = (radiusInLamps: number) =>
    space.lamps.map(lamp => createSquare(lamp, radiusInLamps * space.lampRadius));
  const squares = {
    haloBoxes: listSquares(LAMP_CLEARANCE),
    lampBoxes: listSquares(LEADER_CLEARANCE),
  };
  const placements: (Placement & { request: Request })[] = [];
  const costs = requests.map(request => {
    const placement = findPlacement(request, placements, squares, space);
    if (placement) placements.push({ ...placement, request });
    return placement?.cost ?? PENALTIES.isLeftOut;
  });
  return {
    placements,
    totalCost: costs.reduce((sum, cost) => sum + cost, 0),
    hasRoomForAll: costs.every(cost => cost < PENALTIES.leadersCross),
  };
}

/**
 * Places each callout beside its anchor, inside `space.bounds`, clear of the lamps, the hull and the
 * others, and with a leader that crosses no other callout. Where that fails in the order of `requests`
 * and in the reverse, `hasRoomForAll` is false and the callouts have the least faults.
 */
export function layOutCallouts<Request extends CalloutRequest>(
  requests: readonly Request[],
  space: CalloutSpace,
) {
  const paddedSpace = { ...space, hullBoxes: space.hullBoxes.map(padHullBox) };
  let best = placeInOrder(requests, paddedSpace);
  if (!best.hasRoomForAll) {
    const reversed = placeInOrder([...requests].reverse(), paddedSpace);
    reversed.placements.reverse();
    if (reversed.totalCost < best.totalCost) best = reversed;
  }
  const callouts = best.placements.map(({ request, anchor, box, leader }) => ({
    request,
    box,
    isLeftOfLamp: box.left < anchor.x,
    leader,
  }));
  return { callouts, hasRoomForAll: best.hasRoomForAll };
}
