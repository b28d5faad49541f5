import fc from 'fast-check';
import { basemap } from '../../../src/catalog/basemap';
import { portCatalog } from '../../../src/catalog/ports';
import { createLandChecker } from '../../../src/domain/passages/landCrossing';
import { computeLegs } from '../../../src/domain/passages/legs';
import { assertProperty } from '../../support/assertProperty';

const checkLand = createLandChecker(basemap, portCatalog.listAll());
const crossesLand = (start, end) => checkLand(computeLegs([start, end])[0]);

test.each([
  ['across Musandam', { lat: 26.1, lon: 55.8 }, { lat: 26.1, lon: 56.8 }, true],
  ['over the island of Abu Musa', { lat: 25.88, lon: 54.9 }, { lat: 25.88, lon: 55.2 }, true],
  ['wholly inland', { lat: 24, lon: 45 }, { lat: 25, lon: 46 }, true],
  ['over Taveuni at 180°', { lat: -16.85, lon: 179.9 }, { lat: -16.85, lon: -179.7 }, true],
  ['through the Strait of Hormuz', { lat: 26.4, lon: 56 }, { lat: 26.65, lon: 56.55 }, false],
  ['across 180° in open water', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, false],
  [
    'to sea from a port whose position is on land',
    portCatalog.getById('muscat'),
    { lat: 24, lon: 58.7 },
    false,
  ],
  [
    'overland between two ports',
    portCatalog.getById('jebel-ali'),
    portCatalog.getById('fujairah'),
    true,
  ],
])('a leg %s', (_, start, end, expectedResult) => {
  expect(crossesLand(start, end)).toBe(expectedResult);
});

test('a leg is checked again when its end changes', () => {
  const start = { lat: 26.1, lon: 55.8 };
  crossesLand(start, { lat: 26.4, lon: 56 });
  expect(crossesLand(start, { lat: 26.1, lon: 56.8 })).toBe(true);
});

test('a leg has the same result within a route as alone', () => {
  const createAngleArbitrary = minDeg => fc.nat(2000).map(step => minDeg + step / 1000);
  const musandamWaypointArbitrary = fc.oneof(
    {
      arbitrary: fc.record({ lat: createAngleArbitrary(25), lon: createAngleArbitrary(55.3) }),
      weight: 5,
    },
    fc.constant(portCatalog.getById('fujairah')),
  );
  assertProperty(
    fc.property(fc.array(musandamWaypointArbitrary, { minLength: 3 }), waypoints => {
      const legs = computeLegs(waypoints);
      expect(legs.map(checkLand)).toEqual(
        legs.map(({ start, end }) => crossesLand({ ...start }, { ...end })),
      );
    }),
    30,
  );
});
