import type { Point } from '../diagrams/polarGeometry';

/** In lamp radii, from a lamp's centre: the bright part of its halo. */
const LAMP_CLEARANCE = 2.4;
/** In points. */
const BOX_MARGIN = 3;

/** In lamp radii, from a lamp to the nearer edge of its callout. The shortest leader is first. */
const OFFSETS = [6, 13, 22, 34]
  .flatMap(x =>
    [0, -2, 2, -4.5, 4.5, -7, -9, 9, -13.5, 13.5, -18, -24, -30].map(y => ({
      x,
      y,
      length: Math.hypot(x, y),
    })),
  )
  .sort((left, right) => left.length - right.length);

/** The extra length of leader, in lamp radii, that is accepted to avoid each fault. */
const PENALTIES = { coversMast: 4, coversHull: 30, leaderCrosses: 40 };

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
    const centerY = anchor.y + offset.y * lampRadius;
    const top = centerY - height / 2;
    if (top < bounds.top || top + height > bounds.bottom) continue;
    for (const sign of signs) {
      const edgeX = anchor.x + sign * offset.x * lampRadius;
      const left = sign < 0 ? edgeX - width : edgeX;
      if (left < bounds.left || left + width > bounds.right) continue;
      const box = { left, top, right: left + width, bottom: top + height };
      if (!isBoxClear(box, obstacles)) continue;
      const leaderBox = {
        left: sign < 0 ? edgeX : anchor.x + leaderGap,
        right: sign < 0 ? anchor.x - leaderGap : edgeX,
        top: Math.min(anchor.y, centerY),
        bottom: Math.max(anchor.y, centerY),
      };
      const cost =
        offset.length +
        (isBoxClear(box, mastBoxes) ? 0 : PENALTIES.coversMast) +
        (isBoxClear(box, hullBoxes) ? 0 : PENALTIES.coversHull) +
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

/**
 * Places each callout beside its anchor, inside `space.bounds` and clear of the lamps and of the
 * others, and also of the hull where possible. A callout for which there is no room is left out.
 */
export function layOutCallouts<Request extends CalloutRequest>(
  requests: readonly Request[],
  space: CalloutSpace,
) {
  const clearance = LAMP_CLEARANCE * space.lampRadius;
  const obstacles = space.lamps.map(({ x, y }) => ({
    left: x - clearance,
    right: x + clearance,
    top: y - clearance,
    bottom: y + clearance,
  }));
  return requests.flatMap(request => {
    const position = findPosition(request, obstacles, space);
    if (!position) return [];
    const { box, leaderBox } = position;
    obstacles.push(box, leaderBox);
    const isLeftOfLamp = box.left < request.anchor.x;
    const end = {
      x: isLeftOfLamp ? box.right + BOX_MARGIN : box.left - BOX_MARGIN,
      y: (box.top + box.bottom) / 2,
    };
    const leaderPath = buildLeaderPath(request.anchor, end, space.lampRadius);
    return { request, box, isLeftOfLamp, leaderPath };
  });
}
