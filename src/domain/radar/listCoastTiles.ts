import { toRadians } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import { projectPosition, type Point } from '../map/mercator';
import { DETAIL_ZOOM, selectTiles, type Tile } from '../map/selectTiles';
import { TILE_EXTENT, type Basemap } from '../map/tile';
import { EQUATOR_LENGTH_NM } from '../map/viewport';

/** The basemap's projection ends at 85°, and its scale grows without bound towards the poles. */
const MAX_LATITUDE_DEG = 84;
/** A view of a distant beacon can span the world, over which the transform is singular. */
const MAX_RADIUS_NM = 500;
const EARTH_RADIUS_NM = EQUATOR_LENGTH_NM / (2 * Math.PI);

export interface CoastTile extends Tile {
  /** A 3 × 3 matrix in row-major order, from tile coordinates to NM east and north of the origin. */
  homography: number[];
  /** The length of a tile unit at the origin. */
  unitNm: number;
  /** The sections of the tile's coast that reach the area, in tile coordinates. */
  coastlines: Point[][];
}

/**
 * Returns the tiles within `radiusNm` of `origin`, each with its transform into the plane in which
 * targets lie. Mid-latitude sailing equals a Mercator offset divided by 1 + north × tan(lat) / 2R, to
 * the second order. That is a perspective transform, so no point of a tile needs to be projected.
 */
export function listCoastTiles(basemap: Basemap, origin: Position, radiusNm: number): CoastTile[] {
  if (Math.abs(origin.lat) > MAX_LATITUDE_DEG || radiusNm > MAX_RADIUS_NM) return [];
  const { x, y } = projectPosition(origin);
  const parallelLengthNm = EQUATOR_LENGTH_NM * Math.cos(toRadians(origin.lat));
  const divisorPerNm = Math.tan(toRadians(origin.lat)) / (2 * EARTH_RADIUS_NM);
  const halfSide = radiusNm / parallelLengthNm;
  const area = { left: x - halfSide, top: y - halfSide, right: x + halfSide, bottom: y + halfSide };

  return selectTiles(basemap, area, DETAIL_ZOOM).map(tile => {
    const { zoom, column, row, geometry } = tile;
    const unitNm = parallelLengthNm / 2 ** zoom / TILE_EXTENT;
    const originX = (x * 2 ** zoom - column) * TILE_EXTENT;
    const originY = (y * 2 ** zoom - row) * TILE_EXTENT;
    const radius = radiusNm / unitNm;
    const eastRow = [unitNm, 0, -originX * unitNm];
    const northRow = [0, -unitNm, originY * unitNm];
    const divisorRow = [0, -unitNm * divisorPerNm, 1 + originY * unitNm * divisorPerNm];
    const coastlines = geometry.coastSections
      .filter(({ bounds }) => bounds.left <= originX + radius && bounds.right >= originX - radius)
      .filter(({ bounds }) => bounds.top <= originY + radius && bounds.bottom >= originY - radius)
      .map(section => section.points);
    return { ...tile, homography: eastRow.concat(northRow, divisorRow), unitNm, coastlines };
  });
}
