import { readFileSync } from 'node:fs';
import { latLngToCell } from 'h3-js';
import { buildJammingCells } from '../../server/feeds/jamming/buildJammingCells';
import { basemap } from '../../src/catalog/basemap';
import { createStrokePaint } from '../../src/components/diagrams/skia';
import { toRadians } from '../../src/domain/geodesy/angles';
import { findJammingCell, projectJammingCells } from '../../src/domain/jamming/jammingCells';
import { computeBounds, unprojectPoint } from '../../src/domain/map/mercator';
import { selectTiles } from '../../src/domain/map/selectTiles';
import { getPreloadBounds, panViewport, zoomViewport } from '../../src/domain/map/viewport';
import { createLabelScene, drawLabelScene } from '../../src/map/basemap/labelScene';
import { createSpriteFactory } from '../../src/map/basemap/labelSprite';
import { createLandScene, drawLandScene } from '../../src/map/basemap/landScene';
import { createJammingScene } from '../../src/map/jamming/jammingScene';
import { drawPathScene } from '../../src/map/pathScene';
import { createBarbScene } from '../../src/map/wind/barbScene';
import { createColorTable, createFieldScene, drawFieldBlend } from '../../src/map/wind/fieldScene';
import {
  createIsobarScene,
  drawIsobarScene,
  ISOBAR_FONT_SIZE,
} from '../../src/map/wind/isobarScene';
import { advanceTrails, createTrails, drawTrails } from '../../src/map/wind/trails';
import { JAMMING_COLORS } from '../../src/styles/jammingColors';
import { MAP_PALETTES } from '../../src/styles/mapColors';
import { FONT_FAMILIES } from '../../src/styles/typography';
import { WEATHER_SCALES } from '../../src/styles/weatherColors';
import { copyToUiRuntime, createViewport, loadSkiaApi, renderScene } from '../support/skia';
import { createWindRaster } from '../support/wind';

const TRANSPARENT = '#00000000';
const GULF_CENTER = { lat: 26, lon: 54 };
const gulfViewport = createViewport(GULF_CENTER, 2 ** -13);
const palette = MAP_PALETTES.light;
let skia;

beforeAll(async () => {
  skia = await loadSkiaApi();
});

function createRaster(getWind) {
  return createWindRaster('gulf', getWind, getPreloadBounds(gulfViewport));
}

function createSpeedScene(raster) {
  return createFieldScene(skia, raster, createColorTable(WEATHER_SCALES.light.wind));
}

describe('land', () => {
  function renderLand(viewport, zoom, landPalette = palette) {
    const tiles = selectTiles(basemap, getPreloadBounds(viewport), zoom);
    return renderScene(skia, viewport, drawLandScene, createLandScene(skia, tiles, landPalette));
  }

  test.each([3, 5, 7])('level %d fills Qatar and leaves the Gulf clear', zoom => {
    const { getColorAt } = renderLand(gulfViewport, zoom, { ...palette, coastTint: undefined });
    expect([{ lat: 25.3, lon: 51.2 }, GULF_CENTER].map(getColorAt)).toEqual([
      `${palette.land}FF`,
      TRANSPARENT,
    ]);
  });

  test('Great Quoin is land, with the coastal tint around it', () => {
    const quoin = { lat: 26.504, lon: 56.51 };
    const { getColorAt } = renderLand(createViewport(quoin, 2 ** -19), 7);
    expect([quoin, { lat: 26.511, lon: 56.51 }].map(getColorAt)).toEqual([
      `${palette.land}FF`,
      `${palette.coastTint}FF`,
    ]);
  });

  test('a translucent fill has no seam between tiles or at the 180th meridian', () => {
    const viewport = createViewport({ lat: 67, lon: 179.7 }, 1.3 * 2 ** -16);
    const pixels = renderLand(viewport, 5, {
      ...palette,
      land: '#00000080',
      coastTint: undefined,
    }).listPaintedPixels();
    expect(pixels.filter(({ alpha }) => alpha === 0x80).length).toBe(240 * 240);
  });
});

describe('labels', () => {
  function renderLabels(texts, space, kind) {
    const fonts = skia.TypefaceFontProvider.Make();
    const data = skia.Data.fromBytes(readFileSync(`generated/fonts/${FONT_FAMILIES.semibold}.ttf`));
    fonts.registerFont(skia.Typeface.MakeFreeTypeFaceFromData(data), FONT_FAMILIES.semibold);
    const createSprite = createSpriteFactory(skia, { fonts, fontSize: 12, palette });
    const labels = texts.map(text => ({ ...GULF_CENTER, text, kind }));
    const scene = createLabelScene(skia, labels, { createSprite, palette, ...space });
    return renderScene(skia, gulfViewport, drawLabelScene, scene).listPaintedPixels();
  }

  test('move to the side that no control covers', () => {
    const obstacleRects = [{ x: 130, y: 0, width: 110, height: 240 }];
    const { left, right } = computeBounds(renderLabels(['Sohar'], { obstacleRects }));
    expect([left < 100, right < 130]).toEqual([true, true]);
  });

  test.each([
    ['a waypoint', point => ({ markerPoints: [point] })],
    ['a leg', point => ({ lines: [{ start: { ...point, y: 0.4 }, end: { ...point, y: 0.5 } }] })],
  ])('move off %s', (_name, createSpace) => {
    const point = { x: gulfViewport.x + 25 * gulfViewport.resolution, y: gulfViewport.y };
    const { left, right } = computeBounds(renderLabels(['Muscat'], createSpace(point)));
    expect([left < 100, right < 130]).toEqual([true, true]);
  });

  test.each([0, 20, 30, 45, 90, 150, 160])(
    'name a waypoint on a straight route at %i° to the x axis',
    angleDeg => {
      const { x, y, resolution } = gulfViewport;
      const getPoint = distance => ({
        x: x + distance * resolution * Math.cos(toRadians(angleDeg)),
        y: y + distance * resolution * Math.sin(toRadians(angleDeg)),
      });
      const lines = [{ start: getPoint(-200), end: getPoint(200) }];

      const pixels = renderLabels(
        ['Fujairah roads'],
        { markerPoints: [{ x, y }], lines },
        'marker',
      );

      expect(pixels.length).toBeGreaterThan(0);
    },
  );

  test('are omitted where an earlier one stands', () => {
    const expectedPixels = renderLabels(['مسقط']);
    expect(computeBounds(expectedPixels).right).toBeGreaterThan(145);
    expect(renderLabels(['مسقط', 'Sohar'])).toEqual(expectedPixels);
  });
});

