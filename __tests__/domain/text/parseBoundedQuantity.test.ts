import { parseBoundedQuantity } from '../../../src/domain/text/parseBoundedQuantity';

test.each([
  ['0.5', { ok: true, value: 0.5 }],
  ['٤٠', { ok: true, value: 40 }],
  ['0.49', { ok: false, errorCode: 'below_min' }],
  ['40.1', { ok: false, errorCode: 'above_max' }],
  ['', { ok: false, errorCode: 'empty' }],
])('%j within 0.5 to 40 gives %j', (text, expectedResult) => {
  expect(parseBoundedQuantity(text, { min: 0.5, max: 40 })).toEqual(expectedResult);
});
