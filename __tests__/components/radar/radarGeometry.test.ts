import fc from 'fast-check';
import {
  createRadarProjection,
  SCOPE_CENTER,
  SCOPE_RADIUS,
} from '../../../src/components/radar/radarProjection';
import { createVector, getDirectionDeg, getMagnitude } from '../../../src/domain/radar/planeVector';
import { assertProperty } from '../../support/assertProperty';

test('course-up draws the starboard beam to the right', () => {
  expect(createRadarProjection(6, 200).getPoint(createVector(290, 6))).toEqual({
    x: expect.closeTo(SCOPE_CENTER.x + SCOPE_RADIUS),
    y: expect.closeTo(SCOPE_CENTER.y),
  });
});

test('a canvas point converts back to its bearing and range', () => {
  const bearingArbitrary = fc.integer({ min: 1, max: 359 });
  assertProperty(
    fc.property(bearingArbitrary, bearingArbitrary, (upBearingDeg, bearingDeg) => {
      const { getPoint, getOffsetNm } = createRadarProjection(6, upBearingDeg);
      const offsetNm = getOffsetNm(getPoint(createVector(bearingDeg, 4)));
      expect(getDirectionDeg(offsetNm)).toBeCloseTo(bearingDeg);
      expect(getMagnitude(offsetNm)).toBeCloseTo(4);
    }),
  );
});
