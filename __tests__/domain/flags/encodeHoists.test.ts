import fc from 'fast-check';
import { flagCatalog } from '../../../src/catalog/flags';
import { encodeHoists } from '../../../src/domain/flags/encodeHoists';
import { assertProperty } from '../../support/assertProperty';

/** Writes a flag as its character, a substitute as s1 to s3 and the answering pennant as ".". */
function abbreviateFlag({ flagId }) {
  const flag = flagCatalog.getById(flagId);
  return flag.character ?? (flag.kind === 'answering' ? '.' : `s${flagId.at(-1)}`);
}

function formatHoists(text) {
  return encodeHoists(text).hoists.map(hoist => hoist.map(abbreviateFlag).join(' '));
}

/** Reads a hoist as the receiving station does, from its flags alone. */
function decodeHoist(formattedHoist) {
  return formattedHoist.split(' ').reduce((text, flag) => {
    if (!flag.startsWith('s')) return text + flag;
    const classPattern = /\d\.?$/.test(text) ? /\d/g : /[A-Z]/g;
    return text + text.match(classPattern)[Number(flag[1]) - 1];
  }, '');
}

const repetitiveText = fc.string({ unit: fc.constantFrom('A', 'B', 'C', 'D', '1', '2', '1.2') });

test.each([
  ['VV', 'V s1'],
  ['1100', '1 s1 0 s3'],
  ['L2330', 'L 2 3 s2 0'],
])('%s is hoisted as in the example of Pub. 102, chapter 1, section 5', (text, expectedHoist) => {
  expect(formatHoists(text)).toEqual([expectedHoist]);
});

test.each([
  ['a substitute can repeat another substitute', '1111', ['1 s1 s2 s3']],
  ['the decimal point is not counted', '1.22', ['1 . 2 s2']],
  ['a substitute can follow the decimal point', '1.1', ['1 . s1']],
  ['a repeat of the fourth flag starts a new hoist', 'ABCDD', ['A B C D', 'D']],
  ['a fifth occurrence starts a new hoist', 'AAAAA', ['A s1 s2 s3', 'A']],
  ['a substitute below a numeral cannot repeat a letter', 'A6AB', ['A 6', 'A B']],
  ['each word is a hoist of its own', ' nc  nc ', ['N C', 'N C']],
  ['Arabic digits and their decimal separator are accepted', '١٢٫٥', ['1 2 . 5']],
  ['a decimal comma is accepted', '12,5', ['1 2 . 5']],
  ['a character without a flag does not join its neighbours', '1/2', ['1', '2']],
  ['blank text has no hoist', '  ', []],
])('%s', (_title, text, expectedHoists) => {
  expect(formatHoists(text)).toEqual(expectedHoists);
});

test.each([
  ['SOS?!?', ['?', '!']],
  ['Køge', ['ø']],
  ['Straße', ['ß']],
  ['بحر', ['ب', 'ح', 'ر']],
  ['A🚢', ['🚢']],
  ['M.V', ['.']],
  ['1,852', [',']],
  ['\u200fA6 1.5', []],
])('reports each character of "%s" that has no flag', (text, expectedCharacters) => {
  expect(encodeHoists(text).unsupportedCharacters).toEqual(expectedCharacters);
});

test('reports a split only within a word', () => {
  expect(['ABCDD', 'ABCD D'].map(text => encodeHoists(text).hasSplitGroup)).toEqual([true, false]);
});

test('the receiving station reads back the text that was hoisted', () => {
  assertProperty(
    fc.property(repetitiveText, text => {
      expect(formatHoists(text).map(decodeHoist).join('')).toBe(text);
    }),
  );
});

test('no hoist needs a second copy of a flag', () => {
  assertProperty(
    fc.property(fc.oneof(repetitiveText, fc.string({ unit: 'grapheme' })), text => {
      for (const hoist of encodeHoists(text).hoists) {
        expect(new Set(hoist.map(abbreviateFlag)).size).toBe(hoist.length);
      }
    }),
  );
});
