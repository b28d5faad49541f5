import fc from 'fast-check';
import { decodeMorse, encodeMorse, MORSE_CODES } from '../../../src/domain/morse/morseCode';
import {
  formatMorseCode,
  formatMorseText,
  listUnknownInputs,
} from '../../../src/domain/morse/morseMessage';
import { assertProperty } from '../../support/assertProperty';

test('letters and numerals match NGA Pub. 102, chapter 1, section 10', () => {
  expect(formatMorseCode(encodeMorse('ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'))).toBe(
    '.- -... -.-. -.. . ..-. --. .... .. .--- -.- .-.. -- -. --- .--. --.- .-. ... - ..- ...- .-- -..- -.-- --.. ----- .---- ..--- ...-- ....- ..... -.... --... ---.. ----.',
  );
});

test('decoding inverts encoding', () => {
  const wordArbitrary = fc.string({
    unit: fc.constantFrom(...Object.keys(MORSE_CODES)),
    minLength: 1,
  });
  assertProperty(
    fc.property(fc.array(wordArbitrary), words => {
      const text = words.join(' ');
      expect(formatMorseText(decodeMorse(formatMorseCode(encodeMorse(text))))).toBe(text);
    }),
  );
});

test.each([
  ['  ch \n ١٦ ', 'CH 16'],
  ['\u200fship’s eta؟', "SHIP'S ETA?"],
  ['se\u0301curité', 'SÉCURITÉ'],
])('encodes %j as %j', (typedText, cleanText) => {
  expect(encodeMorse(typedText)).toEqual(encodeMorse(cleanText));
});

test('a character with no code is kept and marked', () => {
  expect(formatMorseCode(encodeMorse('A#E'))).toBe('.- [#] .');
});

test('each character with no code is listed once', () => {
  expect(listUnknownInputs(encodeMorse('A# ب🚢#'))).toEqual(['#', 'ب', '🚢']);
});

test.each(['··· −−− ···', '••• ___ •••', '… —- …', '··· ——— ···', ' ...  ---  ... / '])(
  'decodes %j as SOS',
  code => {
    expect(formatMorseText(decodeMorse(code))).toBe('SOS');
  },
);

test.each(['.-/-.', '.- | -.', '.-\r\n-.', '.-       -.'])('%j is two words', code => {
  expect(formatMorseText(decodeMorse(code))).toBe('A N');
});

test('a code group with no character is kept and marked', () => {
  expect(formatMorseText(decodeMorse('.- ....... constructor'))).toBe('A[.......][constructor]');
});

test('the distress signal decodes, and is sent again, as one group', () => {
  const text = formatMorseText(decodeMorse('...---...'));

  expect(text).toBe('<SOS>');
  expect(formatMorseCode(encodeMorse(text))).toBe('...---...');
});

test.each([
  ['— ..', 'TI'],
  ['— .-', 'TA'],
])('an em dash reads the same whatever the other groups are: %j is %s', (code, expectedText) => {
  expect(formatMorseText(decodeMorse(code))).toBe(expectedText);
});
