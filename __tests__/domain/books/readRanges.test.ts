import fc from 'fast-check';
import { addReadRange, computeReadFraction } from '../../../src/domain/books/readRanges';
import { assertProperty } from '../../support/assertProperty';

const readSteps = steps =>
  computeReadFraction(
    steps.reduce(
      (ranges, [startPercent, endPercent]) => addReadRange(ranges, { startPercent, endPercent }),
      [],
    ),
  );

test.each([
  [
    'scrolling back',
    [
      [0, 63],
      [63, 0],
    ],
    0.63,
  ],
  [
    'reading a part twice',
    [
      [0, 40],
      [10, 30],
    ],
    0.4,
  ],
  [
    'a jump',
    [
      [0, 19],
      [83, 84],
    ],
    0.2,
  ],
  [
    'reading the halves in reverse order',
    [
      [50, 100],
      [1, 49],
    ],
    1,
  ],
])('after %s, the steps %j have read %d', (_description, steps, expectedFraction) => {
  expect(readSteps(steps)).toBe(expectedFraction);
});

test('no step lowers the progress or takes it above 1', () => {
  const step = fc.tuple(fc.nat(100), fc.nat(100));
  assertProperty(
    fc.property(fc.array(step), step, (steps, nextStep) => {
      const fraction = readSteps([...steps, nextStep]);
      expect(fraction).toBeGreaterThanOrEqual(readSteps(steps));
      expect(fraction).toBeLessThanOrEqual(1);
    }),
  );
});
