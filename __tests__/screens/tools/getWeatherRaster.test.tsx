import fc from 'fast-check';
import { projectPosition } from '../../../src/domain/map/mercator';
import { getViewportBounds, panViewport } from '../../../src/domain/map/viewport';
import { HOUR_MS } from '../../../src/domain/time';
import { WEATHER_LAYERS } from '../../../src/domain/weather/weatherRaster';
import { COARSE_STEP, exceedsCoarseStep } from '../../../src/map/useMapCamera';
import { getWeatherRaster } from '../../../src/screens/tools/WindMap/getWeatherRaster';
import { createShortGrid } from '../../support/wind';

const VIEWPORT = {
  ...projectPosition({ lat: 26, lon: 54 }),
  resolution: 2 ** -14,
  width: 390,
  height: 700,
};
const createGrids = () => [createShortGrid('gulf', ({ hour }) => ({ windKn: 10 + hour }))];

test.each(WEATHER_LAYERS)('the %s raster covers the next step of a pan', layer => {
  const grids = createGrids();
  let viewport = VIEWPORT;
  for (let stepIndex = 0; stepIndex < 6; stepIndex++) {
    const raster = getWeatherRaster(grids, viewport, layer, 0);
    viewport = panViewport(viewport, { x: COARSE_STEP, y: -COARSE_STEP });
    const { left, bottom } = getViewportBounds(viewport);
    expect(raster.left).toBeLessThanOrEqual(left);
    expect(raster.bottom).toBeGreaterThanOrEqual(bottom);
  }
});

test('the raster covers every view that the camera does not report', () => {
  const raster = getWeatherRaster(createGrids(), VIEWPORT, 'wind', 0);
  const offset = fc.integer({ min: -COARSE_STEP, max: COARSE_STEP });

  fc.assert(
    fc.property(offset, offset, fc.integer({ min: 85, max: 115 }), (x, y, zoomPercent) => {
      const resolution = (VIEWPORT.resolution * zoomPercent) / 100;
      const viewport = { ...panViewport(VIEWPORT, { x, y }), resolution };
      fc.pre(!exceedsCoarseStep(viewport, VIEWPORT));
      const { top, bottom } = getViewportBounds(viewport);
      expect(raster.top).toBeLessThanOrEqual(top);
      expect(raster.bottom).toBeGreaterThanOrEqual(bottom);
    }),
  );
});

test('a pan within the margin keeps the raster', () => {
  const grids = createGrids();
  const getRaster = x => getWeatherRaster(grids, panViewport(VIEWPORT, { x, y: 0 }), 'wind', 0);
  getRaster(0);

  expect(getRaster(COARSE_STEP)).toBe(getRaster(2 * COARSE_STEP));
});

test('a new hour has its own raster, with the same cells', () => {
  const grids = createGrids();
  getWeatherRaster(grids, panViewport(VIEWPORT, { x: 100, y: 0 }), 'wind', 0);
  const { cellSize } = getWeatherRaster(grids, VIEWPORT, 'wind', 0);

  const raster = getWeatherRaster(grids, VIEWPORT, 'wind', HOUR_MS);

  expect(raster.cellSize).toBe(cellSize);
  expect(raster.values.find(Number.isFinite)).toBeCloseTo(11);
});
