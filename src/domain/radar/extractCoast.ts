import { toRadians } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import { projectPosition, unprojectPoint, type Bounds, type Point } from '../map/mercator';
import { DETAIL_ZOOM, selectTiles, type Tile } from '../map/selectTiles';
import { TILE_EXTENT, type Basemap } from '../map/tile';
import { EQUATOR_LENGTH_NM } from '../map/viewport';
import { computeOffsetNm } from './computeOffsetNm';
import type { PlaneVector } from './planeVector';

/** The basemap's projection ends at 85°, and its scale grows without bound towards the poles. */
const MAX_LATITUDE_DEG = 84;

/** Offsets from an origin, in NM. */
interface Coast {
  /** The land, by the even-odd rule. */
  landRings: PlaneVector[][];
  /** Further land, by the non-zero rule, because islets can overlap. */
  isletRings: PlaneVector[][];
  coastlines: PlaneVector[][];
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

function extractTileCoast(tile: Tile, area: Bounds, origin: Position): Coast {
  const { zoom, column, row, geometry } = tile;
  const toTileUnits = (coordinate: number, tileIndex: number) =>
    Math.min(1, Math.max(0, coordinate * 2 ** zoom - tileIndex)) * TILE_EXTENT;
  const left = toTileUnits(area.left, column);
  const right = toTileUnits(area.right, column);
  const top = toTileUnits(area.top, row);
  const bottom = toTileUnits(area.bottom, row);
  const toOffsets = (points: Point[]) =>
    points.map(({ x, y }) => {
      const point = {
        x: (x / TILE_EXTENT + column) / 2 ** zoom,
        y: (y / TILE_EXTENT + row) / 2 ** zoom,
      };
      return computeOffsetNm(origin, unprojectPoint(point));
    });

  const outerRing = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  const clipBounds = { left, top, right, bottom };
  return {
    landRings: [outerRing, ...clipRings(geometry.seaRings, clipBounds)].map(toOffsets),
    isletRings: clipRings(geometry.isletRings, clipBounds).map(toOffsets),
    coastlines: geometry.coastSections
      .filter(({ bounds }) => bounds.left <= right && bounds.right >= left)
      .filter(({ bounds }) => bounds.top <= bottom && bounds.bottom >= top)
      .map(({ points }) => toOffsets(points)),
  };
}

/** Returns the coast within at least `radiusNm` of `origin`, in the plane in which targets lie. */
export function extractCoast(basemap: Basemap, origin: Position, radiusNm: number): Coast {
  const { x, y } = projectPosition(origin);
  const halfSide = radiusNm / (EQUATOR_LENGTH_NM * Math.cos(toRadians(origin.lat)));
  const area = { left: x - halfSide, top: y - halfSide, right: x + halfSide, bottom: y + halfSide };
  const tiles =
    Math.abs(origin.lat) > MAX_LATITUDE_DEG ? [] : selectTiles(basemap, area, DETAIL_ZOOM);
  const coasts = tiles.map(tile => extractTileCoast(tile, area, origin));
  return {
    landRings: coasts.flatMap(coast => coast.landRings),
    isletRings: coasts.flatMap(coast => coast.isletRings),
    coastlines: coasts.flatMap(coast => coast.coastlines),
  };
}
