import { suggestKind } from '../../../src/domain/problems/suggestKind';

const createResult = correctCount => ({ correctCount, totalCount: 2, finishedAtMs: 1 });

test('the kind with the worst latest result is suggested', () => {
  expect(suggestKind({ 'dr-ep': createResult(1), intercept: createResult(0) })).toBe('intercept');
});

test('without a fault, the next untried kind is suggested', () => {
  expect(suggestKind({ 'compass-transit': createResult(2) })).toBe('compass-azimuth');
});
