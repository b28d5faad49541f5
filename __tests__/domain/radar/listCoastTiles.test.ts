import fc from 'fast-check';
import { basemap } from '../../../src/catalog/basemap';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import { isOnLand } from '../../../src/domain/map/coastline';
import { isInsideRings } from '../../../src/domain/map/isInsideRings';
import { projectPosition, unwrapX } from '../../../src/domain/map/mercator';
import { TILE_EXTENT } from '../../../src/domain/map/tile';
import { computeOffsetNm } from '../../../src/domain/radar/computeOffsetNm';
import { listCoastTiles } from '../../../src/domain/radar/listCoastTiles';
import { assertProperty } from '../../support/assertProperty';

/** Of the range: a fifth of a point on the outer ring. */
const MAX_ERROR_FRACTION = 0.001;
const ORIGINS = [
  ['off Dubai', { lat: 25.2, lon: 55.1 }],
  ['at a tile boundary off Musandam', { lat: 26.25, lon: 56.26 }],
  ['at the 180th meridian in Fiji', { lat: -16.8, lon: 179.97 }],
  ['among the fjords at 70° N', { lat: 70, lon: 20 }],
  ['off Svalbard at 78° N', { lat: 78.2, lon: 14.5 }],
  ['off Cape Horn', { lat: -56, lon: -67.3 }],
];
const bearingArbitrary = fc.integer({ min: 0, max: 359 });
const distanceArbitrary = fc.integer({ min: 1, max: 24 * 1852 });

function transformPoint(homography, { x, y }) {
  const [east, north, divisor] = [0, 3, 6].map(
    index => homography[index] * x + homography[index + 1] * y + homography[index + 2],
  );
  return { x: east / divisor, y: north / divisor };
}

/** Returns the tile that holds `position`, and `position` in its coordinates. */
function locatePosition(tiles, origin, position) {
  const { x, y } = projectPosition(position);
  const nearX = unwrapX(x, projectPosition(origin).x);
  return tiles
    .map(tile => ({
      tile,
      point: {
        x: (nearX * 2 ** tile.zoom - tile.column) * TILE_EXTENT,
        y: (y * 2 ** tile.zoom - tile.row) * TILE_EXTENT,
      },
    }))
    .find(
      ({ point }) => Math.min(point.x, point.y) >= 0 && Math.max(point.x, point.y) <= TILE_EXTENT,
    );
}

describe.each(ORIGINS)('%s', (_name, origin) => {
  const tiles = listCoastTiles(basemap, origin, 25);

  test('a point of a tile is drawn where a target at that position is', () => {
    assertProperty(
      fc.property(bearingArbitrary, distanceArbitrary, (bearingDeg, distanceM) => {
        const position = computeDestination(origin, bearingDeg, distanceM);
        const { tile, point } = locatePosition(tiles, origin, position);
        const { x, y } = transformPoint(tile.homography, point);
        const { east, north } = computeOffsetNm(origin, position);
        expect(Math.hypot(x - east, y - north)).toBeLessThan(
          MAX_ERROR_FRACTION * Math.hypot(east, north),
        );
      }),
    );
  });

  test("the land lies where the basemap's does", () => {
    assertProperty(
      fc.property(bearingArbitrary, distanceArbitrary, (bearingDeg, distanceM) => {
        const position = computeDestination(origin, bearingDeg, distanceM);
        const { tile, point } = locatePosition(tiles, origin, position);
        const { seaRings, isletRings } = tile.geometry;
        const isLand =
          !isInsideRings(point, seaRings) || isletRings.some(ring => isInsideRings(point, [ring]));
        expect(isLand).toBe(isOnLand(basemap, position));
      }),
    );
  });
});

test('a view that spans an ocean has no coast', () => {
  expect(listCoastTiles(basemap, { lat: 70, lon: 20 }, 4000)).toEqual([]);
});
