import { getCelestialBody } from '../../../src/catalog/stars';
import {
  computeAriesGhaDeg,
  computeBodyPosition,
} from '../../../src/domain/celestial/computeBodyPosition';
import { normalizeSignedAngle, toRadians } from '../../../src/domain/geodesy/angles';
import positions from '../../fixtures/celestial/positions.json';

test.each(positions.rows)(
  '%s at %s agrees with the US Naval Observatory',
  (bodyId, ut1, expectedGhaDeg, expectedDecDeg) => {
    const body = getCelestialBody(bodyId);
    const toleranceArcmin = typeof body === 'string' && body !== 'sun' ? 0.5 : 0.1;

    const { ghaDeg, decDeg } = computeBodyPosition(body, Date.parse(ut1));

    const eastErrorDeg =
      normalizeSignedAngle(ghaDeg - expectedGhaDeg) * Math.cos(toRadians(decDeg));
    expect(Math.hypot(eastErrorDeg, decDeg - expectedDecDeg) * 60).toBeLessThan(toleranceArcmin);
  },
);

test('a crescent Venus is placed at its centre of light, as by the US Naval Observatory', () => {
  const { ghaDeg, decDeg } = computeBodyPosition('venus', Date.parse('1999-08-20T12:00Z'));

  expect(Math.hypot(ghaDeg - 1.906938, decDeg - 4.872546) * 60).toBeLessThan(0.15);
});

test('the GHA of Aries agrees with example 12.a of Meeus, Astronomical Algorithms', () => {
  const expectedGhaDeg = (13 + 10 / 60 + 46.1351 / 3600) * 15;

  expect(computeAriesGhaDeg(Date.parse('1987-04-10'))).toBeCloseTo(expectedGhaDeg, 3);
});
