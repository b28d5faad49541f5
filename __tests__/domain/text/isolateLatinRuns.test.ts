import fc from 'fast-check';
import { removeDirectionalControls } from '../../../src/domain/text/digits';
import { isolateLatinRuns } from '../../../src/domain/text/isolateLatinRuns';
import { assertProperty } from '../../support/assertProperty';

function markIsolates(pieces) {
  return isolateLatinRuns(pieces).map(piece =>
    piece.replaceAll('\u2066', '<').replaceAll('\u2069', '>'),
  );
}

test.each([
  ['a bearing', 'الاتجاه 045° الآن', 'الاتجاه <045°> الآن'],
  ['a paragraph label', '(القاعدة 17(a)(ii))', '(القاعدة <17(a)(ii)>)'],
  ['an annex apart from its section', 'الملحق III 1(c)', 'الملحق <III> <1(c)>'],
  ['a position', 'عند 26°34.5′N 056°15.0′E.', 'عند <26°34.5′N 056°15.0′E>.'],
  ['a light characteristic', 'ضوء VQ(6) + LFl 10s', 'ضوء <VQ(6) + LFl 10s>'],
  ['a negative number', 'ارتفاع −0.4 م', 'ارتفاع <−0.4> م'],
  ['the numbers on each side of a colon', 'القاعدة 34: 5 صفرات', 'القاعدة <34>: <5> صفرات'],
  ['all of a text that has no Arabic', '6 / 30!', '<6 / 30!>'],
])('isolates %s', (_description, text, expectedText) => {
  expect(markIsolates([text])).toEqual([expectedText]);
});

test('keeps a number in one isolate when a highlight splits it', () => {
  expect(markIsolates(['قوس ', '11', '2.5° فقط'])).toEqual(['قوس ', '<11', '2.5°> فقط']);
});

test('adds nothing but directional controls', () => {
  const piece = fc.string({ unit: fc.constantFrom(...'س a1(.)°-') });
  assertProperty(
    fc.property(fc.array(piece), pieces => {
      expect(isolateLatinRuns(pieces).map(removeDirectionalControls)).toEqual(pieces);
    }),
  );
});
