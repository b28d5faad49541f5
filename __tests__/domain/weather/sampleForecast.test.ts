import fc from 'fast-check';
import { basemap } from '../../../src/catalog/basemap';
import { isOnLand } from '../../../src/domain/map/coastline';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import { getConditions } from '../../../src/domain/weather/conditions';
import { sampleForecast } from '../../../src/domain/weather/sampleForecast';
import { sampleGrid } from '../../../src/domain/weather/sampleGrid';
import { listGridNodes } from '../../../src/domain/weather/weatherGrid';
import { assertProperty } from '../../support/assertProperty';
import { createForecast, createGrid } from '../../support/weather';

const NOW_MS = Date.UTC(2027, 0, 8);
const MID_GULF = { lat: 26.2, lon: 53.1 };
const ATLANTIC = { lat: 40, lon: -30 };

const gulfGrid = createGrid('gulf', NOW_MS);
const worldGrid = createGrid('world', NOW_MS, (_timeMs, { lon }) => ({
  windKn: lon === -180 ? 30 : 10,
}));

const readGrid = (grid, lat, lon, hour = 0) =>
  getConditions(sampleGrid(grid, { lat, lon }), NOW_MS + hour * HOUR_MS);
const sampleSources = (position, points) =>
  sampleForecast({ grids: [gulfGrid, worldGrid], points, presentHourMs: NOW_MS }, position);

test('interpolates linearly in latitude, longitude and time', () => {
  const getPressureHpa = (lat, lon, hour) => 990 + (lat + lon) / 5 + hour / 10;
  const grid = createGrid('gulf', NOW_MS, (timeMs, { lat, lon }) => ({
    pressureHpa: getPressureHpa(lat, lon, (timeMs - NOW_MS) / HOUR_MS),
  }));
  const createRangeArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
  assertProperty(
    fc.property(
      createRangeArbitrary(22, 31),
      createRangeArbitrary(47, 61),
      fc.nat(174),
      (lat, lon, hour) => {
        expect(readGrid(grid, lat, lon, hour).pressureHpa).toBeCloseTo(
          getPressureHpa(lat, lon, hour),
          1,
        );
      },
    ),
  );
});

test('the wind off a coast is not lowered by the nodes on land', () => {
  const grid = createGrid('gulf', NOW_MS, (_timeMs, { lon }) => ({ windKn: lon >= 56.5 ? 28 : 8 }));
  const offFujairah = readGrid(grid, 25.18, 56.4);
  expect(offFujairah.windKn).toBe(28);
});

test('a wind shift between two nodes keeps its speed and turns the short way', () => {
  const grid = createGrid('northSea', NOW_MS, (_timeMs, { lon }) => ({
    windFromDeg: lon <= 3 ? 300 : 90,
  }));
  expect(readGrid(grid, 56, 3.5)).toMatchObject({ windKn: 19, windFromDeg: 15 });
});

test('the world grid is continuous across the 180th meridian', () => {
  expect([177, 180, -177].map(lon => readGrid(worldGrid, 0, lon))).toMatchObject(
    [20, 30, 20].map(windKn => ({ windKn, waveM: 1.4 })),
  );
});

describe('waves', () => {
  // South of 26°N, the nodes at 56.5°E and beyond are in the Gulf of Oman.
  const grid = createGrid('gulf', NOW_MS, (_timeMs, { lon }) => ({ waveM: lon >= 56.5 ? 0.4 : 3 }));

  test.each([
    ['off Dibba', 25.75, 56.33, 0.4],
    ['off Limah', 25.95, 56.48, 0.4],
    ['off Sha’am', 26.05, 56.05, 3],
  ])('%s take nothing from the other side of Musandam', (_name, lat, lon, expectedM) => {
    expect(readGrid(grid, lat, lon).waveM).toBe(expectedM);
  });

  test.each(['gulf', 'arabianSea'])('of the %s grid do not cross Qatar', region => {
    const qatarGrid = createGrid(region, NOW_MS, (_timeMs, { lon }) => ({
      waveM: lon > 51 ? 3 : 0.4,
    }));
    expect(readGrid(qatarGrid, 25.3, 51.65).waveM).toBe(3);
  });

  test('at a quay are not lowered by the nodes on land', () => {
    expect(readGrid(grid, 25.27, 55.28).waveM).toBe(3);
  });

  test('are unknown inland', () => {
    expect(readGrid(grid, 25.3, 56)).toMatchObject({ windKn: 19, waveM: null });
  });

  test('are known at exactly the nodes that the map shows at sea', () => {
    const nodes = listGridNodes(gulfGrid);
    expect(nodes.map((_node, index) => Number.isNaN(gulfGrid.fields.waveM[index]))).toEqual(
      nodes.map(node => isOnLand(basemap, node)),
    );
  });
});

test.each([
  ['its own point before the regional grid', MID_GULF, MID_GULF, HOUR_MS, null],
  ['the regional grid before a point of yesterday', MID_GULF, MID_GULF, DAY_MS, 0.5],
  ['the regional grid before a neighbouring point', MID_GULF, { lat: 26.3, lon: 53.1 }, 0, 0.5],
  ['an old point before the world grid', ATLANTIC, ATLANTIC, 5 * DAY_MS, null],
  ['the world grid before an expired point', ATLANTIC, ATLANTIC, 11 * DAY_MS, 6],
])('a position takes %s', (_name, position, point, ageMs, expectedSpacingDeg) => {
  const forecast = sampleSources(position, [createForecast(point, NOW_MS - ageMs)]);
  expect(forecast.gridSpacingDeg).toBe(expectedSpacingDeg);
});

test('a point without waves takes those of the grid, and says so', () => {
  const point = createForecast(MID_GULF, NOW_MS, () => ({ windKn: 7, waveM: null }));
  const forecast = sampleSources(MID_GULF, [point]);
  expect(getConditions(forecast, NOW_MS)).toMatchObject({ windKn: 7, waveM: 1.4 });
  expect(forecast.gridSpacingDeg).toBe(0.5);
});

test('a position outside every grid has no forecast', () => {
  expect(sampleSources({ lat: 80, lon: 0 }, [])).toBeUndefined();
});
