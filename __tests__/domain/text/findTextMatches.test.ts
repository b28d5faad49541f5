import fc from 'fast-check';
import {
  filterItemsByQuery,
  findTextMatches,
  normalizeSearchText,
} from '../../../src/domain/text/findTextMatches';
import { assertProperty } from '../../support/assertProperty';

function listMatchedTexts(text, query) {
  return findTextMatches(text, query).map(range => text.slice(range.startIndex, range.endIndex));
}

test.each([
  ['case', 'Safe Speed', 'safe speed', ['Safe Speed']],
  ['vowel marks in the text', 'على السَّفينةِ أن', 'السفينة', ['السَّفينةِ']],
  ['vowel marks in the query', 'على السفينة أن', 'السَّفينة', ['السفينة']],
  ['tatweel', 'السفـــينة', 'السفينة', ['السفـــينة']],
  ['alef forms', 'الأضواء والإشارات', 'الاضواء', ['الأضواء']],
  ['ha typed for ta marbuta', 'السفينة', 'السفينه', ['السفينة']],
  ['a hyphen typed as a space', 'a power-driven vessel', 'power driven', ['power-driven']],
  ['Arabic digits in the query', 'القاعدة 15', '١٥', ['15']],
  ['a curly apostrophe', "the vessel's side", 'vessel’s', ["vessel's"]],
  ['a missing hyphen', 'a proper look-out', 'lookout', ['look-out']],
  ['a space typed in a compound', 'her sternlight', 'stern light', ['sternlight']],
  ['accents', 'København', 'kobenhavn', ['København']],
  ['the article', 'للسفينة الشراعية', 'سفينة شراعية', ['للسفينة الشراعية']],
  ['spaces around the query', 'fog signal', ' fog ', ['fog']],
])('ignores %s', (_description, text, query, expectedTexts) => {
  expect(listMatchedTexts(text, query)).toEqual(expectedTexts);
});

test('treats regular expression syntax as text', () => {
  expect(listMatchedTexts('Rule 17(a) or 17a', '17(a)')).toEqual(['17(a)']);
});

test.each(['', '  ', 'َ'])('finds nothing for the blank query "%s"', query => {
  expect(findTextMatches('سَفينة', query)).toEqual([]);
});

test('a word that only seems to have the article keeps its first letters', () => {
  expect(listMatchedTexts('عنوان الألوان', 'ألوان')).toEqual(['الألوان']);
});

describe('for any text', () => {
  const unit = fc.constantFrom(...'aBé (.?سأالةهوؤيَّـ-1', 'ئو', 'ئا', 'يء ');
  const textArbitrary = fc.string({ unit, maxLength: 12 });

  test('normalization is idempotent', () => {
    assertProperty(
      fc.property(textArbitrary.map(normalizeSearchText), text => {
        expect(normalizeSearchText(text)).toBe(text);
      }),
    );
  });

  test('the text, typed as a query, passes the filter', () => {
    assertProperty(
      fc.property(textArbitrary, text => {
        expect(filterItemsByQuery([text], text, item => [item])).toEqual([text]);
      }),
    );
  });

  test('a query and its normalized form have the same matches, none of them empty', () => {
    assertProperty(
      fc.property(textArbitrary, fc.string({ unit, maxLength: 2 }), (text, query) => {
        const matchedTexts = listMatchedTexts(text, query);
        expect(matchedTexts).toEqual(listMatchedTexts(text, normalizeSearchText(query)));
        expect(matchedTexts).not.toContain('');
      }),
    );
  });
});

test('filters by every word of the query, in any order', () => {
  const items = ['red over white', 'white over red', 'red over green'];
  expect(filterItemsByQuery(items, 'white red', item => [item])).toEqual(items.slice(0, 2));
});
