import fc from 'fast-check';
import LatLon from 'geodesy/latlon-spherical.js';
import {
  computeDestination,
  computeDistanceNm,
  EARTH_RADIUS_M,
} from '../../../src/domain/geodesy/greatCircle';
import { trackTargets } from '../../../src/domain/radar/trackTargets';
import { NAUTICAL_MILE_M } from '../../../src/domain/units/convertUnits';
import { assertProperty } from '../../support/assertProperty';

const OWN_VESSEL = { lat: 0, lon: 0, sogKn: 10, cogDeg: 0 };

function trackApproach(ownVessel, target) {
  const ownShip = { ...ownVessel, reportedAtMs: 0 };
  const report = { ...target, mmsi: '470000001', reportedAtMs: 0 };
  return trackTargets(ownShip, [report], { cpaLimitNm: 1, ownMmsi: null }, 0)[0].approach;
}

function createExpectedApproach(cpaNm, tcpaMinutes) {
  return { cpaNm: expect.closeTo(cpaNm, 2), tcpaMinutes: expect.closeTo(tcpaMinutes, 2) };
}

test.each([
  ['head-on', { lat: 0.1, lon: 0, sogKn: 14, cogDeg: 180 }, 0, 15],
  ['crossing on a steady bearing', { lat: 0.05, lon: 0.05, sogKn: 10, cogDeg: 270 }, 0, 18],
  ['stopped on the bow', { lat: 0.05, lon: 1 / 60, sogKn: 0, cogDeg: 0 }, 1, 18],
  ['overtaking', { lat: -1 / 60, lon: 1 / 120, sogKn: 15, cogDeg: 0 }, 0.5, 12],
])('solves a target that is %s', (_name, target, cpaNm, tcpaMinutes) => {
  expect(trackApproach(OWN_VESSEL, target)).toEqual(createExpectedApproach(cpaNm, tcpaMinutes));
});

test('gives an opening target a negative TCPA and its past CPA', () => {
  const target = { lat: -0.05, lon: 1 / 60, sogKn: 10, cogDeg: 180 };
  expect(trackApproach(OWN_VESSEL, target)).toEqual(createExpectedApproach(1, -9));
});

test.each([0, 360])('gives no CPA without relative motion, on course %d', cogDeg => {
  const target = { ...OWN_VESSEL, lat: 0.05, lon: 4 / 60, cogDeg };
  expect(trackApproach(OWN_VESSEL, target)).toBeNull();
});

test('measures the short way across the 180th meridian', () => {
  const ownVessel = { lat: 0, lon: 179.95, sogKn: 12, cogDeg: 90 };
  const target = { lat: 0, lon: -179.95, sogKn: 12, cogDeg: 270 };
  expect(trackApproach(ownVessel, target)).toEqual(createExpectedApproach(0, 15));
});

test('agrees with rhumb lines on the sphere within 0.05 NM, up to 12 NM and 60° of latitude', () => {
  const courseArbitrary = fc.integer({ min: 0, max: 359 });
  const motionArbitrary = fc.record({
    sogKn: fc.integer({ min: 0, max: 25 }),
    cogDeg: courseArbitrary,
  });
  const originArbitrary = fc.record({
    lat: fc.integer({ min: -60, max: 60 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const advanceVessel = ({ lat, lon, sogKn, cogDeg }, durationMinutes) =>
    new LatLon(lat, lon).rhumbDestinationPoint(
      (sogKn * NAUTICAL_MILE_M * durationMinutes) / 60,
      cogDeg,
      EARTH_RADIUS_M,
    );

  assertProperty(
    fc.property(
      originArbitrary,
      fc.tuple(motionArbitrary, motionArbitrary),
      courseArbitrary,
      fc.integer({ min: 100, max: 12 * NAUTICAL_MILE_M }),
      (origin, [ownMotion, targetMotion], bearingDeg, rangeM) => {
        const ownVessel = { ...origin, ...ownMotion };
        const target = { ...computeDestination(origin, bearingDeg, rangeM), ...targetMotion };
        const approach = trackApproach(ownVessel, target);
        fc.pre(approach !== null && approach.tcpaMinutes >= 0 && approach.tcpaMinutes <= 30);
        const { cpaNm, tcpaMinutes } = approach;
        const expectedCpaNm = computeDistanceNm(
          advanceVessel(ownVessel, tcpaMinutes),
          advanceVessel(target, tcpaMinutes),
        );
        expect(Math.abs(cpaNm - expectedCpaNm)).toBeLessThan(0.05);
      },
    ),
  );
});
