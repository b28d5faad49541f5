import { getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import { isInsideRings } from './isInsideRings';
import { computeBounds, projectPosition, type Bounds, type Point } from './mercator';
import { DETAIL_ZOOM, selectTiles, type Tile } from './selectTiles';
import { TILE_EXTENT, type Basemap } from './tile';

/** About 4 cm. Without it, an area of no width on a tile boundary would select no tile. */
const MIN_AREA_SIDE = 1e-9;

export interface CoastEdge {
  start: Point;
  end: Point;
}

function selectFinestTiles(basemap: Basemap, area: Bounds): Tile[] {
  const right = area.right + MIN_AREA_SIDE;
  const bottom = area.bottom + MIN_AREA_SIDE;
  return selectTiles(basemap, { ...area, right, bottom }, DETAIL_ZOOM);
}

function toTilePoint({ zoom, column, row }: Tile, { x, y }: Point): Point {
  return { x: (x * 2 ** zoom - column) * TILE_EXTENT, y: (y * 2 ** zoom - row) * TILE_EXTENT };
}

function fromTilePoint({ zoom, column, row }: Tile, { x, y }: Point): Point {
  return { x: (x / TILE_EXTENT + column) / 2 ** zoom, y: (y / TILE_EXTENT + row) / 2 ** zoom };
}

function listTileEdges(tile: Tile, area: Bounds): CoastEdge[] {
  const min = toTilePoint(tile, { x: area.left, y: area.top });
  const max = toTilePoint(tile, { x: area.right, y: area.bottom });
  const overlapsArea = ({ left, top, right, bottom }: Bounds) =>
    left <= max.x && right >= min.x && top <= max.y && bottom >= min.y;

  return tile.geometry.coastSections
    .filter(section => overlapsArea(section.bounds))
    .flatMap(section => {
      const points = section.points.map(point => fromTilePoint(tile, point));
      return points.slice(1).map((end, index) => ({ start: getItemAt(points, index), end }));
    });
}

/**
 * Returns every edge of the finest bundled coastline that touches `area`, and some nearby ones.
 * Across the 180th meridian, their `x` continues below 0 or above 1 as `area` does.
 */
export function listCoastEdges(basemap: Basemap, area: Bounds): CoastEdge[] {
  return selectFinestTiles(basemap, area).flatMap(tile => listTileEdges(tile, area));
}

/** Lakes, canals and most rivers count as land. */
export function isOnLand(basemap: Basemap, position: Position): boolean {
  const point = projectPosition(position);
  const tile = getItemAt(selectFinestTiles(basemap, computeBounds([point])), 0);
  const tilePoint = toTilePoint(tile, point);
  const { seaRings, isletRings } = tile.geometry;
  return (
    !isInsideRings(tilePoint, seaRings) || isletRings.some(ring => isInsideRings(tilePoint, [ring]))
  );
}
