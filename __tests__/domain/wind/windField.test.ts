import { HOUR_MS } from '../../../src/domain/time';
import { getBeaufortForce } from '../../../src/domain/weather/getBeaufortForce';
import { createWindField, getWindReading } from '../../../src/domain/wind/windField';
import { computeWindTimeline } from '../../../src/domain/wind/windTimeline';
import { createWindGrid, GULF_GEOMETRY, WORLD_GEOMETRY } from '../../support/wind';

const gulfGrid = createWindGrid(GULF_GEOMETRY, () => [20, 0]);
const worldGrid = createWindGrid(WORLD_GEOMETRY, () => [10, 0], [0, 72]);

function readWind(grids, lat, lon, hour = 0) {
  return getWindReading(createWindField(grids, hour * HOUR_MS), { lat, lon });
}

test.each([
  [0, -10, 0],
  [-10, 0, 90],
  [0, 10, 180],
  [10, -10, 315],
])('u = %d and v = %d is a wind from %d°', (u, v, expectedDeg) => {
  const grid = createWindGrid(GULF_GEOMETRY, () => [u, v]);
  expect(readWind([grid], 26, 54).fromDeg).toBeCloseTo(expectedDeg);
});

test('interpolates linearly in latitude, longitude and time', () => {
  const grid = createWindGrid(GULF_GEOMETRY, ({ lat, lon, hour }) => [2 * lat + lon + hour, 0]);
  expect(readWind([grid], 25.1, 53.3, 1).speedKn).toBeCloseTo(104.5);
});

test('reads the last node at the last valid time', () => {
  expect(readWind([gulfGrid], 31, 61, 3).speedKn).toBe(20);
});

test('the world grid is continuous across the 180th meridian', () => {
  const grid = createWindGrid(WORLD_GEOMETRY, ({ lon }) => [lon === -180 ? 30 : 10, 0]);
  expect([177.5, 180, -177.5].map(lon => readWind([grid], 0, lon).speedKn)).toEqual([20, 30, 20]);
});

test('a fine grid blends into a coarse one across its outermost cell', () => {
  const speedsKn = [46.9, 47, 47.25, 47.5].map(
    lon => readWind([gulfGrid, worldGrid], 26, lon).speedKn,
  );
  expect(speedsKn).toEqual([10, 10, 15, 20]);
});

test.each([
  ['has run out', gulfGrid, 4],
  ['has no value', createWindGrid(GULF_GEOMETRY, () => [NaN, NaN]), 0],
])('falls back to the coarse grid where the fine one %s', (_name, grid, hour) => {
  expect(readWind([grid, worldGrid], 26, 54, hour)).toMatchObject({
    speedKn: 10,
    gridSpacingDeg: 5,
  });
});

test('wind outside every grid is unknown, not calm', () => {
  expect(readWind([gulfGrid, worldGrid], 80, 0)).toBeNull();
});

test.each([
  ['a fresh forecast', 5.5, 5, 53, false],
  ['an old forecast', 60, 60, 72, false],
  ['an expired forecast', 100, 24, 72, true],
  ['a clock that is behind', -30, 0, 48, false],
])(
  'the timeline stays within the valid times for %s',
  (_name, nowHour, startHour, endHour, isExpired) => {
    expect(computeWindTimeline([gulfGrid, worldGrid], nowHour * HOUR_MS)).toEqual({
      startMs: startHour * HOUR_MS,
      endMs: endHour * HOUR_MS,
      isExpired,
    });
  },
);

test.each([
  [0.9, 0],
  [1, 1],
  [21.4, 5],
  [21.5, 6],
  [34, 8],
  [63, 11],
  [64, 12],
])('%d kn is force %d', (windKn, expectedForce) => {
  expect(getBeaufortForce(windKn)).toBe(expectedForce);
});
