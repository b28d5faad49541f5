import { computeDistanceNm } from '../../../src/domain/geodesy/greatCircle';
import { computeBounds, projectPosition, unprojectPoint } from '../../../src/domain/map/mercator';
import { HOUR_MS } from '../../../src/domain/time';
import {
  createAtmosphereRaster,
  createAtmosphereStencil,
} from '../../../src/domain/weather/atmosphereRaster';
import { averageMagnitudes, listNodeWeights } from '../../../src/domain/weather/interpolation';
import { findPressureCenters, traceIsobars } from '../../../src/domain/weather/pressureChart';
import { createWaveRaster } from '../../../src/domain/weather/waveRaster';
import { createWaveStencil, moveWaveStencil } from '../../../src/domain/weather/waveStencil';
import { getGridInset, toGridPoint } from '../../../src/domain/weather/weatherGrid';
import { computeRasterGeometry } from '../../../src/domain/weather/weatherRaster';
import { listRegionsInView } from '../../../src/domain/weather/weatherRegions';
import { createShortGrid } from '../../support/wind';

const createBounds = (south, west, north, east) =>
  computeBounds(
    [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ].map(projectPosition),
  );
const GULF_BOUNDS = createBounds(22, 45, 31, 61);

function createRaster(grids, layer, { hour = 0, bounds = GULF_BOUNDS } = {}) {
  const timeMs = hour * HOUR_MS;
  if (layer === 'waves') return createWaveRaster(createWaveStencil(grids, bounds), timeMs);
  const stencil = createAtmosphereStencil(grids, computeRasterGeometry(bounds));
  return createAtmosphereRaster(stencil, layer, timeMs);
}

function readRaster({ values, left, top, cellSize, columnCount }, lat, lon) {
  const { x, y } = projectPosition({ lat, lon });
  return values[Math.round((y - top) / cellSize) * columnCount + Math.round((x - left) / cellSize)];
}

const createPressureRaster = getPressureHpa =>
  createRaster(
    [createShortGrid('gulf', node => ({ pressureHpa: getPressureHpa(node) }))],
    'pressure',
  );

test.each([
  ['wind', 11],
  ['gusts', 21],
  ['waves', 2],
  ['pressure', 1001],
])('the %s layer shows its own field between two valid times', (layer, expectedValue) => {
  const grid = createShortGrid('gulf', ({ hour }) => ({
    windKn: 10 + hour,
    gustKn: 20 + hour,
    waveM: 1 + hour,
    pressureHpa: 1000 + hour,
  }));
  expect(readRaster(createRaster([grid], layer, { hour: 1 }), 26, 53)).toBeCloseTo(expectedValue);
});

test('a fine grid blends into a coarse one across its outermost cell', () => {
  const grids = [
    createShortGrid('gulf', () => ({ windKn: 20 })),
    createShortGrid('world', () => ({ windKn: 10 })),
  ];
  const raster = createRaster(grids, 'wind');
  expect([46.5, 47.25, 48].map(lon => Math.round(readRaster(raster, 26, lon) / 5) * 5)).toEqual([
    10, 15, 20,
  ]);
});

test.each([
  ['gulf', 'in a close view', createBounds(25, 55, 27, 57)],
  ['world', 'across 180°', { left: 0.95, right: 1.05, top: 0.4, bottom: 0.6 }],
  ['world', 'with cells wider than its own', { left: -3, right: 4, top: 0.3, bottom: 0.7 }],
])('the wind of the %s grid %s is bilinear at every node', (region, _name, bounds) => {
  const grid = createShortGrid(region, ({ lat, lon }) => ({
    windKn: Math.round(20 + 15 * Math.sin(lat * lon)),
  }));
  const { values, left, top, cellSize, columnCount } = createRaster([grid], 'wind', { bounds });
  const errorsKn = values.map((windKn, index) => {
    const x = left + (index % columnCount) * cellSize;
    const y = top + Math.floor(index / columnCount) * cellSize;
    const weights = listNodeWeights(grid, toGridPoint(grid, unprojectPoint({ x, y })));
    return Math.abs(windKn - averageMagnitudes(grid.fields.windKn, weights));
  });
  expect(Math.max(...errorsKn)).toBeLessThan(0.001);
});

