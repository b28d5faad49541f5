import {
  findRingLabelPoint,
  getSkyPoint,
} from '../../../src/screens/tools/SatelliteScan/skyGeometry';

const NORTH_POINT = getSkyPoint({ azimuthDeg: 0, elevationDeg: 30 });

test("a ring's label is at north while no satellite is there", () => {
  const satellite = getSkyPoint({ azimuthDeg: 90, elevationDeg: 30 });
  expect(findRingLabelPoint(30, [satellite], 22)).toEqual(NORTH_POINT);
});

test("a ring's label keeps its distance from a satellite at north", () => {
  const { x, y } = findRingLabelPoint(30, [NORTH_POINT], 22);
  expect(Math.hypot(x - NORTH_POINT.x, y - NORTH_POINT.y)).toBeGreaterThanOrEqual(22);
});
