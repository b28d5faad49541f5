import type { Point } from './mercator';
import { computeMinZoom, selectTiles, type Tile } from './selectTiles';
import { TILE_EXTENT, type Basemap } from './tile';
import { getViewportBounds, type Viewport } from './viewport';

const STEPS_PER_PIXEL = 2;
const TILE_RING = [
  { x: 0, y: 0 },
  { x: TILE_EXTENT, y: 0 },
  { x: TILE_EXTENT, y: TILE_EXTENT },
  { x: 0, y: TILE_EXTENT },
];

/** Converts `ring` to screen coordinates, clamped to `tile` and `viewport`, without repeated points. */
function projectRing(ring: readonly Point[], tile: Tile, viewport: Viewport): Point[] {
  const { left, top } = getViewportBounds(viewport);
  function projectCoordinate(value: number, tileIndex: number, origin: number, maxPixel: number) {
    const tileFraction = Math.min(Math.max(value / TILE_EXTENT, 0), 1);
    const pixel = ((tileIndex + tileFraction) / 2 ** tile.zoom - origin) / viewport.resolution;
    return Math.round(Math.min(Math.max(pixel, 0), maxPixel) * STEPS_PER_PIXEL) / STEPS_PER_PIXEL;
  }
  return ring
    .map(({ x, y }) => ({
      x: projectCoordinate(x, tile.column, left, viewport.width),
      y: projectCoordinate(y, tile.row, top, viewport.height),
    }))
    .filter(({ x, y }, index, points) => x !== points[index - 1]?.x || y !== points[index - 1]?.y);
}

/** Returns the land of a thumbnail's `viewport`, as screen rings to fill by the even-odd rule. */
export function computeLandRings(basemap: Basemap, viewport: Viewport): Point[][] {
  return selectTiles(basemap, getViewportBounds(viewport), computeMinZoom(viewport.resolution))
    .flatMap(tile =>
      [TILE_RING, ...tile.geometry.seaRings].map(ring => projectRing(ring, tile, viewport)),
    )
    .filter(ring => ring.length > 2);
}
