import { basemap } from '../../../src/catalog/basemap';
import { createRange } from '../../../src/domain/arrays';
import { isOnLand } from '../../../src/domain/map/coastline';
import { isInsideRings } from '../../../src/domain/map/isInsideRings';
import { computeLandRings } from '../../../src/domain/map/landOutline';
import { projectPosition, unprojectPoint } from '../../../src/domain/map/mercator';
import { fromScreenPoint } from '../../../src/domain/map/viewport';

test.each([
  ['Al Ain', { lat: 24.2, lon: 55.7 }, true],
  ['the middle of the Gulf', { lat: 25.7, lon: 53.5 }, false],
  ['the Sahara', { lat: 23, lon: 0 }, true],
  ['the Pacific at 180°', { lat: 10, lon: 180 }, false],
])('a thumbnail centred on %s, %j, has land there: %s', (_name, position, expected) => {
  const viewport = { ...projectPosition(position), resolution: 3e-4, width: 56, height: 56 };
  const rings = computeLandRings(basemap, viewport).map(ring => [...ring, ring[0]]);

  expect(isInsideRings({ x: 28.2, y: 28.2 }, rings)).toBe(expected);
});

test.each([
  ['Hormuz', { lat: 26.3, lon: 56.3 }, 1e-4],
  ['Dover', { lat: 51.1, lon: 1.3 }, 1e-5],
  ['Bahrain', { lat: 26, lon: 50.6 }, 3e-5],
])('the simplified outline at %s agrees with the coastline', (_name, position, resolution) => {
  const viewport = { ...projectPosition(position), resolution, width: 64, height: 64 };
  const rings = computeLandRings(basemap, viewport);
  const points = createRange(256).map(index => ({
    x: 2.1 + 4 * (index % 16),
    y: 2.1 + 4 * Math.floor(index / 16),
  }));

  const mismatches = points.filter(
    point =>
      isInsideRings(point, rings) !==
      isOnLand(basemap, unprojectPoint(fromScreenPoint(viewport, point))),
  );

  expect(mismatches.length / points.length).toBeLessThan(0.03);
});
