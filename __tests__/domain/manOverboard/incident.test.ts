import { createIncident, findBetterMark } from '../../../src/domain/manOverboard/incident';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';

const ALARM_MS = 60 * MINUTE_MS;
const FIX = { lat: 24, lon: 60, sogKn: 12, cogDeg: 0, source: 'phone', timeMs: ALARM_MS };
/** One mile astern of `FIX`. */
const LAST_GOOD_FIX = { ...FIX, lat: 24 - 1 / 60, timeMs: ALARM_MS - 5 * MINUTE_MS };

test.each([
  ['no fix', null, 'lastGoodFix', 24],
  ['a suspect fix 30 NM away', { ...FIX, lat: 24.5, isSuspect: true }, 'lastGoodFix', 24],
  ['a suspect fix within reach', { ...FIX, lat: 23.97, isSuspect: true }, 'phone', 23.97],
])('the mark with %s', (_name, fix, source, expectedLat) => {
  const { mark } = createIncident(fix, LAST_GOOD_FIX, ALARM_MS);
  expect(mark).toMatchObject({ source, lat: expect.closeTo(expectedLat, 6) });
});

test('an old fix gives no mark', () => {
  expect(createIncident(null, { ...FIX, timeMs: 0 }, ALARM_MS).mark).toBeNull();
});

test.each([
  ['a direct mark', FIX, 2 * SECOND_MS, false],
  ['an estimate', null, 2 * SECOND_MS, true],
  ['an estimate once the ship has turned', null, 3 * MINUTE_MS, false],
])('whether a later fix replaces %s', (_name, fix, delayMs, isExpectedReplaced) => {
  const incident = createIncident(fix, LAST_GOOD_FIX, ALARM_MS);
  const mark = findBetterMark(incident, { ...FIX, timeMs: ALARM_MS + delayMs });
  expect(mark !== null).toBe(isExpectedReplaced);
});

test.each([
  ['30 NM from it', 24.5, true],
  ['beside it', 24.001, false],
])('whether a trusted fix replaces a suspect mark %s', (_name, lat, isExpectedReplaced) => {
  const incident = createIncident({ ...FIX, lat, isSuspect: true }, null, ALARM_MS);
  const mark = findBetterMark(incident, { ...FIX, timeMs: ALARM_MS + 5 * SECOND_MS });
  expect(mark !== null).toBe(isExpectedReplaced);
});