test('overlapping grids each have their share of every node', () => {
  const regions = ['gulf', 'arabianSea', 'world'];
  const grids = regions.map((region, index) =>
    createShortGrid(region, () => ({ windKn: 10 * index })),
  );
  const bounds = createBounds(5, 40, 35, 80);
  const { values, left, top, cellSize, columnCount } = createRaster(grids, 'wind', { bounds });
  const errorsKn = values.map((windKn, index) => {
    const position = unprojectPoint({
      x: left + (index % columnCount) * cellSize,
      y: top + Math.floor(index / columnCount) * cellSize,
    });
    const expectedKn = grids.reduceRight((coarserKn, grid) => {
      const share = Math.min(1, Math.max(0, getGridInset(grid, toGridPoint(grid, position))));
      return share * grid.fields.windKn[0] + (1 - share) * coarserKn;
    }, 0);
    return Math.abs(windKn - expectedKn);
  });
  expect(Math.max(...errorsKn)).toBeLessThan(0.001);
});

test('the waves of the Gulf do not colour the Gulf of Oman', () => {
  const grid = createShortGrid('gulf', ({ lon }) => ({ waveM: lon >= 56.5 ? 0.5 : 3 }));
  const raster = createRaster([grid], 'waves', { bounds: createBounds(25, 55.5, 27, 57) });
  expect(readRaster(raster, 25.75, 56.35)).toBeCloseTo(0.5);
});

test.each([
  ['a pan', createBounds(23, 44, 32, 60)],
  ['a pan past its edge', createBounds(12, 61, 21, 77)],
  ['a small zoom', createBounds(22.3, 45.5, 30.7, 60.5)],
  ['a zoom that changes the cells', createBounds(25, 55, 27, 57)],
])('after %s, a moved stencil gives the raster of a new one', (_name, bounds) => {
  const grids = ['gulf', 'world'].map(region =>
    createShortGrid(region, ({ lat, lon }) => ({ waveM: Math.abs(lat + lon) / 50 })),
  );
  const stencil = moveWaveStencil(createWaveStencil(grids, GULF_BOUNDS), bounds);
  expect(createWaveRaster(stencil, 0)).toEqual(createRaster(grids, 'waves', { bounds }));
});

test('isobars run where the pressure has their value', () => {
  const segments = traceIsobars(createPressureRaster(({ lon }) => 1000.5 + (lon - 47)));
  expect(new Set(segments.map(segment => segment.pressureHpa)).size).toBe(14);
  for (const { pressureHpa, start } of segments) {
    expect(unprojectPoint(start).lon).toBeCloseTo(47 + pressureHpa - 1000.5);
  }
});

test.each([
  ['low', -8],
  ['high', 8],
])('a shallow %s, rounded to 0.1 hPa, has one centre', (kind, peakHpa) => {
  const position = { lat: 26.5, lon: 54 };
  const raster = createPressureRaster(
    node =>
      1012 +
      Math.round(10 * peakHpa * Math.exp(-((computeDistanceNm(node, position) / 300) ** 2))) / 10,
  );
  const centers = findPressureCenters(raster);
  expect(centers).toMatchObject([{ kind, pressureHpa: expect.closeTo(1012 + peakHpa, 0) }]);
  expect(computeDistanceNm(unprojectPoint(centers[0]), position)).toBeLessThan(15);
});

test.each([
  ['level', () => 1012],
  ['sloping', ({ lat }) => 990 + lat],
])('%s pressure has no centre', (_name, getPressureHpa) => {
  expect(findPressureCenters(createPressureRaster(getPressureHpa))).toEqual([]);
});

test.each([
  [
    [27, 48, 30, 52],
    ['gulf', 'world'],
  ],
  [
    [20, 50, 30, 60],
    ['gulf', 'arabianSea', 'world'],
  ],
  [[30, -40, 45, -20], ['world']],
])('the view %j needs the regions %j', (corners, expectedRegions) => {
  expect(listRegionsInView(createBounds(...corners))).toEqual(expectedRegions);
});
