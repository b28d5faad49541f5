import fc from 'fast-check';
import { drawChallengeCode, parseChallengeCode } from '../../../src/domain/challenge/challengeCode';
import { createSeededRandom } from '../../../src/domain/random';
import { assertProperty } from '../../support/assertProperty';

function createIndexSequence(alphabetIndexes) {
  return () => alphabetIndexes.shift() / 32;
}

test('a code is 4 characters from A–Z and 2–9 without O and I', () => {
  assertProperty(
    fc.property(fc.nat(), seed => {
      expect(drawChallengeCode(() => false, createSeededRandom(seed))).toMatch(
        /^[A-HJ-NP-Z2-9]{4}$/,
      );
    }),
  );
});

test('ZZZ9 is never issued', () => {
  const random = createIndexSequence([23, 23, 23, 31, 23, 23, 23, 30]);
  expect(drawChallengeCode(() => false, random)).toBe('ZZZ8');
});

test('a code in use is drawn again', () => {
  const random = createIndexSequence([0, 0, 0, 0, 1, 1, 1, 1]);
  expect(drawChallengeCode(code => code === 'AAAA', random)).toBe('BBBB');
});

test.each(['k7rm', ' K 7 R M ', 'k٧-rm', 'K۷RM', '\u2066K7RM\u2069'])('%j is K7RM', text => {
  expect(parseChallengeCode(text)).toEqual({ ok: true, value: 'K7RM' });
});

test.each([
  ['', 'code_length'],
  ['K7RMX', 'code_length'],
  ['ك7رم', 'code_characters'],
])('%j is refused with %s', (text, errorCode) => {
  expect(parseChallengeCode(text)).toEqual({ ok: false, errorCode });
});
