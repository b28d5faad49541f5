import { createRange } from '../../../src/domain/arrays';
import { layOutCallouts } from '../../../src/screens/tools/Radar/scope/layOutCallouts';

const CALLOUT = {
  anchor: { x: 20, y: 100 },
  gap: 25,
  title: 'DANA',
  detail: 'CPA 0.38 NM · 15 min',
  shortDetail: 'CPA 0.38 NM',
};

/** Lays out `callout` in a strip that has a column of symbols at `symbolX`. */
function layOutInStrip(callout, symbolX) {
  return layOutCallouts([callout], {
    bounds: { left: 0, top: 75, right: 220, bottom: 125 },
    ownPoint: { x: 20, y: 300 },
    reservedBoxes: [],
    avoidedPoints: createRange(5).map(index => ({ x: symbolX, y: 80 + index * 10 })),
    textScale: 1,
  });
}

test.each([
  [215, 'CPA 0.38 NM · 15 min'],
  [160, 'CPA 0.38 NM'],
  [120, undefined],
])('beside symbols at x = %i, a callout has the detail %s', (symbolX, expectedDetail) => {
  const [{ box, detail }] = layOutInStrip(CALLOUT, symbolX);
  expect(detail).toBe(expectedDetail);
  expect(box.right).toBeLessThan(symbolX);
});

test.each([
  [false, 1],
  [true, 0],
])('without a clear position, isOptional %s gives %i callouts', (isOptional, expectedCount) => {
  const callout = { ...CALLOUT, title: 'ARABIAN DAWN', isOptional };
  expect(layOutInStrip(callout, 120)).toHaveLength(expectedCount);
});
