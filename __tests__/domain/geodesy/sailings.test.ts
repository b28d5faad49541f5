import fc from 'fast-check';
import {
  computeMercatorSailing,
  computeMeridionalParts,
  computeVertex,
} from '../../../src/domain/geodesy/sailings';
import { assertProperty } from '../../support/assertProperty';

test('meridional parts are those of the ellipsoid', () => {
  expect(computeMeridionalParts(45)).toBeCloseTo(3013.6, 1);
});

test('Mercator sailing agrees with the example in Bowditch', () => {
  const sailing = computeMercatorSailing(
    { lat: 32.245, lon: -66.481667 },
    { lat: 36.978333, lon: -75.703333 },
  );

  expect(sailing.courseDeg).toBeCloseTo(301.8, 1);
  expect(Math.abs(sailing.distanceNm - 538.9)).toBeLessThan(1);
});

test('Mercator sailing along a parallel takes the short way across 180°', () => {
  expect(computeMercatorSailing({ lat: 60, lon: 179 }, { lat: 60, lon: -179 })).toEqual({
    courseDeg: 90,
    distanceNm: expect.closeTo(60, 6),
  });
});

test('a Mercator sailing and its reverse have the same distance', () => {
  const position = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  assertProperty(
    fc.property(position, position, (from, to) => {
      expect(computeMercatorSailing(from, to).distanceNm).toBeCloseTo(
        computeMercatorSailing(to, from).distanceNm,
        6,
      );
    }),
  );
});

test('the vertex of a great circle agrees with a published answer', () => {
  expect(computeVertex({ lat: 28, lon: -125 }, 291)).toEqual({
    lat: expect.closeTo(34.48, 2),
    lon: expect.closeTo(-164.27, 1),
  });
});
