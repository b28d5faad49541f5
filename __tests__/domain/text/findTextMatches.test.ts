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

test('every match is a spelling of the query', () => {
  const unit = fc.constantFrom(...'aB (.سأاةهَّـ-1');
  assertProperty(
    fc.property(
      fc.string({ unit, maxLength: 60 }),
      fc.string({ unit, maxLength: 3 }),
      (text, query) => {
        for (const matchedText of listMatchedTexts(text, query)) {
          expect(normalizeSearchText(matchedText)).toBe(normalizeSearchText(query));
        }
      },
    ),
  );
});

test('filters by every word of the query, in any order', () => {
  const items = ['red over white', 'white over red', 'red over green'];
  expect(filterItemsByQuery(items, 'white red', item => [item])).toEqual(items.slice(0, 2));
});
