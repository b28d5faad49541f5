import { statSync } from 'node:fs';
import fc from 'fast-check';
import { basemap } from '../../../src/catalog/basemap';
import { isOnLand, listCoastEdges } from '../../../src/domain/map/coastline';
import { computeBounds, projectPolyline } from '../../../src/domain/map/mercator';
import { decodeRings, encodeRings } from '../../../src/domain/map/ringEncoding';
import { DETAIL_ZOOM, selectTiles, WORLD_ZOOM } from '../../../src/domain/map/selectTiles';
import { assertProperty } from '../../support/assertProperty';

function createArea(south, west, north, east) {
  return computeBounds(
    projectPolyline([
      { lat: south, lon: west },
      { lat: north, lon: east },
    ]),
  );
}

test.each([
  ['Riyadh', 24.71, 46.68, true],
  ['Musandam', 26.0, 56.25, true],
  ['Abu Musa', 25.875, 55.033, true],
  ['Anholt', 56.71, 11.57, true],
  ['Alice Springs', -23.7, 133.88, true],
  ['Chukotka on the 180th meridian', 67, 180, true],
  ['the South Pole', -90, 0, true],
  ['the Strait of Hormuz', 26.6, 56.5, false],
  ['the Dover Strait', 51.0, 1.5, false],
  ['the Sound at Helsingør', 56.04, 12.655, false],
  ['a corner of four tiles', 0, 0, false],
  ['the Pacific at 180°E', 0, 180, false],
  ['the Pacific at 180°W', 0, -180, false],
  ['the North Pole', 90, 0, false],
])('classifies %s as land or water', (_name, lat, lon, expected) => {
  expect(isOnLand(basemap, { lat, lon })).toBe(expected);
});

test.each([
  ['tile boundaries', createArea(-2, -2, 2, 2)],
  ['the 180th meridian', createArea(35, 179, 40, -179)],
])('open water has no coast along %s', (_name, area) => {
  expect(listCoastEdges(basemap, area)).toEqual([]);
});

test('an area across the 180th meridian has coast on both sides, in continuous coordinates', () => {
  const edges = listCoastEdges(basemap, createArea(-17.1, 179.5, -16.5, -179.5));
  const { left, right } = computeBounds(edges.map(edge => edge.start));
  expect([left < 1, right > 1, right - left < 0.02]).toEqual([true, true, true]);
});

test('a line along a parallel crosses an odd number of edges between land and water', () => {
  const createCoordinate = (min, max) =>
    fc.integer({ min: min * 997, max: max * 997 }).map(value => value / 997);
  const longitude = createCoordinate(48, 60);
  assertProperty(
    fc.property(createCoordinate(23, 30), longitude, (lat, lon) => {
      // Stays inside one tile, because neighbouring tiles repeat the edges in their buffers.
      const eastLon = Math.min(lon + 1, (Math.floor(lon / 2.8125) + 1) * 2.8125 - 1e-4);
      const area = createArea(lat, lon, lat, eastLon);
      const crossings = listCoastEdges(basemap, area).filter(({ start, end }) => {
        const x = start.x + ((area.top - start.y) / (end.y - start.y)) * (end.x - start.x);
        return start.y > area.top !== end.y > area.top && x > area.left && x < area.right;
      });
      const differs = isOnLand(basemap, { lat, lon }) !== isOnLand(basemap, { lat, lon: eastLon });
      expect(crossings.length % 2 === 1).toBe(differs);
    }),
  );
});

test.each([
  ['Arabia', createArea(12, 33, 30, 60), DETAIL_ZOOM],
  ['the UK and Denmark', createArea(50, -8, 60.9, 15.2), DETAIL_ZOOM],
  ['Brazil', createArea(-24, -47, -22, -42), WORLD_ZOOM],
])('selects the finest bundled level for %s', (_name, area, expectedZoom) => {
  const zooms = selectTiles(basemap, area, DETAIL_ZOOM).map(tile => tile.zoom);
  expect(new Set(zooms)).toEqual(new Set([expectedZoom]));
});

test('rings survive encoding', () => {
  const coordinate = fc.integer({ min: -16, max: 4112 });
  const ring = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
  assertProperty(
    fc.property(fc.array(ring), rings => {
      expect(decodeRings(encodeRings(rings))).toEqual(rings);
    }),
  );
});

test('the tiles take under 1.2 MB of the bundle', () => {
  expect(statSync('generated/basemap.json').size).toBeLessThan(1_200_000);
});
