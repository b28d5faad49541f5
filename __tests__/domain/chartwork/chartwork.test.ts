import fc from 'fast-check';
import { computeCourseToSteer } from '../../../src/domain/chartwork/computeCourseToSteer';
import { computeRunningFix } from '../../../src/domain/chartwork/computeRunningFix';
import { computeHiddenBaseDistanceNm } from '../../../src/domain/chartwork/distanceOff';
import {
  addVectors,
  createVector,
  getMagnitude,
  subtractVectors,
} from '../../../src/domain/radar/planeVector';
import { assertProperty } from '../../support/assertProperty';

const bearing = fc.integer({ min: 0, max: 359 });

describe('computeCourseToSteer', () => {
  test('the water track and the stream add up to the ground track', () => {
    const triangles = fc.record({
      trackDeg: bearing,
      setDeg: bearing,
      speedKn: fc.integer({ min: 6, max: 25 }),
      driftKn: fc.integer({ min: 0, max: 5 }),
    });
    assertProperty(
      fc.property(triangles, triangle => {
        const { courseDeg, speedMadeGoodKn } = computeCourseToSteer(triangle);
        const sumKn = addVectors(
          createVector(courseDeg, triangle.speedKn),
          createVector(triangle.setDeg, triangle.driftKn),
        );
        const expectedKn = createVector(triangle.trackDeg, speedMadeGoodKn);
        expect(getMagnitude(subtractVectors(sumKn, expectedKn))).toBeCloseTo(0, 9);
      }),
    );
  });

  test.each([90, 180])('returns null if a stream setting %d° overpowers the ship', setDeg => {
    expect(computeCourseToSteer({ trackDeg: 0, speedKn: 3, setDeg, driftKn: 4 })).toBeNull();
  });
});

describe('computeRunningFix', () => {
  test('doubling the angle on the bow makes the distance off equal to the run', () => {
    assertProperty(
      fc.property(bearing, fc.integer({ min: 10, max: 60 }), (courseDeg, angleDeg) => {
        const fix = computeRunningFix(
          courseDeg - angleDeg,
          courseDeg - 2 * angleDeg,
          createVector(courseDeg, 6),
        );
        expect(fix.secondDistanceNm).toBeCloseTo(6, 9);
      }),
    );
  });

  test.each([40, 20])(
    'returns null if a bearing of 040° becomes %d° on a northerly run',
    bearingDeg => {
      expect(computeRunningFix(40, bearingDeg, createVector(0, 5))).toBeNull();
    },
  );
});

describe('computeHiddenBaseDistanceNm', () => {
  test.each([
    [100, 30, 1.8],
    [50, 10, 2.6],
    [100, 5, 7.1],
    [140, 60, 1.3],
  ])(
    "%d ft at %d′ is %d NM off, as in Bowditch's Table 15",
    (heightFt, altitudeArcmin, expectedNm) => {
      expect(computeHiddenBaseDistanceNm(heightFt * 0.3048, altitudeArcmin)).toBeCloseTo(
        expectedNm,
        1,
      );
    },
  );
});
