import fc from 'fast-check';
import {
  computeSwingRadiusM,
  MAX_BRIDGE_TO_BOW_M,
  MAX_CABLE_M,
  RADIUS_STEPS_M,
} from '../../../src/domain/anchor/alarmRadius';
import { classifyFix } from '../../../src/domain/anchor/anchorWatch';
import {
  computeAnchorOffset,
  extendTrack,
  MAX_TRACK_POINT_COUNT,
} from '../../../src/domain/anchor/swingTrack';
import { createRange } from '../../../src/domain/arrays';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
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

test('a long track stays bounded and keeps its first and last points', () => {
  const positions = createRange(5000).map(index => computeDestination(CIRCLE, index * 7, 40));
  const track = positions.reduce((points, position) => extendTrack(points, CIRCLE, position), []);
  expect(track.length).toBeLessThanOrEqual(MAX_TRACK_POINT_COUNT);
  expect(track[0]).toEqual(computeAnchorOffset(CIRCLE, positions[0]));
  expect(track.at(-1)).toEqual(computeAnchorOffset(CIRCLE, positions.at(-1)));
});

test('a stationary vessel adds no track points', () => {
  const track = extendTrack([], CIRCLE, CIRCLE);
  expect(extendTrack(track, CIRCLE, computeDestination(CIRCLE, 0, 1))).toBe(track);
});
