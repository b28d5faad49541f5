import fc from 'fast-check';
import { projectPosition, unprojectPoint } from '../../../src/domain/map/mercator';
import {
  computeNmPerPixel,
  fitViewport,
  fromScreenPoint,
  getViewportBounds,
  panViewport,
  resizeViewport,
  roundDownToScaleStep,
  toScreenPoint,
  zoomViewport,
} from '../../../src/domain/map/viewport';
import { assertProperty } from '../../support/assertProperty';

const SIZE = { width: 390, height: 700 };
const GULF = { ...projectPosition({ lat: 26, lon: 54 }), ...SIZE, resolution: 2 ** -14 };
const createNumber = (min, max) => fc.double({ min, max, noNaN: true });

test('unprojecting reverses projecting', () => {
  assertProperty(
    fc.property(createNumber(-85, 85), createNumber(-180, 179.999), (lat, lon) => {
      expect(unprojectPoint(projectPosition({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 8),
        lon: expect.closeTo(lon, 8),
      });
    }),
  );
});

test('zooming keeps the content under the fingers in position', () => {
  const focusArbitrary = fc.record({ x: createNumber(0, 390), y: createNumber(0, 700) });
  assertProperty(
    fc.property(focusArbitrary, createNumber(0.2, 1000), (focus, scale) => {
      const zoomed = zoomViewport(GULF, scale, focus);
      expect(toScreenPoint(zoomed, fromScreenPoint(GULF, focus))).toEqual({
        x: expect.closeTo(focus.x),
        y: expect.closeTo(focus.y),
      });
    }),
  );
});

test('panning stops at the top of the world', () => {
  expect(getViewportBounds(panViewport(GULF, { x: 0, y: 1e6 })).top).toBeCloseTo(0, 9);
});

test('zooming out stops when the world fills the view', () => {
  const bounds = getViewportBounds(zoomViewport(GULF, 1e-6, { x: 0, y: 0 }));
  expect(bounds).toMatchObject({ top: expect.closeTo(0, 9), bottom: expect.closeTo(1, 9) });
});

test('panning once round the world returns to the same longitude', () => {
  expect(unprojectPoint(panViewport(GULF, { x: 2 ** 14, y: 0 })).lon).toBeCloseTo(54, 8);
});

test('a fit across the 180th meridian takes the short way', () => {
  const positions = [
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  ];
  const viewport = fitViewport(positions, SIZE, 0);
  const [west, east] = positions.map(position =>
    toScreenPoint(viewport, projectPosition(position)),
  );
  expect([west.x, east.x]).toEqual([expect.closeTo(36), expect.closeTo(354)]);
  expect((east.x - west.x) * computeNmPerPixel(viewport)).toBeCloseTo(60);
});

test('a fit centres one position below the top inset', () => {
  const position = { lat: 25, lon: 55 };
  const point = toScreenPoint(fitViewport([position], SIZE, 200), projectPosition(position));
  expect(point).toEqual({ x: expect.closeTo(195), y: expect.closeTo(450) });
});

test('a pixel at 60°N covers half the distance of one at the equator', () => {
  const computeScale = lat => computeNmPerPixel({ ...GULF, ...projectPosition({ lat, lon: 0 }) });
  expect(computeScale(60) / computeScale(0)).toBeCloseTo(0.5, 9);
});

test.each([
  [0.7, 0.5],
  [1, 1],
  [49, 20],
  [730, 500],
])('a scale bar of at most %d shows %d', (maxValue, expected) => {
  expect(roundDownToScaleStep(maxValue)).toBe(expected);
});

test.each([
  [300, 300],
  [650, 500 - 88],
])('as the sheet grows by 200, a focus at y = %i moves to %i', (y, expectedY) => {
  const focus = { x: 100, y };
  const resized = resizeViewport(GULF, { ...SIZE, height: 500 }, focus);
  expect(toScreenPoint(resized, fromScreenPoint(GULF, focus)).y).toBeCloseTo(expectedY);
});

test('a rotation keeps the centre', () => {
  const size = { width: 500, height: 390 };
  expect(resizeViewport(GULF, size, { x: 100, y: 650 })).toEqual({ ...GULF, ...size });
});
