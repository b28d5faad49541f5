import type { Bounds } from './mercator';
import { listTileAddresses, type Basemap, type TileAddress, type TileGeometry } from './tile';

/** The finest level that covers the world. */
export const WORLD_ZOOM = 5;
export const WORLD_ZOOMS = [1, 3, WORLD_ZOOM];
/** A tile at `WORLD_ZOOM` has either all of its descendants at this level or none. */
export const DETAIL_ZOOM = 7;
/** At this size on screen, a tile's simplification error is under 1.5 pixels. */
const MAX_TILE_SIDE = 720;

export interface Tile extends TileAddress {
  geometry: TileGeometry;
}

function findTiles(basemap: Basemap, addresses: TileAddress[]): Tile[] {
  return addresses.flatMap(address => {
    const geometry = basemap.findTile(address);
    return geometry ? [{ ...address, geometry }] : [];
  });
}

export function isDescendantTile(address: TileAddress, ancestor: TileAddress): boolean {
  const depth = address.zoom - ancestor.zoom;
  return address.column >> depth === ancestor.column && address.row >> depth === ancestor.row;
}

/** `resolution` is in Mercator units per pixel. */
export function computeMinZoom(resolution: number): number {
  return -Math.log2(resolution * MAX_TILE_SIDE);
}

/** Covers `bounds`, without overlap, at the first level of at least `minZoom` or else the finest. */
export function selectTiles(basemap: Basemap, bounds: Bounds, minZoom: number): Tile[] {
  const worldZoom = WORLD_ZOOMS.find(zoom => zoom >= minZoom);
  if (worldZoom !== undefined) return findTiles(basemap, listTileAddresses(bounds, worldZoom));

  const detailTiles = findTiles(basemap, listTileAddresses(bounds, DETAIL_ZOOM));
  const remainingAddresses = listTileAddresses(bounds, WORLD_ZOOM).filter(
    address => !detailTiles.some(tile => isDescendantTile(tile, address)),
  );
  return [...detailTiles, ...findTiles(basemap, remainingAddresses)];
}
