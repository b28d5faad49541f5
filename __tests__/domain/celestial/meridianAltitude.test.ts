import fc from 'fast-check';
import { solvePzxTriangle } from '../../../src/domain/celestial/computeSkyPosition';
import { computeMeridianLatitude } from '../../../src/domain/celestial/meridianAltitude';
import { assertProperty } from '../../support/assertProperty';

test('the altitude at an hour angle of zero gives back the latitude', () => {
  assertProperty(
    fc.property(
      fc.integer({ min: -65, max: 65 }),
      fc.integer({ min: -23, max: 23 }),
      (latDeg, decDeg) => {
        const sight = {
          trueAltitudeDeg: solvePzxTriangle(latDeg, decDeg, 0).altitudeDeg,
          decDeg,
          bearing: latDeg > decDeg ? 'south' : 'north',
        };
        expect(computeMeridianLatitude(sight).latDeg).toBeCloseTo(latDeg, 9);
      },
    ),
  );
});
