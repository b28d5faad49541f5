// Reads the output of basemap.ts, which runs earlier.
import { basemap } from '../../src/catalog/basemap';
import { createRange, getItemAt } from '../../src/domain/arrays';
import { projectPosition, type Point } from '../../src/domain/map/mercator';
import { DETAIL_ZOOM, selectTiles } from '../../src/domain/map/selectTiles';
import { TILE_EXTENT } from '../../src/domain/map/tile';
import { compressBytes } from '../../src/domain/text/compression';
import { getMaskGeometry } from '../../src/domain/weather/seaMask';
import type { GridGeometry } from '../../src/domain/weather/weatherGrid';
import { REGION_GEOMETRIES } from '../../src/domain/weather/weatherRegions';
import { writeGeneratedJson } from '../projectFiles';

/** Keeps a parallel off the boundary between two rows of tiles, such as the equator. */
const Y_OFFSET = 1e-9;

function listCrossingXs(ring: Point[], y: number): number[] {
  const crossingXs: number[] = [];
  let start = getItemAt(ring, ring.length - 1);
  for (const end of ring) {
    if (start.y > y !== end.y > y) {
      crossingXs.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
    }
    start = end;
  }
  return crossingXs;
}

/** Equals `isOnLand` at each node of the row, but scans each tile once instead of once a node. */
function rasterizeRow({ lat0, lon0, dLat, dLon, columnCount }: GridGeometry, rowIndex: number) {
  const west = projectPosition({ lat: lat0 + rowIndex * dLat, lon: lon0 });
  const y = west.y + Y_OFFSET;
  const getX = (columnIndex: number) => west.x + (columnIndex * dLon) / 360;
  const bounds = { left: west.x, right: getX(columnCount), top: y, bottom: y + Y_OFFSET };
  const tiles = selectTiles(basemap, bounds, DETAIL_ZOOM).map(
    ({ zoom, row, column, geometry }) => ({
      left: column / 2 ** zoom,
      right: (column + 1) / 2 ** zoom,
      crossingXs: geometry.seaRings
        .flatMap(ring => listCrossingXs(ring, (y * 2 ** zoom - row) * TILE_EXTENT))
        .map(x => (x / TILE_EXTENT + column) / 2 ** zoom),
    }),
  );
  return createRange(columnCount).map(columnIndex => {
    const x = getX(columnIndex);
    const tile = tiles.find(({ left, right }) => x >= left && x < right);
    if (!tile) throw new Error(`The basemap has no tile at x=${x}, y=${y}`);
    return tile.crossingXs.filter(crossingX => x < crossingX).length % 2;
  });
}

export function generateFiles(): void {
  const entries = Object.entries(REGION_GEOMETRIES).map(([region, geometry]) => {
    const mask = getMaskGeometry(geometry);
    const values = createRange(mask.rowCount).flatMap(rowIndex => rasterizeRow(mask, rowIndex));
    return [region, compressBytes(Uint8Array.from(values))];
  });
  writeGeneratedJson('sea-masks.json', Object.fromEntries(entries));
}
