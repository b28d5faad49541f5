import { moveWaypoint, removeWaypoint, splitLeg } from '../../../src/domain/passages/editWaypoints';
import {
  computeLegs,
  getTotalDistanceNm,
  interpolateLeg,
  updateLegs,
} from '../../../src/domain/passages/legs';
import {
  computeEtaMs,
  findScheduledPosition,
  scheduleLegs,
} from '../../../src/domain/passages/schedule';
import { HOUR_MS } from '../../../src/domain/time';

/** 60 NM at 5 kn, a stay of 3 hours, and 60 NM at the passage's 10 kn. */
const LEGS = scheduleLegs(
  computeLegs([
    { lat: 0, lon: 0 },
    { lat: 0, lon: 1, speedKn: 5, stayMs: 3 * HOUR_MS },
    { lat: 0, lon: 2 },
  ]),
  10,
);

test('the ETAs follow each leg’s speed and the stays', () => {
  expect(LEGS.map(leg => computeEtaMs(0, leg))).toEqual([12 * HOUR_MS, 21 * HOUR_MS]);
});

test.each([
  [6, 0.5],
  [13, 1],
  [18, 1.5],
])('%d hours out, the ship is at longitude %d', (hours, expectedLon) => {
  expect(findScheduledPosition(LEGS, hours * HOUR_MS)).toEqual({
    position: { lat: 0, lon: expectedLon },
    courseDeg: 90,
  });
});

test('splitting a great circle on its track keeps its length', () => {
  const waypoints = [
    { lat: 35, lon: 141 },
    { lat: 37.7, lon: -123, isGreatCircle: true },
  ];
  const middle = interpolateLeg(computeLegs(waypoints)[0], 0.5);
  expect(getTotalDistanceNm(computeLegs(splitLeg(waypoints, 0, middle)))).toBeCloseTo(4414, 0);
});

test.each([
  ['a move', waypoints => moveWaypoint(waypoints, 2, { lat: 3, lon: 1 })],
  ['a split', waypoints => splitLeg(waypoints, 1, { lat: 3, lon: 1 })],
  ['a removal', waypoints => removeWaypoint(waypoints, 1)],
])('after %s, the updated legs equal newly computed ones', (_name, editWaypoints) => {
  const waypoints = [0, 1, 2, 3, 4].map(index => ({ lat: index ** 2, lon: index }));
  const editedWaypoints = editWaypoints(waypoints);

  expect(updateLegs(computeLegs(waypoints), editedWaypoints)).toEqual(computeLegs(editedWaypoints));
});
