import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import { detectPositionJump } from '../../../src/domain/interference/positionJump';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { NAUTICAL_MILE_M } from '../../../src/domain/units/convertUnits';

const FIRST_FIX = { lat: 25, lon: 179.9999, accuracyM: 5, sogKn: 12, cogDeg: 90, timeMs: 0 };

function createNextFix(distanceM, timeMs, accuracyM = 5) {
  return { ...FIRST_FIX, ...computeDestination(FIRST_FIX, 90, distanceM), timeMs, accuracyM };
}

test.each([
  [1, SECOND_MS],
  [30, 5 * MINUTE_MS],
])('%d NM in %d ms is a jump', (distanceNm, timeMs) => {
  const fix = createNextFix(distanceNm * NAUTICAL_MILE_M, timeMs);
  expect(detectPositionJump(FIRST_FIX, fix)).toEqual({
    timeMs,
    distanceNm: expect.closeTo(distanceNm),
  });
});

test.each([
  ['a fast craft crossing the 180th meridian', createNextFix(30, SECOND_MS)],
  ['a run during a loss of signal', createNextFix(5 * NAUTICAL_MILE_M, 15 * MINUTE_MS)],
  ['a coarse fix within its accuracy', createNextFix(1500, SECOND_MS, 1000)],
  ['a flight', createNextFix(3000 * NAUTICAL_MILE_M, 7 * HOUR_MS)],
  ['a clock that was set back', createNextFix(500, -HOUR_MS)],
])('%s is not a jump', (_name, fix) => {
  expect(detectPositionJump(FIRST_FIX, fix)).toBeNull();
});

test('the first fix is not a jump', () => {
  expect(detectPositionJump(null, FIRST_FIX)).toBeNull();
});
