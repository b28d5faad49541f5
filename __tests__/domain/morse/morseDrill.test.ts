import {
  createDrill,
  endDrill,
  parseDrillAnswer,
  scoreDrill,
} from '../../../src/domain/morse/morseDrill';
import { createSeededRandom } from '../../../src/domain/random';

test('a drill has 10 groups of the chosen length and character set', () => {
  const { groups } = createDrill(
    { characterSet: 'numerals', groupLength: 5 },
    createSeededRandom(1),
  );
  expect(groups).toEqual(Array(10).fill(expect.stringMatching(/^\d{5}$/)));
});

test('each character of an answered round scores separately', () => {
  expect(scoreDrill({ groups: ['ABC', 'DBF', 'GHI'], answers: ['A?C', 'XXF'] })).toEqual({
    correctCount: 3,
    totalCount: 6,
    missedCharacters: 'BD',
  });
});

test('ending a drill before any answer discards it', () => {
  expect(endDrill({ groups: ['A'], answers: [], roundIndex: 0 })).toBeNull();
});

test('an answer ignores case, spaces and the script of its digits', () => {
  expect(parseDrillAnswer(' a ٧؟', 3)).toEqual({ ok: true, value: 'A7?' });
});

test.each([
  ['', 'wrong_length'],
  ['ABCD', 'wrong_length'],
  ['ابج', 'invalid_character'],
])('the answer %j is refused as %s', (text, errorCode) => {
  expect(parseDrillAnswer(text, 3)).toEqual({ ok: false, errorCode });
});
