import fc from 'fast-check';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import {
  advanceProgress,
  correctProgress,
  INITIAL_PROGRESS,
  scheduleRemainingLegs,
  transferProgress,
} from '../../../src/domain/passages/following';
import { computeLegs, computeSailing, interpolateLeg } from '../../../src/domain/passages/legs';
import { computeTrackOffset } from '../../../src/domain/passages/trackOffset';
import { HOUR_MS } from '../../../src/domain/time';
import { assertProperty } from '../../support/assertProperty';

const createWaypoints = (...pairs) => pairs.map(([lat, lon]) => ({ lat, lon }));
/** 60 NM east, and then 60 NM north. */
const WAYPOINTS = createWaypoints([0, 0], [0, 1], [1, 1]);
const LEGS = computeLegs(WAYPOINTS);
const RETURN_LEGS = computeLegs(createWaypoints([0, 0], [0, 1], [0.005, 0]));
const createProgress = (legIndex, isHeld = false) => ({ ...INITIAL_PROGRESS, legIndex, isHeld });

test('a ship moved off either kind of leg has that cross-track error', () => {
  const tenths = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map(value => value / 10);
  assertProperty(
    fc.property(
      tenths(-60, 60),
      tenths(-60, 60),
      tenths(-3, 3),
      fc.boolean(),
      (startLat, endLat, offsetNm, isGreatCircle) => {
        const [leg] = computeLegs([
          { lat: startLat, lon: 160 },
          { lat: endLat, lon: -150, isGreatCircle },
        ]);
        const onTrack = interpolateLeg(leg, 0.4);
        const ship = computeDestination(
          onTrack,
          computeSailing(onTrack, leg.end).courseDeg + 90,
          offsetNm * 1852,
        );
        expect(computeTrackOffset(leg, ship).crossTrackNm).toBeCloseTo(offsetNm, 2);
      },
    ),
  );
});

test.each([
  ['stays short of the waypoint', LEGS, 0, [0, 0.99, 90], 0],
  ['advances on arrival', LEGS, 0, [0, 0.999, 90], 1],
  ['advances on passing abeam 6 NM off', LEGS, 0, [-0.1, 1.001, 90], 1],
  ['advances after a turn inside the corner', LEGS, 0, [0.015, 0.995, 0], 1],
  ['stays inside the corner until the ship turns', LEGS, 0, [0.015, 0.995, 90], 0],
  ['ends at the destination', LEGS, 1, [1.001, 1.01, 0], 2],
  ['does not end 6 NM abeam of the destination', LEGS, 1, [1.001, 1.1, 0], 1],
  ['starts as the nearest one', LEGS, null, [0.5, 0.9, null], 1],
  ['starts outbound on a return trip', RETURN_LEGS, null, [0.003, 0.5, 90], 0],
  ['starts homebound on a return trip', RETURN_LEGS, null, [0, 0.5, 270], 1],
  ['starts first at the berth of a return trip', RETURN_LEGS, null, [0.005, 0, 270], 0],
])('the active leg %s', (_, legs, legIndex, [lat, lon, cogDeg], expectedIndex) => {
  expect(
    advanceProgress(legs, createProgress(legIndex), { lat, lon, cogDeg, timeMs: 0 }).legIndex,
  ).toBe(expectedIndex);
});

test('a passed leg that is set by hand holds until the ship is short of its end again', () => {
  const progress = createProgress(0, true);
  expect(advanceProgress(LEGS, progress, { lat: 0.2, lon: 1.1, cogDeg: 0 })).toBe(progress);
  expect(advanceProgress(LEGS, progress, { lat: 0, lon: 0.9, cogDeg: 90 })).toEqual(
    createProgress(0),
  );
});

test.each([
  ['back before the waypoint reopens its leg', LEGS, [0, 1.01, 90], [0, 0.95, 90], 0],
  ['along the active leg keeps it', LEGS, [0.5, 1, 0], [0.4, 1, 0], 1],
  ['keeps a later leg that was set by hand', LEGS, [0, 0.5, 45], [0, 0.4, 45], 1],
  [
    'onto the outbound track keeps the homebound leg',
    RETURN_LEGS,
    [0.003, 0.5, 270],
    [0, 0.52, 270],
    1,
  ],
])('a jump %s', (_, legs, oldValues, newValues, expectedIndex) => {
  const [oldShip, newShip] = [oldValues, newValues].map(([lat, lon, cogDeg]) => ({
    lat,
    lon,
    cogDeg,
  }));
  expect(correctProgress(legs, createProgress(1), oldShip, newShip).legIndex).toBe(expectedIndex);
});

test('the next waypoint stays the same when one is inserted before it', () => {
  const editedWaypoints = [{ lat: -1, lon: 0 }, ...WAYPOINTS];
  expect(transferProgress(createProgress(1), WAYPOINTS, editedWaypoints).legIndex).toBe(2);
});

test.each([
  ['the present speed', 5, [2, 14]],
  ['the planned speed while the ship is stopped', undefined, [1, 7]],
])('the remaining legs are timed at %s', (_, presentSpeedKn, expectedHours) => {
  const legs = scheduleRemainingLegs(LEGS, {
    legIndex: 0,
    distanceNm: 10,
    plannedSpeedKn: 10,
    presentSpeedKn,
  });
  expect(legs.map(leg => leg.endOffsetMs / HOUR_MS)).toEqual(expectedHours);
});
