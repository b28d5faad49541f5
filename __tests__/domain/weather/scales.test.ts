import { getBeaufortForce } from '../../../src/domain/weather/getBeaufortForce';
import { getDouglasState } from '../../../src/domain/weather/getDouglasState';
import { classifyTendency } from '../../../src/domain/weather/pressureTrend';
import { classifyVisibility } from '../../../src/domain/weather/visibility';

test('each Beaufort force covers its band of WMO code table 1100', () => {
  const expectedForces = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
  const lowestSpeedsKn = [0, 1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];
  const highestSpeedsKn = [0.9, 3, 6, 10, 16, 21, 27, 33, 40, 47, 55, 63, 150];

  expect(lowestSpeedsKn.map(getBeaufortForce)).toEqual(expectedForces);
  expect(highestSpeedsKn.map(getBeaufortForce)).toEqual(expectedForces);
});

test('a speed between two bands is rounded to a whole knot', () => {
  expect([33.4, 33.5].map(getBeaufortForce)).toEqual([7, 8]);
});

test('a wave height on a boundary takes the lower Douglas state', () => {
  const boundariesM = [0, 0.1, 0.5, 1.25, 2.5, 4, 6, 9, 14];

  expect(boundariesM.map(getDouglasState)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
  expect(boundariesM.map(heightM => getDouglasState(heightM + 0.01))).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9,
  ]);
});

test.each([
  [999, 'veryPoor'],
  [1000, 'poor'],
  [3704, 'moderate'],
  [9260, 'good'],
])('a visibility of %d m is %s', (visibilityM, expectedClass) => {
  expect(classifyVisibility(visibilityM)).toBe(expectedClass);
});

test.each([
  [-3.6, 'fallingQuickly'],
  [-3.5, 'falling'],
  [1, 'steady'],
  [1.1, 'rising'],
])('a change of %d hPa in three hours is %s', (tendencyHpa, expectedTrend) => {
  expect(classifyTendency(tendencyHpa)).toBe(expectedTrend);
});
