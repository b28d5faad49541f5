import { decodeTile, formatTileKey, type Basemap, type TileGeometry } from '../domain/map/tile';

const MAX_CACHED_TILE_COUNT = 192;

/** In order of last use. */
const cachedTiles = new Map<string, TileGeometry>();

/** The bundled coastline. It loads on first use, and decodes only the tiles that are requested. */
export const basemap: Basemap = {
  findTile(address) {
    const encodedTiles: Record<string, string> = require('../../generated/basemap.json');
    const key = formatTileKey(address);
    const text = encodedTiles[key];
    if (text === undefined) return undefined;

    const geometry = cachedTiles.get(key) ?? decodeTile(text, address);
    cachedTiles.delete(key);
    cachedTiles.set(key, geometry);
    for (const oldestKey of cachedTiles.keys()) {
      if (cachedTiles.size <= MAX_CACHED_TILE_COUNT) break;
      cachedTiles.delete(oldestKey);
    }
    return geometry;
  },
};
