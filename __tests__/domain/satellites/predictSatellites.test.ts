import { predictSatellites } from '../../../src/domain/satellites/predictSatellites';
import { DAY_MS } from '../../../src/domain/time';
import { orbits, position, time } from '../../fixtures/satelliteLookAngles.json';

const TIME_MS = Date.parse(time);

test.each(orbits.filter(orbit => orbit.expectedAngles))(
  '$omm.OBJECT_NAME is within 0.005° of Skyfield',
  ({ expectedAngles, ...orbit }) => {
    const [{ lookAngles }] = predictSatellites([orbit], position, TIME_MS);
    expect(lookAngles.azimuthDeg).toBeCloseTo(expectedAngles.azimuthDeg, 2);
    expect(lookAngles.elevationDeg).toBeCloseTo(expectedAngles.elevationDeg, 2);
  },
);

test('omits a satellite below the horizon', () => {
  const hiddenOrbit = orbits.find(orbit => !orbit.expectedAngles);
  expect(predictSatellites([hiddenOrbit], position, TIME_MS)).toEqual([]);
});

test('predicts nothing from elements that are 100 days old', () => {
  expect(predictSatellites(orbits, position, TIME_MS + 100 * DAY_MS)).toEqual([]);
});

test('skips elements that describe no valid orbit', () => {
  const [orbit] = orbits;
  const invalidOrbit = { ...orbit, omm: { ...orbit.omm, MEAN_MOTION: 30 } };
  expect(predictSatellites([invalidOrbit, orbit], position, TIME_MS)).toHaveLength(1);
});
