import fc from 'fast-check';
import { basemap } from '../../../src/catalog/basemap';
import { placeCatalog, portApproachCatalog } from '../../../src/catalog/chart';
import { portCatalog } from '../../../src/catalog/ports';
import { isOnLand } from '../../../src/domain/map/coastline';
import { findLandfall, LandChecker } from '../../../src/domain/passages/landCrossing';
import { computeLegs } from '../../../src/domain/passages/legs';
import { listPortCalls } from '../../../src/domain/passages/portCalls';
import { completeTask } from '../../../src/domain/task';
import { assertProperty } from '../../support/assertProperty';

const checker = new LandChecker(basemap, portCatalog.listAll(), portApproachCatalog.listAll());
const checkLand = leg => completeTask(checker.checkLegs([leg]))[0].length > 0;
const crossesLand = (start, end) => checkLand(computeLegs([start, end])[0]);

test.each([
  ['across Musandam', { lat: 26.1, lon: 55.8 }, { lat: 26.1, lon: 56.8 }, true],
  ['over the island of Abu Musa', { lat: 25.88, lon: 54.9 }, { lat: 25.88, lon: 55.2 }, true],
  ['over Great Quoin', { lat: 26.504, lon: 56.42 }, { lat: 26.504, lon: 56.6 }, true],
  ['over Fahal', { lat: 23.681, lon: 58.6 }, { lat: 23.681, lon: 58.4 }, true],
  ['along 48°N, south of the Aleutians', { lat: 48, lon: 156 }, { lat: 48, lon: -126 }, false],
  [
    'on a great circle through the Aleutians',
    { lat: 50, lon: 160 },
    { lat: 53, lon: -134, isGreatCircle: true },
    true,
  ],
  [
    'to sea from the position of Dubai',
    portCatalog.getById('dubai'),
    { lat: 25.35, lon: 55.1 },
    false,
  ],
  [
    'to sea from the approach of Dubai',
    portApproachCatalog.getById('dubai'),
    { lat: 25.35, lon: 55.1 },
    false,
  ],
  ['to sea from Jeddah', portApproachCatalog.getById('jeddah'), { lat: 21.45, lon: 38.6 }, false],
  [
    'to sea from Mina Salman',
    portApproachCatalog.getById('mina-salman'),
    { lat: 26.4, lon: 51 },
    false,
  ],
  ['to sea from Doha', portApproachCatalog.getById('doha'), { lat: 25.35, lon: 52 }, false],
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

test('Jebel Ali to Fujairah is on land from coast to coast, and not at either end', () => {
  const legs = computeLegs(['jebel-ali', 'fujairah'].map(id => portApproachCatalog.getById(id)));
  const [intervals] = completeTask(checker.checkLegs(legs));
  expect(findLandfall(legs[0], intervals).position).toEqual({
    lat: expect.closeTo(25.06, 1),
    lon: expect.closeTo(55.1, 1),
  });
  expect(intervals.at(-1).endFraction).toBeLessThan(1);
});

test('each port has an approach at sea that counts as a call there', () => {
  const faultyPorts = portCatalog.listAll().filter(({ id }) => {
    const approach = portApproachCatalog.getById(id);
    const [call] = listPortCalls(portCatalog.listAll(), computeLegs([approach, approach]));
    return isOnLand(basemap, approach) || call?.port.id !== id;
  });
  expect(faultyPorts.map(port => port.id)).toEqual([]);
});

test('each sea is named on water, and each island and country on land', () => {
  const faultyPlaces = placeCatalog
    .listAll()
    .filter(place => isOnLand(basemap, place) === (place.kind === 'water'));
  expect(faultyPlaces.map(place => place.id)).toEqual([]);
});
