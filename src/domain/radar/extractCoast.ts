import { toRadians } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import { projectPosition, type Bounds, type Point } from '../map/mercator';
import { DETAIL_ZOOM, selectTiles, type Tile } from '../map/selectTiles';
import { TILE_EXTENT, type Basemap } from '../map/tile';
import { EQUATOR_LENGTH_NM } from '../map/viewport';

/** The basemap's projection ends at 85°, and its scale grows without bound towards the poles. */
const MAX_LATITUDE_DEG = 84;

/** A part of one tile, in that tile's coordinates. */
export interface TileCoast {
  originPoint: Point;
  /** The tile's scale at `originPoint`. */
  nmPerUnit: number;
  /** The land, by the even-odd rule. */
  landRings: Point[][];
  /** Further land, by the non-zero rule, because islets can overlap. */
  isletRings: Point[][];
  coastlines: Point[][];
}

/** One step of the Sutherland–Hodgman algorithm. A `sign` of 1 keeps the part above `limit`. */
function clipToHalfPlane(ring: Point[], axis: keyof Point, limit: number, sign: 1 | -1): Point[] {
  const clippedRing: Point[] = [];
  let start = ring[ring.length - 1];
  if (!start) return ring;
  let startDepth = (start[axis] - limit) * sign;
  for (const end of ring) {
    const endDepth = (end[axis] - limit) * sign;
    if (startDepth < 0 !== endDepth < 0) {
      const fraction = startDepth / (startDepth - endDepth);
      clippedRing.push({
        x: start.x + fraction * (end.x - start.x),
        y: start.y + fraction * (end.y - start.y),
      });
    }
    if (endDepth >= 0) clippedRing.push(end);
    start = end;
    startDepth = endDepth;
  }
  return clippedRing;
}

function clipRings(rings: Point[][], { left, top, right, bottom }: Bounds): Point[][] {
  return rings
    .map(ring => clipToHalfPlane(clipToHalfPlane(ring, 'x', left, 1), 'x', right, -1))
    .map(ring => clipToHalfPlane(clipToHalfPlane(ring, 'y', top, 1), 'y', bottom, -1))
    .filter(ring => ring.length > 0);
}

function extractTileCoast(tile: Tile, origin: Point, halfSide: number, worldSideNm: number) {
  const { zoom, column, row, geometry } = tile;
  const worldExtent = TILE_EXTENT * 2 ** zoom;
  const x = origin.x * worldExtent - column * TILE_EXTENT;
  const y = origin.y * worldExtent - row * TILE_EXTENT;
  const left = Math.max(0, x - halfSide * worldExtent);
  const right = Math.min(TILE_EXTENT, x + halfSide * worldExtent);
  const top = Math.max(0, y - halfSide * worldExtent);
  const bottom = Math.min(TILE_EXTENT, y + halfSide * worldExtent);
  const outerRing = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  const clipBounds = { left, top, right, bottom };
  return {
    originPoint: { x, y },
    nmPerUnit: worldSideNm / worldExtent,
    landRings: [outerRing, ...clipRings(geometry.seaRings, clipBounds)],
    isletRings: clipRings(geometry.isletRings, clipBounds),
    coastlines: geometry.coastSections
      .filter(({ bounds }) => bounds.left <= right && bounds.right >= left)
      .filter(({ bounds }) => bounds.top <= bottom && bounds.bottom >= top)
      .map(section => section.points),
  };
}

/** Returns the coast within at least `radiusNm` of `origin`, in the basemap's Mercator projection. */
export function extractCoast(basemap: Basemap, origin: Position, radiusNm: number): TileCoast[] {
  if (Math.abs(origin.lat) > MAX_LATITUDE_DEG) return [];
  const { x, y } = projectPosition(origin);
  const worldSideNm = EQUATOR_LENGTH_NM * Math.cos(toRadians(origin.lat));
  const halfSide = radiusNm / worldSideNm;
  const area = { left: x - halfSide, top: y - halfSide, right: x + halfSide, bottom: y + halfSide };
  return selectTiles(basemap, area, DETAIL_ZOOM).map(tile =>
    extractTileCoast(tile, { x, y }, halfSide, worldSideNm),
  );
}
