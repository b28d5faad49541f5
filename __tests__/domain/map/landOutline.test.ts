import { basemap } from '../../../src/catalog/basemap';
import { isInsideRings } from '../../../src/domain/map/isInsideRings';
import { computeLandRings } from '../../../src/domain/map/landOutline';
import { projectPosition } from '../../../src/domain/map/mercator';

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
