import fc from 'fast-check';
import {
  computeRhumbDestination,
  computeRhumbLine,
  interpolateRhumbLine,
} from '../../../src/domain/geodesy/rhumbLine';
import { assertProperty } from '../../support/assertProperty';
import { positionArbitrary } from '../../support/positionArbitrary';

// Computed by GeographicLib 2.1.2 on the sphere with 1 arcmin = 1 NM, for the positions of the
// examples in The American Practical Navigator (2024), sections 1306 and 1307.
test.each([
  [
    { lat: 32.245, lon: -66.481666667 },
    { lat: 36.978333333, lon: -75.703333333 },
    301.96438,
    536.4645,
  ],
  [{ lat: -22, lon: 116 }, { lat: -20, lon: 31 }, 271.44384, 4762.4593],
  [{ lat: 28, lon: -122 }, { lat: -24, lon: 151 }, 238.21045, 5922.543],
])('%j to %j agrees with GeographicLib', (start, end, expectedCourseDeg, expectedDistanceNm) => {
  expect(computeRhumbLine(start, end)).toEqual({
    courseDeg: expect.closeTo(expectedCourseDeg, 4),
    distanceNm: expect.closeTo(expectedDistanceNm, 3),
  });
});

test('179.5°E to 179.5°W on the equator is 60 NM due east', () => {
  expect(computeRhumbLine({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toEqual({
    courseDeg: 90,
    distanceNm: 60,
  });
});

test('parallel sailing agrees with section 1304 of The American Practical Navigator', () => {
  expect(computeRhumbLine({ lat: 49.5, lon: 0 }, { lat: 49.5, lon: 3.5 }).distanceNm).toBeCloseTo(
    136.4,
    1,
  );
});

test('coincident positions have no course', () => {
  expect(computeRhumbLine({ lat: 5, lon: 180 }, { lat: 5, lon: -180 })).toEqual({
    courseDeg: null,
    distanceNm: 0,
  });
});

test('a meridian from pole to pole is 10,800 NM', () => {
  expect(computeRhumbLine({ lat: -90, lon: 0 }, { lat: 90, lon: 0 }).distanceNm).toBe(10_800);
});

test('an interpolated position is at its fraction of the distance', () => {
  assertProperty(
    fc.property(positionArbitrary, positionArbitrary, (start, end) => {
      const part = computeRhumbLine(start, interpolateRhumbLine(start, end, 0.3));
      expect(part.distanceNm).toBeCloseTo(0.3 * computeRhumbLine(start, end).distanceNm, 2);
    }),
  );
});

test('the line to a destination has the course and distance that were run', () => {
  const start = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const distance = fc.integer({ min: 1, max: 600 });
  assertProperty(
    fc.property(start, fc.integer({ min: 1, max: 359 }), distance, (position, courseDeg, runNm) => {
      const destination = computeRhumbDestination(position, courseDeg, runNm);
      expect(computeRhumbLine(position, destination)).toEqual({
        courseDeg: expect.closeTo(courseDeg, 4),
        distanceNm: expect.closeTo(runNm, 4),
      });
    }),
  );
});