test.each([
  ['30 kn', { lat: 28, lon: 52 }, '#E2822BFF'],
  ['10 kn', { lat: 24, lon: 52 }, '#1490AAFF'],
  ['unknown wind', { lat: 26, lon: 58 }, TRANSPARENT],
])('the speed field has the colour for %s', (_, position, expectedColor) => {
  const raster = createRaster(({ lat, lon }) => (lon > 56 ? [NaN, NaN] : [lat > 26 ? 30 : 10, 0]));
  const scene = createSpeedScene(raster);
  const { getColorAt } = renderScene(skia, gulfViewport, drawFieldBlend, scene, scene, 0);
  expect(getColorAt(position)).toBe(expectedColor);
});

test('between two hours, the field is a blend of both', () => {
  const [previous, current] = [10, 30].map(speedKn =>
    createSpeedScene(createRaster(() => [speedKn, 0])),
  );
  const { getColorAt } = renderScene(
    skia,
    gulfViewport,
    drawFieldBlend,
    previous,
    { ...current, timeMs: 100 },
    50,
  );
  // The mean of #1490AA and #E2822B.
  expect(getColorAt(GULF_CENTER)).toMatch(/^#7[AB]896[AB]FF$/);
});

test.each(['barb', 'arrow'])('a %s is drawn only where the flow is known', symbol => {
  const raster = createRaster(({ lon }) => (lon > 53 ? [NaN, NaN] : [0, -20]));
  const scene = createBarbScene(skia, raster, gulfViewport, '#FFFFFF', symbol);
  const pixels = renderScene(skia, gulfViewport, drawPathScene, scene).listPaintedPixels();
  expect(new Set(pixels.map(({ x }) => x < 120))).toEqual(new Set([true]));
});

test('a low is lettered at its centre, and follows a pan', () => {
  const data = skia.Data.fromBytes(readFileSync(`generated/fonts/${FONT_FAMILIES.semibold}.ttf`));
  const font = skia.Font(skia.Typeface.MakeFreeTypeFaceFromData(data), ISOBAR_FONT_SIZE);
  const centers = [{ x: gulfViewport.x, y: gulfViewport.y, kind: 'low', pressureHpa: 996 }];
  const scene = createIsobarScene(skia, { segments: [], centers }, gulfViewport, { font, palette });
  const viewport = panViewport(gulfViewport, { x: 40, y: 0 });
  const { left, right } = computeBounds(
    renderScene(skia, viewport, drawIsobarScene, scene).listPaintedPixels(),
  );
  expect(Math.abs((left + right) / 2 - 160)).toBeLessThan(2);
});

describe('trails', () => {
  /** Starts every particle at the centre of the Gulf view, and runs for one second. */
  function renderTrails(wind, viewport) {
    const trails = copyToUiRuntime(createTrails)();
    const step = {
      skia,
      raster: createRaster(() => wind),
      viewport: gulfViewport,
      frameMs: 20,
      random: () => 0.5,
    };
    const advanceFrame = copyToUiRuntime(advanceTrails);
    for (let frameIndex = 0; frameIndex <= 50; frameIndex++) advanceFrame(trails, step);
    const paint = createStrokePaint(skia, '#FFFFFF', 0);
    return renderScene(skia, viewport, drawTrails, trails, paint).listPaintedPixels();
  }

  test.each([
    ['run down the screen in a north wind', gulfViewport, 120, 120, 170],
    ['follow a pan', panViewport(gulfViewport, { x: 40, y: -30 }), 160, 90, 140],
    ['follow a pinch', zoomViewport(gulfViewport, 2, { x: 140, y: 140 }), 100, 100, 200],
  ])('%s', (_name, viewport, expectedX, expectedTop, expectedBottom) => {
    const { left, right, top, bottom } = computeBounds(renderTrails([0, -20], viewport));
    const errors = [
      left - expectedX,
      right - expectedX,
      top - expectedTop,
      bottom - expectedBottom,
    ];
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(1);
  });

  test('are absent where the wind is unknown', () => {
    expect(renderTrails([NaN, NaN], gulfViewport)).toEqual([]);
  });
});

test('a jamming cell on the 180th meridian is found and drawn in its level’s colour', () => {
  const counts = new Map([[latLngToCell(0, 180, 4), { aircraftCount: 10, degradedCount: 5 }]]);
  const cells = projectJammingCells(buildJammingCells(counts));
  const { center } = findJammingCell(cells, { lat: 0, lon: -180 });
  const viewport = createViewport({ lat: 0, lon: -179.9 }, 2 ** -16);
  const scene = createJammingScene(skia, cells, viewport, JAMMING_COLORS.light);
  const { getColorAt } = renderScene(skia, viewport, drawPathScene, scene);
  expect(getColorAt(unprojectPoint(center))).toBe(`${JAMMING_COLORS.light.high}FF`);
});
