import { listStudyItems } from '../../src/catalog/studyItems';
import { getStudyItemKey } from '../../src/domain/studyItem';

test.each([
  ['rule-23', ['vessel']],
  ['rule-27', ['vessel', 'shape', 'flag']],
  ['rule-34', ['signal', 'flag']],
  ['rule-35', ['signal']],
  ['annex-4', ['distress', 'flag']],
])('%s is related to items of the types %j', (ruleId, expectedTypes) => {
  const items = listStudyItems().filter(item => item.citation?.ruleId === ruleId);
  expect(items.map(item => item.type)).toEqual(expect.arrayContaining(expectedTypes));
});

test.each(['vessel', 'shape', 'signal', 'distress'])('every %s is linked from a rule', type => {
  const unlinkedItems = listStudyItems().filter(item => item.type === type && !item.citation);
  expect(unlinkedItems.map(getStudyItemKey)).toEqual([]);
});

test('no two items have the same key', () => {
  const keys = listStudyItems().map(getStudyItemKey);
  expect(new Set(keys).size).toBe(keys.length);
});
