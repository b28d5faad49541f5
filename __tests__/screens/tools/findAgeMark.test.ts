import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { findAgeMark } from '../../../src/screens/tools/AnchorWatch/plot/findAgeMark';

const TRACK = [
  { x: 0, y: 0, timeMs: 0 },
  { x: 100, y: 0, timeMs: 10 * MINUTE_MS },
];
const SPACE = { obstacles: [], center: { x: 80, y: 0 }, radius: 150, textScale: 1 };

test('an age of 2 h 55 min is rounded to 3 h', () => {
  expect(findAgeMark(TRACK, 175 * MINUTE_MS, SPACE).ageMs).toBe(3 * HOUR_MS);
});

test('an obstacle moves the mark to a later point, with the age of that point', () => {
  expect(
    findAgeMark(TRACK, 30 * MINUTE_MS, { ...SPACE, obstacles: [{ x: 0, y: 0 }] }),
  ).toMatchObject({
    point: { x: 100, y: 0 },
    ageMs: 20 * MINUTE_MS,
  });
});

test('a track of under 5 minutes has no mark', () => {
  expect(findAgeMark(TRACK.slice(0, 1), 4 * MINUTE_MS, SPACE)).toBeNull();
});

test('a label that would cross the alarm circle moves to a later point', () => {
  expect(findAgeMark(TRACK, 30 * MINUTE_MS, { ...SPACE, radius: 100 }).point.x).toBe(100);
});
