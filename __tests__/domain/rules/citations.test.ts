import fc from 'fast-check';
import { ruleCatalog } from '../../../src/catalog/rules';
import { LANGUAGES } from '../../../src/domain/language';
import {
  findCitations,
  findRelativeCitations,
  parseCitation,
} from '../../../src/domain/rules/citations';
import { formatCitation } from '../../../src/domain/rules/formatCitation';
import { assertProperty } from '../../support/assertProperty';

function listTargets(ranges) {
  return ranges.map(range => formatCitation(range.citation, 'en'));
}

test.each([
  ['under Rule 17(a)(ii) she may', ['Rule 17(a)(ii)']],
  ['Rules 9, 10 and 13', ['Rule 9', 'Rule 10', 'Rule 13']],
  ['Rule 23(a)(i) or (a)(ii)', ['Rule 23(a)(i)', 'Rule 23(a)(ii)']],
  ['under Rule 22, 6 miles', ['Rule 22']],
  ['Annex I 2(f)(i)', ['Annex I 2(f)(i)']],
  ['Section 8 of Annex I', ['Annex I 8']],
  ['Annex IV lists them', ['Annex IV']],
  ['وفقًا للقاعدة 34(d)', ['Rule 34(d)']],
  ['القواعد 9 و10 و13', ['Rule 9', 'Rule 10', 'Rule 13']],
  ['الملحق III 1(c)', ['Annex III 1(c)']],
  ['Rule 42', []],
  ['MARPOL Annex II', []],
  ['الملحق II من ماربول', []],
])('finds the targets of "%s"', (text, expectedTargets) => {
  expect(listTargets(findCitations(text))).toEqual(expectedTargets);
});

test.each([
  ['paragraph (a) of this Rule', '(e)', ['Rule 27(a)']],
  ['sub-paragraph (i)', '(b)(iii)', ['Rule 27(b)(i)']],
  ['sub-paragraphs (b)(i) and (ii)', '(d)', ['Rule 27(b)(i)', 'Rule 27(b)(ii)']],
  ['الفقرة (b)(ii)', '(c)', ['Rule 27(b)(ii)']],
  ['paragraph (z)', '(c)', []],
])('resolves "%s" in Rule 27%s', (text, sourceLabel, expectedTargets) => {
  const ranges = findRelativeCitations(text, ruleCatalog.getById('rule-27'), sourceLabel);
  expect(listTargets(ranges)).toEqual(expectedTargets);
});

test.each(LANGUAGES)('parses back the citation of every paragraph in %s', language => {
  const citations = ruleCatalog
    .listAll()
    .flatMap(rule => rule.paragraphs.map(({ label }) => ({ ruleId: rule.id, label })));
  expect(citations.map(citation => parseCitation(formatCitation(citation, language)))).toEqual(
    citations,
  );
});

test('does not parse another source as a rule', () => {
  expect(parseCitation('Rule of twelfths')).toBeUndefined();
});

test('every citation found in any text lies within it and names an existing rule', () => {
  const token = fc.oneof(
    fc.constantFrom('Rule ', 'Rules ', 'Annex ', 'القاعدة ', 'الملحق '),
    fc.constantFrom('I', 'V', '(a)', '(ii)', ', ', ' and ', ' و', ' '),
    fc.nat(60).map(String),
  );
  assertProperty(
    fc.property(fc.string({ unit: token, minLength: 20, maxLength: 40 }), text => {
      for (const { startIndex, endIndex, citation } of findCitations(text)) {
        expect(text.slice(startIndex, endIndex)).toHaveLength(endIndex - startIndex);
        expect(ruleCatalog.findById(citation.ruleId)).toBeDefined();
      }
    }),
  );
});
