import { getScrollDistance } from '../../src/components/quiz/getScrollDistance';

const VIEWPORT = { top: 100, bottom: 300 };

test.each([
  ['both spans are in view', [120, 170], [250, 300], 0],
  ['the secondary span is below the viewport', [220, 270], [280, 330], 38],
  ['the primary span is above the viewport', [60, 110], [120, 170], -48],
  ['both spans fit only without a margin', [200, 250], [350, 400], 100],
  ['only the primary span fits', [400, 450], [120, 170], 158],
  ['the primary span is taller than the viewport', [250, 500], [120, 170], 150],
])('the scroll distance when %s', (_, primary, secondary, expectedDistance) => {
  const [primarySpan, secondarySpan] = [primary, secondary].map(([top, bottom]) => ({
    top,
    bottom,
  }));
  expect(getScrollDistance(VIEWPORT, primarySpan, secondarySpan)).toBe(expectedDistance);
});
