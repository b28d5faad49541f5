import fc from 'fast-check';
import {
  computeSwingRadiusM,
  MAX_BRIDGE_TO_BOW_M,
  MAX_CABLE_M,
  RADIUS_STEPS_M,
} from '../../../src/domain/anchor/alarmRadius';
import { classifyFix } from '../../../src/domain/anchor/anchorWatch';
import { extendTrack, MAX_TRACK_POINT_COUNT } from '../../../src/domain/anchor/swingTrack';
import { createRange } from '../../../src/domain/arrays';
import { computeDestination, computeDistanceM } from '../../../src/domain/geodesy/greatCircle';
import { assertProperty } from '../../support/assertProperty';

const CIRCLE = { lat: 25, lon: 55, radiusM: 50 };

test.each([
  [50, 'inside'],
  [50.1, 'weak'],
])('a fix with an accuracy of %d m is %s', (accuracyM, expectedClass) => {
  expect(classifyFix(CIRCLE, { lat: 25, lon: 55, accuracyM })).toBe(expectedClass);
});

test('the boundary is within 0.1 m of the radius, also across the antimeridian', () => {
  const circleArbitrary = fc.record({
    lat: fc.integer({ min: -85, max: 85 }),
    lon: fc.constantFrom(-180, 0, 55, 179.9999),
    radiusM: fc.constantFrom(...RADIUS_STEPS_M),
  });
  assertProperty(
    fc.property(circleArbitrary, fc.nat(359), (circle, bearingDeg) => {
      const fixClasses = [-0.1, 0.1].map(excessM =>
        classifyFix(circle, {
          ...computeDestination(circle, bearingDeg, circle.radiusM + excessM),
          accuracyM: 5,
        }),
      );
      expect(fixClasses).toEqual(['inside', 'outside']);
    }),
  );
});

test('the largest derived radius is within the range of the steps', () => {
  expect(computeSwingRadiusM(MAX_CABLE_M, MAX_BRIDGE_TO_BOW_M)).toBeLessThanOrEqual(
    RADIUS_STEPS_M.at(-1),
  );
});

function createTrackFix(timeS, distanceM = 30) {
  return { ...computeDestination(CIRCLE, timeS / 7, distanceM), timeMs: timeS * 1000 };
}

function buildTrack(fixes) {
  return fixes.reduce((track, fix) => extendTrack(track, CIRCLE, fix), []);
}

describe('a track of 8 hours', () => {
  const track = buildTrack(
    createRange(5760).map(index => createTrackFix(index * 5, index === 100 ? 45 : 30)),
  );

  test('stays bounded, with no hole of 5 minutes', () => {
    const gapsMs = track.map((point, index) => point.timeMs - (track[index - 1]?.timeMs ?? 0));
    expect(track.length).toBeLessThanOrEqual(MAX_TRACK_POINT_COUNT);
    expect(Math.max(...gapsMs)).toBeLessThan(300_000);
  });

  test('keeps its furthest point', () => {
    expect(Math.max(...track.map(point => computeDistanceM(CIRCLE, point)))).toBeCloseTo(45, 0);
  });
});

test('a track stays in order and keeps growing after the clock is set back', () => {
  const track = buildTrack([3600, 3605, 10, 15].map(timeS => createTrackFix(timeS)));
  expect(track.map(point => point.timeMs)).toEqual([5000, 10_000, 15_000]);
});
