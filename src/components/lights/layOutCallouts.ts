import type { Point } from '../diagrams/polarGeometry';

/** From a lamp's centre: the radius of the bright part of its halo. */
const LAMP_CLEARANCE = 8;
const BOX_MARGIN = 3;

/** From a lamp to the nearer edge of its callout, the shortest leader first. */
const OFFSETS = [20, 44, 76]
  .flatMap(x => [0, -16, 16, -32, 32, -48, 48, -68, 76].map(y => ({ x, y })))
  .sort((left, right) => Math.hypot(left.x, left.y) - Math.hypot(right.x, right.y));

interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its centre. */
export type Box = Point & Size;

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + BOX_MARGIN &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + BOX_MARGIN
  );
}

function findFreeBox(anchor: Point, { width, height }: Size, obstacles: Box[], canvas: Size) {
  const outwardSign = anchor.x < canvas.width / 2 ? -1 : 1;
  for (const offset of OFFSETS) {
    for (const sign of [outwardSign, -outwardSign]) {
      const box = {
        x: anchor.x + sign * (offset.x + width / 2),
        y: anchor.y + offset.y,
        width,
        height,
      };
      const isInside =
        Math.abs(box.x - canvas.width / 2) <= (canvas.width - width) / 2 - BOX_MARGIN &&
        Math.abs(box.y - canvas.height / 2) <= (canvas.height - height) / 2;
      if (isInside && !obstacles.some(obstacle => areBoxesOverlapping(obstacle, box))) return box;
    }
  }
  return undefined;
}

function buildLeaderPath(anchor: Point, box: Box): string {
  const deltaX = box.x - anchor.x - Math.sign(box.x - anchor.x) * (box.width / 2 + BOX_MARGIN);
  const deltaY = box.y - anchor.y;
  const gapFraction = LAMP_CLEARANCE / Math.hypot(deltaX, deltaY);
  const formatPoint = (fraction: number) =>
    `${(anchor.x + deltaX * fraction).toFixed(1)} ${(anchor.y + deltaY * fraction).toFixed(1)}`;
  return `M${formatPoint(gapFraction)}L${formatPoint(1)}`;
}

/**
 * Places each callout beside its anchor, inside `canvas` and clear of `lamps` and of the others, and
 * also of `hullBoxes` where possible. A callout for which there is no room is left out.
 */
export function layOutCallouts<Callout extends { anchor: Point; size: Size }>(
  callouts: readonly Callout[],
  lamps: readonly Point[],
  hullBoxes: readonly Box[],
  canvas: Size,
) {
  const lampSize = 2 * (LAMP_CLEARANCE - BOX_MARGIN);
  const obstacles = lamps.map(({ x, y }) => ({ x, y, width: lampSize, height: lampSize }));
  return callouts.flatMap(callout => {
    const { anchor, size } = callout;
    const box =
      findFreeBox(anchor, size, [...hullBoxes, ...obstacles], canvas) ??
      findFreeBox(anchor, size, obstacles, canvas);
    if (!box) return [];
    obstacles.push(box);
    return { ...callout, box, leaderPath: buildLeaderPath(anchor, box) };
  });
}
