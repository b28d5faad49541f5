import { createRange, getItemAt } from '../arrays';
import { computeBounds, type Bounds, type Point } from './mercator';
import { decodeRings, encodeRings } from './ringEncoding';

/** The side of a tile in its own coordinates. */
export const TILE_EXTENT = 4096;
/** Coastlines are split so that an area query can skip most of a tile by bounding box. */
const MAX_SECTION_POINT_COUNT = 64;
/** Precedes a tile's islets. It is not a character of the ring encoding. */
const ISLET_SEPARATOR = ';';
const ISLET_SIDE_COUNT = 12;
/** A closed ring of radius 1. */
const UNIT_RING = createRange(ISLET_SIDE_COUNT + 1)
  .map(index => (2 * Math.PI * (index % ISLET_SIDE_COUNT)) / ISLET_SIDE_COUNT)
  .map(angleRad => ({ x: Math.cos(angleRad), y: Math.sin(angleRad) }));

/** A small island whose outline is unknown, as a circle. */
export interface Islet extends Point {
  radius: number;
}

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
  /** Land within that sea, by the non-zero rule: these rings can overlap. */
  isletRings: Point[][];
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

/** Stores each islet as a line from its centre to its rim. */
export function encodeTile(seaRings: Point[][], islets: Islet[]): string {
  const seaText = encodeRings(seaRings);
  const radialLines = islets.map(({ x, y, radius }) => [
    { x, y },
    { x: x + radius, y },
  ]);
  return islets.length > 0 ? seaText + ISLET_SEPARATOR + encodeRings(radialLines) : seaText;
}

function createIsletRing(radialLine: Point[]): Point[] {
  const center = getItemAt(radialLine, 0);
  const radius = getItemAt(radialLine, 1).x - center.x;
  return UNIT_RING.map(({ x, y }) => ({ x: center.x + radius * x, y: center.y + radius * y }));
}

export function decodeTile(text: string, address: TileAddress): TileGeometry {
  const [seaText = '', isletText = ''] = text.split(ISLET_SEPARATOR);
  const seaRings = decodeRings(seaText);
  let isletRings: Point[][] | undefined;
  let coastSections: TileGeometry['coastSections'] | undefined;
  // A thumbnail reads only `seaRings`, so the rest is computed on first use.
  const getIsletRings = () => (isletRings ??= decodeRings(isletText).map(createIsletRing));
  return {
    seaRings,
    get isletRings() {
      return getIsletRings();
    },
    get coastSections() {
      coastSections ??= [...seaRings, ...getIsletRings()]
        .flatMap(ring => splitCoastSections(ring, address))
        .map(points => ({ points, bounds: computeBounds(points) }));
      return coastSections;
    },
  };
}
