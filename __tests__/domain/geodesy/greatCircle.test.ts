import fc from 'fast-check';
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  computeDistanceNm,
  computeGreatCircleSailing,
} from '../../../src/domain/geodesy/greatCircle';
import { assertProperty } from '../../support/assertProperty';
import { positionArbitrary } from '../../support/positionArbitrary';

test('a degree of latitude is 60 NM', () => {
  expect(computeDistanceNm({ lat: 25, lon: 55 }, { lat: 26, lon: 55 })).toBeCloseTo(60, 9);
});

test('the short way across the 180th meridian is taken', () => {
  const [start, end] = [179.5, -179.5].map(lon => ({ lat: 0, lon }));
  expect(computeDistanceNm(start, end)).toBeCloseTo(60, 9);
  expect(computeBearingDeg(start, end)).toBeCloseTo(90, 9);
  expect(computeDestination(start, 90, 60 * 1852).lon).toBeCloseTo(-179.5, 9);
});

test('the bearing between equal positions is 0', () => {
  expect(computeBearingDeg({ lat: 25, lon: 55 }, { lat: 25, lon: 55 })).toBe(0);
});

test('antipodes are 10,800 NM apart', () => {
  assertProperty(
    fc.property(positionArbitrary, ({ lat, lon }) => {
      expect(computeDistanceNm({ lat, lon }, { lat: -lat, lon: lon + 180 })).toBeCloseTo(10_800, 2);
    }),
  );
});

test('the bearing and distance to a position lead to that position', () => {
  assertProperty(
    fc.property(positionArbitrary, positionArbitrary, (start, end) => {
      const bearingDeg = computeBearingDeg(start, end);
      const destination = computeDestination(start, bearingDeg, computeDistanceM(start, end));
      expect(computeDistanceM(destination, end)).toBeLessThan(1);
    }),
  );
});

test('great-circle sailing agrees with Bowditch 2024, section 1307', () => {
  expect(computeGreatCircleSailing({ lat: -22, lon: 116 }, { lat: -20, lon: 31 })).toEqual({
    distanceNm: expect.closeTo(4693.5, 0),
    initialCourseDeg: expect.closeTo(253, 1),
    finalCourseDeg: expect.closeTo(289.4, 1),
  });
});
