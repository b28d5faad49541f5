import fc from 'fast-check';
import { ruleCatalog } from '../../../src/catalog/rules';
import { convertOfficialFlags, convertOfficialRules } from '../../../src/domain/rules/officialText';
import { getPrintedLabel } from '../../../src/domain/rules/paragraphLabels';
import { assertProperty } from '../../support/assertProperty';

const RULE = {
  id: 'rule-17',
  paragraphs: [{ label: '(a)(i)' }, { label: '(a)(ii)' }, { label: '(b)' }],
};

function convertText(text, language = 'en') {
  return convertOfficialRules([{ id: RULE.id, text }], [RULE], language)[RULE.id];
}

test('does not split at a reference inside a sentence', () => {
  expect(convertText('(a) (i) See (b) below.\n  (ii) Two.\n(b) Three.')['(a)(i)']).toBe(
    'See (b) below.',
  );
});

test('keeps unlabelled lines with the paragraph before them', () => {
  expect(convertText('(a)(i) One:\r\n  - first\r\n(ii) Two.\r\n(b) Three.')['(a)(i)']).toBe(
    'One:\n- first',
  );
});

test('accepts the labels of an Arabic edition', () => {
  expect(convertText('(أ) (١) أولًا\n(٢) ثانيًا\n(ب) ثالثًا', 'ar')).toMatchObject({
    '(a)(i)': 'أولًا',
    '(a)(ii)': 'ثانيًا',
    '(b)': 'ثالثًا',
  });
});

test.each([
  ['a missing paragraph', '(a) (i) One.\n(b) Three.', 'rule-17: no line starts paragraph (a)(ii)'],
  ['text before the first label', 'Title\n(a) (i) 1\n(ii) 2\n(b) 3', 'unexpected text before'],
  ['the wrong language', '(a) (i) أولًا', 'not in language "en"'],
])('refuses %s', (_description, text, expectedMessage) => {
  expect(() => convertText(text)).toThrow(expectedMessage);
});

test('refuses a file that lacks a rule', () => {
  expect(() => convertOfficialRules([], [RULE], 'en')).toThrow('rule-17: missing from the file');
});

test('refuses a flags file that lacks a meaning', () => {
  expect(() => convertOfficialFlags([{ character: 'A', meaning: 'Diver' }], 'en')).toThrow(
    'Flag B',
  );
});

test('recovers each paragraph of any rule printed with its labels', () => {
  assertProperty(
    fc.property(fc.constantFrom(...ruleCatalog.listAll()), fc.lorem(), (rule, words) => {
      const lines = rule.paragraphs.map(({ label }, index) => {
        const { parts } = getPrintedLabel(label, rule.paragraphs[index - 1]?.label ?? '');
        return `${parts.join(' ').replace(/^\d+/, '$&.')} ${words} ${index}`;
      });
      const expectedEntries = rule.paragraphs.map(({ label }, index) => [
        label,
        `${words} ${index}`,
      ]);

      const result = convertOfficialRules([{ id: rule.id, text: lines.join('\n') }], [rule], 'en');

      expect(result[rule.id]).toMatchObject(Object.fromEntries(expectedEntries));
    }),
  );
});
