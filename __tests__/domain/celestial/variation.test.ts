import { computeVariationDeg, isMagneticModelValid } from '../../../src/domain/celestial/variation';

// NOAA's WMM2025 test values within 3 km of sea level.
test.each([
  ['2025-01-01', -50, -103, 27.96],
  ['2027-07-02', -13, -59, -17.49],
  ['2028-01-01', -76, -75, 29.87],
])('on %s at %d, %d the variation is %d°', (date, lat, lon, expectedDeg) => {
  expect(computeVariationDeg({ lat, lon }, Date.parse(date))).toBeCloseTo(expectedDeg, 1);
});

test.each([
  ['2024-12-31', false],
  ['2029-12-31', true],
  ['2030-01-01', false],
])('the model is valid on %s: %s', (date, expected) => {
  expect(isMagneticModelValid(Date.parse(date))).toBe(expected);
});
