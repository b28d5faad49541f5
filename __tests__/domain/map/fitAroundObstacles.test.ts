import fc from 'fast-check';
import { fitAroundObstacles, OBSTACLE_CLEARANCE } from '../../../src/domain/map/fitAroundObstacles';
import { projectPosition } from '../../../src/domain/map/mercator';
import { fitViewport, toScreenPoint } from '../../../src/domain/map/viewport';
import { assertProperty } from '../../support/assertProperty';

const SIZE = { width: 390, height: 500 };
const MARGINS = { topInset: 56, padding: 68 };
/** The editor's controls in Arabic. */
const OBSTACLES = [
  { x: 12, y: 322, width: 48, height: 160 },
  { x: 68, y: 434, width: 104, height: 48 },
];

function measureDistance({ x, y }, rect) {
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height),
  );
}

test('no waypoint of a fitted route touches a control', () => {
  const position = fc.record({
    lat: fc.double({ min: 20, max: 30, noNaN: true }),
    lon: fc.double({ min: 48, max: 60, noNaN: true }),
  });
  assertProperty(
    fc.property(fc.array(position, { minLength: 1, maxLength: 12 }), positions => {
      const viewport = fitAroundObstacles({ positions, ...MARGINS }, SIZE, OBSTACLES);
      const distances = positions.flatMap(waypoint =>
        OBSTACLES.map(rect =>
          measureDistance(toScreenPoint(viewport, projectPosition(waypoint)), rect),
        ),
      );
      expect(Math.min(...distances)).toBeGreaterThan(OBSTACLE_CLEARANCE - 0.01);
    }),
  );
});

test('a route that is clear of the controls stays centred', () => {
  const positions = [
    { lat: 25, lon: 53 },
    { lat: 26, lon: 53 },
  ];

  expect(fitAroundObstacles({ positions, ...MARGINS }, SIZE, OBSTACLES)).toEqual(
    fitViewport(positions, SIZE, MARGINS.topInset, MARGINS.padding),
  );
});
