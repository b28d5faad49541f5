import fc from 'fast-check';
import { getSkyPoint, layOutSkyLabels } from '../../../src/screens/tools/SatelliteScan/skyGeometry';
import { assertProperty } from '../../support/assertProperty';

function createSatellite(azimuthDeg, elevationDeg) {
  return { ...getSkyPoint({ azimuthDeg, elevationDeg }), name: 'G01', width: 14, height: 14 };
}

function areOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

test("a ring's label is at north while no satellite is there", () => {
  const [label] = layOutSkyLabels([createSatellite(90, 30)], 10).ringLabels;
  expect(label).toMatchObject({ text: '30°', ...getSkyPoint({ azimuthDeg: 0, elevationDeg: 30 }) });
});

test('both rings and two adjacent satellites at north are all labelled', () => {
  const satellites = [createSatellite(0, 30), createSatellite(0, 40)];
  const { ringLabels, nameLabels } = layOutSkyLabels(satellites, 10);
  expect([ringLabels.length, nameLabels.length]).toEqual([2, 2]);
});

test('no label overlaps a satellite or another label, at any text size', () => {
  const satelliteArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 0, max: 90 }))
    .map(angles => createSatellite(...angles));
  const skyArbitrary = fc.array(satelliteArbitrary, { minLength: 20, maxLength: 60 });
  assertProperty(
    fc.property(skyArbitrary, fc.integer({ min: 10, max: 20 }), (satellites, fontSize) => {
      const labels = Object.values(layOutSkyLabels(satellites, fontSize)).flat();
      const collidingLabels = labels.filter(label =>
        [...satellites, ...labels].some(other => other !== label && areOverlapping(label, other)),
      );
      expect(collidingLabels).toEqual([]);
    }),
  );
});
