import { ruleCatalog } from '../../../src/catalog/rules';
import { findSearchedBlock } from '../../../src/screens/study/shared/ruleDetail/ruleLocation';

function findBlock(ruleId, query, language) {
  return findSearchedBlock(ruleCatalog.getById(ruleId), { ruleId, search: { query, language } });
}

test.each([
  ['rule-12', 'overtaking'],
  ['rule-15', 'overtaking'],
  ['rule-21', 'overtaking'],
])('%s opens at the block of its explanation that has "%s"', (ruleId, query) => {
  expect(findBlock(ruleId, query, 'en')).toMatchObject({
    view: 'explanation',
    text: expect.stringMatching(new RegExp(query, 'i')),
  });
});

test('an Arabic query finds its paragraph in Arabic', () => {
  expect(findBlock('rule-3', 'إزالة الألغام', 'ar').text).toContain('إزالة الألغام');
});

test('a query without a match finds no block', () => {
  expect(findBlock('rule-15', 'zzzz', 'en')).toBeUndefined();
});
