import fc from 'fast-check';
import { getNicknameKey, parseNickname } from '../../../src/domain/challenge/nickname';
import { assertProperty } from '../../support/assertProperty';

test('line breaks, control characters and direction overrides are removed', () => {
  expect(parseNickname('\u202e Abu\n\u0007 Salem ')).toEqual({ ok: true, value: 'Abu Salem' });
});

test.each(['', '  ', '\u200b\u3164'])('%j is empty', text => {
  expect(parseNickname(text)).toEqual({ ok: false, errorCode: 'nick_empty' });
});

test('length is counted in code points', () => {
  expect(parseNickname('🚢'.repeat(24)).ok).toBe(true);
});

test.each([
  ['Salem', 'SA\u200bLEM'],
  ['أَحمد', 'احمد'],
  ['Zoé', 'Zoe\u0301'],
])('%s and %s are the same nickname', (left, right) => {
  expect(getNicknameKey(left)).toBe(getNicknameKey(right));
});

test('parsing is idempotent', () => {
  const unit = fc.constantFrom('a', 'س', ' ', '\t', '\u0000', '\u200f', '\u200d', '🚢');
  assertProperty(
    fc.property(fc.string({ unit }), text => {
      const result = parseNickname(text);
      fc.pre(result.ok);
      expect(parseNickname(result.value)).toEqual(result);
    }),
  );
});
