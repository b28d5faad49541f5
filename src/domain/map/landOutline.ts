import type { Bounds, Point } from './mercator';
import { computeMinZoom, selectTiles, type Tile } from './selectTiles';
import { TILE_EXTENT, type Basemap } from './tile';
import { getViewportBounds, type Viewport } from './viewport';

const STEPS_PER_PIXEL = 2;
/** In pixels. */
const MIN_SEGMENT_LENGTH = 0.75;
const TILE_RING = [
  { x: 0, y: 0 },
  { x: TILE_EXTENT, y: 0 },
  { x: TILE_EXTENT, y: TILE_EXTENT },
  { x: 0, y: TILE_EXTENT },
];

/**
 * Returns the points of `ring` that shape it inside `bounds`: those there that are `minLength` apart,
 * and the ends of each segment that changes its Cohen–Sutherland outcode.
 */
function simplifyRing(ring: readonly Point[], bounds: Bounds, minLength: number): Point[] {
  const { left, top, right, bottom } = bounds;
  const keptPoints: Point[] = [];
  let keptPoint: Point | undefined;
  let previousPoint: Point | undefined;
  let previousOutcode = 0;
  for (const point of ring) {
    const { x, y } = point;
    const outcode = (x <= left ? 1 : x >= right ? 2 : 0) + (y <= top ? 4 : y >= bottom ? 8 : 0);
    if (!keptPoint || outcode !== previousOutcode) {
      if (previousPoint && previousPoint !== keptPoint) keptPoints.push(previousPoint);
      keptPoint = point;
    } else if (outcode === 0 && Math.hypot(x - keptPoint.x, y - keptPoint.y) >= minLength) {
      keptPoint = point;
    }
    if (keptPoint === point) keptPoints.push(point);
    previousPoint = point;
    previousOutcode = outcode;
  }
  return keptPoints;
}

/** Returns the rings of a tile, without its buffer, in the screen coordinates of `viewport`. */
function projectTileRings({ zoom, column, row, geometry }: Tile, viewport: Viewport): Point[][] {
  const worldExtent = TILE_EXTENT * 2 ** zoom;
  const pixelSize = viewport.resolution * worldExtent;
  const { left, top } = getViewportBounds(viewport);
  const originX = left * worldExtent - column * TILE_EXTENT;
  const originY = top * worldExtent - row * TILE_EXTENT;
  const bounds = {
    left: Math.max(originX, 0),
    top: Math.max(originY, 0),
    right: Math.min(originX + viewport.width * pixelSize, TILE_EXTENT),
    bottom: Math.min(originY + viewport.height * pixelSize, TILE_EXTENT),
  };

  function projectCoordinate(value: number, origin: number): number {
    const pixel = (Math.min(Math.max(value, 0), TILE_EXTENT) - origin) / pixelSize;
    return Math.round(pixel * STEPS_PER_PIXEL) / STEPS_PER_PIXEL;
  }

  return [TILE_RING, ...geometry.seaRings]
    .map(ring => simplifyRing(ring, bounds, MIN_SEGMENT_LENGTH * pixelSize))
    .filter(ring => ring.length > 2)
    .map(ring =>
      ring.map(({ x, y }) => ({
        x: projectCoordinate(x, originX),
        y: projectCoordinate(y, originY),
      })),
    );
}

/** Returns the land of a thumbnail's `viewport`, as screen rings to fill by the even-odd rule. */
export function computeLandRings(basemap: Basemap, viewport: Viewport): Point[][] {
  const minZoom = computeMinZoom(viewport.resolution);
  return selectTiles(basemap, getViewportBounds(viewport), minZoom).flatMap(tile =>
    projectTileRings(tile, viewport),
  );
}
