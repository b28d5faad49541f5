import { layOutPicker } from '../../../src/screens/tools/WindMap/layOutPicker';

const FLAG_SIZE = { width: 190, height: 60 };
const MAP_SIZE = { width: 320, height: 400 };
const MARGINS = { top: 166, bottom: 72, left: 8, right: 68 };

const layOutAt = (x, y) => layOutPicker({ x, y }, FLAG_SIZE, MAP_SIZE, MARGINS, []);

test.each([170, 210, 240, 248, 280, 320])(
  'on a small map, the flag of a point at y = %d is between the credit and the legend',
  y => {
    const { flag } = layOutAt(55, y);
    expect(flag.y).toBeGreaterThanOrEqual(MARGINS.top);
    expect(flag.y + flag.height).toBeLessThanOrEqual(MAP_SIZE.height - MARGINS.bottom);
  },
);

test('the flag slides along its pole to clear the buttons', () => {
  const { flag } = layOutAt(200, 300);
  expect(flag.x + flag.width).toBe(MAP_SIZE.width - MARGINS.right);
});

test('the flag leaves the map with its point', () => {
  expect(layOutAt(600, 300).flag.x).toBeGreaterThan(MAP_SIZE.width);
});

describe('beside pressure centres', () => {
  const layOutFlag = centers =>
    layOutPicker({ x: 250, y: 400 }, FLAG_SIZE, { width: 600, height: 800 }, MARGINS, centers).flag;
  const centerAboveRight = { x: 320, y: 320 };
  const centerAboveLeft = { x: 150, y: 320 };
  const centerBelow = { x: 250, y: 480 };

  test('the flag moves to the left of its pole', () => {
    expect(layOutFlag([centerAboveRight])).toMatchObject({ x: 72, y: 287 });
  });

  test('the flag moves below its point if both sides above have a centre', () => {
    expect(layOutFlag([centerAboveRight, centerAboveLeft])).toMatchObject({ x: 238, y: 453 });
  });

  test('the flag keeps its default position if every side has a centre', () => {
    expect(layOutFlag([centerAboveRight, centerAboveLeft, centerBelow])).toEqual(layOutFlag([]));
  });
});
