import type { Point } from '../diagrams/polarGeometry';

/** In lamp radii, from a lamp's centre: the bright part of its halo. */
const LAMP_CLEARANCE = 2.4;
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
 * The extra length of leader, in lamp radii, that is accepted to avoid each fault. `coversHull`
 * exceeds every other cost, so that a callout covers the hull only where it would be left out.
 */
const PENALTIES = { coversMast: 4, coversHull: 1000, leaderCrosses: 40 };

const MAX_RETRY_COUNT = 3;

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

/** Returns the position of least cost at which the callout covers none of `obstacles`. */
function findPosition(
  { anchor, width, height }: CalloutRequest,
  obstacles: readonly Box[],
  { bounds, lampRadius, hullBoxes, mastBoxes }: CalloutSpace,
) {
  const signs = anchor.x < (bounds.left + bounds.right) / 2 ? [-1, 1] : [1, -1];
  const leaderGap = LAMP_CLEARANCE * lampRadius + BOX_MARGIN + 1;
  let best: { cost: number; box: Box; leaderBox: Box } | undefined;
  for (const offset of OFFSETS) {
    if (best && best.cost <= offset.length) break;
    const top = clampSpan(
      anchor.y + offset.y * lampRadius - height / 2,
      height,
      bounds.top,
      bounds.bottom,
    );
    const centerY = top + height / 2;
    for (const sign of signs) {
      const preferredLeft = anchor.x + sign * offset.x * lampRadius - (sign < 0 ? width : 0);
      const left = clampSpan(preferredLeft, width, bounds.left, bounds.right);
      const edgeX = sign < 0 ? left + width : left;
      if (sign * (edgeX - anchor.x) < leaderGap) continue;
      const box = { left, top, right: left + width, bottom: top + height };
      if (!isBoxClear(box, obstacles)) continue;
      const hullPenalty = isBoxClear(box, hullBoxes) ? 0 : PENALTIES.coversHull;
      if (best && best.cost <= offset.length + hullPenalty) continue;
      const leaderBox = {
        left: sign < 0 ? edgeX : anchor.x + leaderGap,
        right: sign < 0 ? anchor.x - leaderGap : edgeX,
        top: Math.min(anchor.y, centerY),
        bottom: Math.max(anchor.y, centerY),
      };
      const cost =
        offset.length +
        (isBoxClear(box, mastBoxes) ? 0 : PENALTIES.coversMast) +
        hullPenalty +
        (isBoxClear(leaderBox, obstacles) ? 0 : PENALTIES.leaderCrosses);
      if (!best || cost < best.cost) best = { cost, box, leaderBox };
    }
  }
  return best;
}

function buildLeaderPath(anchor: Point, end: Point, lampRadius: number): string {
  const deltaX = end.x - anchor.x;
  const deltaY = end.y - anchor.y;
  const gapFraction = (LAMP_CLEARANCE * lampRadius) / Math.hypot(deltaX, deltaY);
  const formatPoint = (fraction: number) =>
    `${Math.round(anchor.x + deltaX * fraction)} ${Math.round(anchor.y + deltaY * fraction)}`;
  return `M${formatPoint(gapFraction)}L${formatPoint(1)}`;
}

function buildCallout<Request extends CalloutRequest>(
  request: Request,
  box: Box,
  lampRadius: number,
) {
  const isLeftOfLamp = box.left < request.anchor.x;
  const end = {
    x: isLeftOfLamp ? box.right + BOX_MARGIN : box.left - BOX_MARGIN,
    y: (box.top + box.bottom) / 2,
  };
  return {
    request,
    box,
    isLeftOfLamp,
    leaderPath: buildLeaderPath(request.anchor, end, lampRadius),
  };
}

function expandBox({ left, right, top, bottom }: Box, marginX: number, marginY: number): Box {
  return {
    left: left - marginX,
    right: right + marginX,
    top: top - marginY,
    bottom: bottom + marginY,
  };
}

/** Gives each request the best of the remaining room. A failed one covers the hull or has no box. */
function placeInOrder<Request extends CalloutRequest>(
  requests: readonly Request[],
  space: CalloutSpace,
) {
  const clearance = LAMP_CLEARANCE * space.lampRadius;
  const obstacles = space.lamps.map(({ x, y }) =>
    expandBox({ left: x, right: x, top: y, bottom: y }, clearance, clearance),
  );
  const boxes = new Map<Request, Box>();
  const failedRequests: Request[] = [];
  for (const request of requests) {
    const position = findPosition(request, obstacles, space);
    if (!position || position.cost >= PENALTIES.coversHull) failedRequests.push(request);
    if (!position) continue;
    boxes.set(request, position.box);
    obstacles.push(position.box, position.leaderBox);
  }
  return {
    boxes,
    failedRequests,
    faultCount: failedRequests.length + requests.length - boxes.size,
  };
}

/**
 * Places each callout beside its anchor, inside `space.bounds` and clear of the lamps, the hull and
 * the others. Where the others have taken a callout's room, the layout is repeated with that one
 * first. A callout that still has no room covers the hull, or else is left out.
 */
export function layOutCallouts<Request extends CalloutRequest>(
  requests: readonly Request[],
  space: CalloutSpace,
) {
  const paddedSpace = {
    ...space,
    hullBoxes: space.hullBoxes.map(box => expandBox(box, 0, HULL_MARGIN)),
  };
  let orderedRequests = requests;
  let latest = placeInOrder(orderedRequests, paddedSpace);
  let best = latest;
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT && best.faultCount > 0; retryCount++) {
    orderedRequests = [...new Set([...latest.failedRequests, ...orderedRequests])];
    latest = placeInOrder(orderedRequests, paddedSpace);
    if (latest.faultCount < best.faultCount) best = latest;
  }
  const callouts = requests.flatMap(request => {
    const box = best.boxes.get(request);
    return box ? [buildCallout(request, box, space.lampRadius)] : [];
  });
  return { callouts, hasRoomForAll: best.faultCount === 0 };
}
