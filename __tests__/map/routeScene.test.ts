import { createRange } from '../../src/domain/arrays';
import { computeGraticule } from '../../src/domain/map/graticule';
import { computeLegs, interpolateLeg } from '../../src/domain/passages/legs';
import { createOwnShipScene, drawOwnShipScene } from '../../src/map/route/ownShipScene';
import { layOutRoute, traceRoute } from '../../src/map/route/routeLayout';
import { createRouteScene, drawRouteScene } from '../../src/map/route/routeScene';
import { ROUTE_PALETTES } from '../../src/styles/routeColors';
import { createViewport, loadSkiaApi, renderScene } from '../support/skia';

const TRANSPARENT = '#00000000';
const palette = ROUTE_PALETTES.light;
const LEG_COLOR = `${palette.legs.within_limits}FF`;
let skia;

beforeAll(async () => {
  skia = await loadSkiaApi();
});

function renderRoute(waypoints, viewport, landIntervals = []) {
  const layout = layOutRoute(
    traceRoute(waypoints, computeLegs(waypoints), landIntervals),
    viewport,
  );
  const scene = createRouteScene(skia, layout, {
    legStyles: ['within_limits'],
    palette,
    font: null,
  });
  return renderScene(skia, viewport, drawRouteScene, scene);
}

test('a great circle across 180° is drawn along its curve', () => {
  const waypoints = [
    { lat: 35, lon: 141 },
    { lat: 37.7, lon: -123, isGreatCircle: true },
  ];
  const { getColorAt } = renderRoute(waypoints, createViewport({ lat: 42, lon: -171 }, 2 ** -9.5));
  const positions = [interpolateLeg(computeLegs(waypoints)[0], 0.7), { lat: 36.4, lon: -171 }];
  expect(positions.map(getColorAt)).toEqual([LEG_COLOR, TRANSPARENT]);
});

test('only the part of a leg that is on land loses its colour', () => {
  const waypoints = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 1 },
  ];
  const { getColorAt } = renderRoute(waypoints, createViewport({ lat: 0, lon: 0.5 }, 2 ** -16), [
    [{ startFraction: 0.7, endFraction: 0.9 }],
  ]);
  expect([0.2, 0.85].map(lon => getColorAt({ lat: 0, lon }) === LEG_COLOR)).toEqual([true, false]);
});

describe("a landfall's mark", () => {
  const waypoints = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 1 },
  ];
  const viewport = createViewport({ lat: 0, lon: 0.5 }, 2 ** -16);

  /** Returns the mark's offset from the landfall and its distance from the nearest waypoint, in pixels. */
  function measureMark(startFraction) {
    const trace = traceRoute(waypoints, computeLegs(waypoints), [
      [{ startFraction, endFraction: 1 }],
    ]);
    const [mark] = layOutRoute(trace, viewport).landfallPoints;
    const landfall = trace.landLines[0][0][0];
    const distances = trace.waypointPoints.map(({ x, y }) => Math.hypot(mark.x - x, mark.y - y));
    return {
      alongTrackOffset: (mark.x - landfall.x) / viewport.resolution,
      crossTrackOffset: (mark.y - landfall.y) / viewport.resolution,
      waypointDistance: Math.min(...distances) / viewport.resolution,
    };
  }

  test('is at the landfall if no waypoint is near', () => {
    expect(measureMark(0.5)).toMatchObject({ alongTrackOffset: 0, crossTrackOffset: 0 });
  });

  test.each([0, 0.05, 0.97])(
    'at %d of the leg is abeam of the landfall, clear of the waypoint',
    fraction => {
      expect(measureMark(fraction)).toMatchObject({
        alongTrackOffset: expect.closeTo(0),
        waypointDistance: expect.closeTo(22),
      });
    },
  );

  test("is drawn above a waypoint's marker", () => {
    const layout = layOutRoute(traceRoute(waypoints, computeLegs(waypoints), []), viewport);
    const landfallPoints = layout.waypointHandles.map(({ point }) => point);
    const scene = createRouteScene(
      skia,
      { ...layout, landfallPoints },
      { legStyles: [], palette, font: null },
    );
    const { getColorAt } = renderScene(skia, viewport, drawRouteScene, scene);
    expect(getColorAt({ lat: 0.035, lon: 0 })).toBe(`${palette.legs.over_limit}FF`);
  });
});

test('2,000 waypoints within 200 pixels are drawn with few lines, and with both ends marked', () => {
  const waypoints = createRange(2000).map(index => ({ lat: 0, lon: index / 2000 }));
  const trace = traceRoute(waypoints, computeLegs(waypoints), []);
  const { lines, waypointHandles } = layOutRoute(
    trace,
    createViewport({ lat: 0, lon: 0.5 }, 2 ** -16),
  );
  expect(lines.length).toBeLessThan(60);
  expect(waypointHandles.map(handle => handle.index)).toEqual(expect.arrayContaining([0, 1999]));
});

test('the circle of a reckoned position has its radius on the chart', () => {
  const ship = { lat: 60, lon: 0, cogDeg: 45, accuracyM: 3 * 1852, isUncertain: true };
  const { getColorAt } = renderScene(
    skia,
    createViewport(ship, 2 ** -18),
    drawOwnShipScene,
    createOwnShipScene(skia, ship, palette),
  );
  expect(
    [2.8, 3.2].map(minutes => getColorAt({ lat: 60 + minutes / 60, lon: 0 }) === TRANSPARENT),
  ).toEqual([false, true]);
});

test('the graticule is labelled on both sides of 180° and of the equator', () => {
  const { parallels, meridians } = computeGraticule(createViewport({ lat: 0, lon: 180 }, 2 ** -17));
  expect([...parallels, ...meridians].map(line => line.text)).toEqual(
    expect.arrayContaining(["00°20'S", "00°00'", "00°20'N", "179°40'E", "180°00'", "179°40'W"]),
  );
});

test('a leg whose middle is out of view has its handle in view', () => {
  const waypoints = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 10 },
  ];
  const viewport = createViewport({ lat: 0.01, lon: 9 }, 2 ** -18);
  const { legHandles } = layOutRoute(traceRoute(waypoints, computeLegs(waypoints), []), viewport);
  expect(legHandles.map(handle => handle.point.x)).toEqual([expect.closeTo(viewport.x, 9)]);
});
