import fc from 'fast-check';
import { classifyFix } from '../../../src/domain/anchor/anchorWatch';
import { createFixClassifier } from '../../../src/domain/anchor/createFixClassifier';
import { computeDestination } from '../../../src/domain/geodesy/greatCircle';
import { assertProperty } from '../../support/assertProperty';

const CIRCLE = { lat: 25, lon: 55, radiusM: 50 };
const JUMP_M = 30 * 1852;

function createFix(distanceM) {
  return { ...computeDestination(CIRCLE, 90, distanceM), accuracyM: 5, timeMs: 0 };
}

/** `distancesBySecond` maps the monotonic time of each fix to its distance from the anchor. */
function classifyLastFix(distancesBySecond) {
  const classifyNextFix = createFixClassifier();
  return Object.entries(distancesBySecond)
    .map(([timeS, distanceM]) => classifyNextFix(CIRCLE, createFix(distanceM), timeS * 1000))
    .pop();
}

test.each([
  ['80 m in a second', 'outside', { 0: 0, 1: 80 }],
  ['30 NM in a second', 'jumped', { 0: 0, 1: JUMP_M }],
  ['a jump of 1 km that lasts an hour', 'jumped', { 0: 0, 1: 1000, 3600: 1000 }],
  ['30 NM after an hour of jamming', 'jumped', { 0: 0, 3600: JUMP_M }],
  ['1 km after 10 minutes of jamming', 'outside', { 0: 0, 600: 1000 }],
  ['a first fix 30 NM from the anchor', 'jumped', { 0: JUMP_M }],
  ['a first fix 1 km from the anchor', 'outside', { 0: 1000 }],
  [
    'a drag that shows when the spoofing ends',
    'outside',
    { 0: 0, 1: JUMP_M, 599: JUMP_M, 600: 900 },
  ],
  ['a return from a jump', 'inside', { 0: 0, 1: JUMP_M, 2: 10 }],
])('%s is %s', (_name, expectedClass, distancesBySecond) => {
  expect(classifyLastFix(distancesBySecond)).toBe(expectedClass);
});

test('a jump only renames a fix that is outside the circle', () => {
  const distanceArbitrary = fc.oneof(fc.nat(100), fc.nat(JUMP_M));
  assertProperty(
    fc.property(fc.array(distanceArbitrary), distancesM => {
      const classifyNextFix = createFixClassifier();
      distancesM.map(createFix).forEach((fix, index) => {
        const fixClass = classifyNextFix(CIRCLE, fix, index * 1000);
        expect(fixClass === 'jumped' ? 'outside' : fixClass).toBe(classifyFix(CIRCLE, fix));
      });
    }),
  );
});
