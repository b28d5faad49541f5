import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { findAgeMark } from '../../../src/screens/tools/AnchorWatch/plot/findAgeMark';

const TRACK = [
  { lat: 0, lon: 0, timeMs: 0 },
  { lat: 0, lon: 100, timeMs: 10 * MINUTE_MS },
];

function projectPoint({ lat, lon }) {
  return { x: lon, y: lat };
}

test('an age of 2 h 55 min is rounded to 3 h', () => {
  expect(findAgeMark(TRACK, 175 * MINUTE_MS, projectPoint, []).ageMs).toBe(3 * HOUR_MS);
});

test('an obstacle moves the mark to a later point, with the age of that point', () => {
  expect(findAgeMark(TRACK, 30 * MINUTE_MS, projectPoint, [{ x: 0, y: 0 }])).toMatchObject({
    point: { x: 100, y: 0 },
    ageMs: 20 * MINUTE_MS,
  });
});

test('a track of under 5 minutes has no mark', () => {
  expect(findAgeMark(TRACK.slice(0, 1), 4 * MINUTE_MS, projectPoint, [])).toBeNull();
});
