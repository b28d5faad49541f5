import { listRuleDrawings } from '../../src/catalog/drawings';
import { ruleCatalog } from '../../src/catalog/rules';
import { createRange } from '../../src/domain/arrays';
import { findCitations, findRelativeCitations } from '../../src/domain/rules/citations';

const RULES = ruleCatalog.listAll();

/** Returns the paragraphs for which `getFeature` differs between English and Arabic. */
function listMismatches(getFeature) {
  return RULES.flatMap(rule =>
    rule.paragraphs
      .filter(
        paragraph =>
          String(getFeature(paragraph, 'En', rule)) !== String(getFeature(paragraph, 'Ar', rule)),
      )
      .map(paragraph => `${rule.id} ${paragraph.label}`),
  );
}

test('has Rules 1 to 41, then Annexes I to IV', () => {
  expect(RULES.map(rule => rule.id)).toEqual([
    ...createRange(41).map(index => `rule-${index + 1}`),
    ...createRange(4).map(index => `annex-${index + 1}`),
  ]);
});

test('paragraph labels are unique', () => {
  const keys = RULES.flatMap(rule => rule.paragraphs.map(({ label }) => `${rule.id} ${label}`));
  expect(new Set(keys).size).toBe(keys.length);
});

test.each([9, 10, 12, 13, 14, 15, 16, 17, 18, 19])('Rule %d has a diagram', ruleNumber => {
  expect(listRuleDrawings(`rule-${ruleNumber}`)).not.toEqual([]);
});

test('each table has the same shape in both languages', () => {
  expect(
    listMismatches((paragraph, suffix) => paragraph[`table${suffix}`]?.map(row => row.length)),
  ).toEqual([]);
});

test('each paragraph links to the same targets in both languages', () => {
  const mismatches = listMismatches((paragraph, suffix, rule) => {
    const text = paragraph[`text${suffix}`];
    const ranges = [...findCitations(text), ...findRelativeCitations(text, rule, paragraph.label)];
    return [...new Set(ranges.map(range => JSON.stringify(range.citation)))].sort();
  });
  expect(mismatches).toEqual([]);
});
