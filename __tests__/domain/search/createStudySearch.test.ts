import fc from 'fast-check';
import { loadChapterBlocks } from '../../../src/catalog/books';
import { loadSearchDocuments } from '../../../src/catalog/search';
import { getBlockPlainText } from '../../../src/domain/books/blocks';
import { createExcerpt } from '../../../src/domain/search/createExcerpt';
import { createStudySearch } from '../../../src/domain/search/createStudySearch';
import { detectLanguage } from '../../../src/domain/search/detectLanguage';
import { parseRuleQuery } from '../../../src/domain/search/parseRuleQuery';
import { getStudyItemKey } from '../../../src/domain/studyItem';
import { assertProperty } from '../../support/assertProperty';

const findResults = query =>
  createStudySearch(loadSearchDocuments(detectLanguage(query, 'en')))(query).slice();
const findKeys = query => findResults(query).map(({ item }) => getStudyItemKey(item));

test.each([
  ['15', 'rule:rule-15'],
  ['rule 15', 'rule:rule-15'],
  ['R15', 'rule:rule-15'],
  ['5', 'rule:rule-5'],
  ['القاعدة ١٥', 'rule:rule-15'],
  ['annex 4', 'rule:annex-4'],
  ['Annex II', 'rule:annex-2'],
  ['safe speed', 'rule:rule-6'],
  ['flag a', 'flag:letter-a'],
  ['flag n', 'flag:letter-n'],
  ['NC', 'flag:signal-nc'],
])('"%s" puts %s first', (query, expectedKey) => {
  expect(findKeys(query)[0]).toBe(expectedKey);
});

test.each([
  ['mine clearance', 'shape:mine-clearance'],
  ['anchor 50 m', 'vessel:anchored-50m-or-more'],
  ['doubt', 'signal:doubt'],
  ['north cardinal', 'buoy:north-cardinal'],
  ['diver flag', 'flag:letter-a'],
  ['orange smoke', 'distress:orange-smoke'],
  ['green star', 'lifeSaving:shore-green-star'],
  ['نجمة خضراء', 'lifeSaving:shore-green-star'],
  ['breeches buoy', 'lifeSaving:apparatus-vertical-flag'],
  ['abaft', 'term:abaft-the-beam'],
  ['squat', 'chapter:handling-squat-and-interaction'],
  ['السُّدس', 'chapter:celestial-the-sextant'],
])('"%s" has %s among its first five results', (query, expectedKey) => {
  expect(findKeys(query).slice(0, 5)).toContain(expectedKey);
});

test.each(['17(a)(ii)', 'rule 17a ii'])('"%s" opens at that paragraph', query => {
  expect(findResults(query)[0]).toMatchObject({ item: { id: 'rule-17' }, anchor: '(a)(ii)' });
});

test.each(['42', '12 miles', '22.5', 'annex 5', 'rule'])('"%s" is not a rule reference', query => {
  expect(parseRuleQuery(query)).toBeUndefined();
});

test('"12 m" is a length, because Rule 12 has no paragraph (m)', () => {
  expect(findKeys('12 m')[0]).not.toBe('rule:rule-12');
});

test('a match at the start of a word outranks one inside a word', () => {
  const keys = findKeys('ais');
  expect(keys.indexOf('chapter:bridge-ecdis')).toBeLessThan(keys.indexOf('distress:arm-signal'));
});

test("a chapter result's anchor is the block that has the match", () => {
  const { item, anchor } = findResults('augmentation').find(({ item }) => item.type === 'chapter');
  expect(getBlockPlainText(loadChapterBlocks(item.id, 'en')[anchor])).toMatch(/augmentation/i);
});

test('an excerpt is cut around the phrase and marks its words', () => {
  const { text, matches } = createExcerpt(
    `Speed. ${'Fog again. '.repeat(30)}Safe speed.`,
    'safe speed',
  );
  expect(matches.map(match => text.slice(match.startIndex, match.endIndex))).toEqual([
    'speed',
    'Safe',
  ]);
});

test('any query lists an item at most once', () => {
  assertProperty(
    fc.property(fc.string({ maxLength: 6 }), query => {
      const keys = findKeys(query);
      return new Set(keys).size === keys.length;
    }),
    100,
  );
});
