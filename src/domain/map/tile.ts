import { getItemAt } from '../arrays';
import { computeBounds, type Bounds, type Point } from './mercator';
import { decodeRings } from './ringEncoding';

/** The side of a tile in its own coordinates. */
export const TILE_EXTENT = 4096;
/** Coastlines are split so that an area query can skip most of a tile by bounding box. */
const MAX_SECTION_POINT_COUNT = 64;

export interface TileAddress {
  zoom: number;
  /** Outside 0 to 2^zoom − 1 for a copy of the world to the west or east. */
  column: number;
  row: number;
}

/** In tile coordinates, with a buffer beyond 0 and `TILE_EXTENT`. */
export interface TileGeometry {
  /** The sea by the even-odd rule. Each ring ends on its first point. */
  seaRings: Point[][];
  coastSections: { points: Point[]; bounds: Bounds }[];
}

export interface Basemap {
  /** Returns undefined for a tile that is not bundled. */
  findTile(address: TileAddress): TileGeometry | undefined;
}

function wrapColumn({ zoom, column }: TileAddress): number {
  return column & (2 ** zoom - 1);
}

export function formatTileKey(address: TileAddress): string {
  return `${address.zoom}/${wrapColumn(address)}/${address.row}`;
}

export function listTileAddresses(bounds: Bounds, zoom: number): TileAddress[] {
  const tileCount = 2 ** zoom;
  const endRow = Math.min(bounds.bottom, 1) * tileCount;
  const endColumn = bounds.right * tileCount;
  const addresses: TileAddress[] = [];
  for (let row = Math.floor(Math.max(bounds.top, 0) * tileCount); row < endRow; row++) {
    for (let column = Math.floor(bounds.left * tileCount); column < endColumn; column++) {
      addresses.push({ zoom, column, row });
    }
  }
  return addresses;
}

/** Returns the parts of `ring` that are coast, and not a cut at a tile's or the world's limit. */
function splitCoastSections(ring: Point[], address: TileAddress): Point[][] {
  const worldExtent = TILE_EXTENT * 2 ** address.zoom;
  const column = wrapColumn(address);
  const isCut = (start: number, end: number, tileIndex: number) =>
    start === end &&
    (start < 0 || start > TILE_EXTENT || (tileIndex * TILE_EXTENT + start) % worldExtent === 0);

  const sections: Point[][] = [];
  let section: Point[] | null = null;
  let start = getItemAt(ring, 0);
  for (const end of ring.slice(1)) {
    if (isCut(start.x, end.x, column) || isCut(start.y, end.y, address.row)) {
      section = null;
    } else if (section && section.length < MAX_SECTION_POINT_COUNT) {
      section.push(end);
    } else {
      section = [start, end];
      sections.push(section);
    }
    start = end;
  }
  return sections;
}

export function decodeTile(text: string, address: TileAddress): TileGeometry {
  const seaRings = decodeRings(text);
  const coastSections = seaRings
    .flatMap(ring => splitCoastSections(ring, address))
    .map(points => ({ points, bounds: computeBounds(points) }));
  return { seaRings, coastSections };
}
