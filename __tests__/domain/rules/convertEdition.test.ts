import fc from 'fast-check';
import { convertEdition, findEditionTitle } from '../../../src/domain/rules/convertEdition';
import { assertProperty } from '../../support/assertProperty';

const RULES = [
  { id: 'rule-5', paragraphs: [{ label: '' }] },
  { id: 'rule-8', paragraphs: [{ label: '(a)' }, { label: '(b)' }] },
];

function convertLines(...lines) {
  return convertEdition(lines.join('\r\n'), RULES, 'en');
}

test.each([
  ['a wrapped line', ['One', '', 'two.']],
  ['a page number', ['One', '12', '\ftwo.']],
  [
    'an amendment note',
    ['(This Rule shall apply, as', 'amended by Resolution A.919(22))', 'One two.'],
  ],
  ['a footnote', ['One two*.', '* Refer to', 'the code.']],
  ['the heading of the next part', ['One two.', 'PART C-LIGHTS AND', 'Shapes']],
  ['a circular', ['One two.', 'MSC.1/Circ.1 - UNIFIED INTERPRETATIONS', 'Three.']],
])('reads a rule with %s', (_description, lines) => {
  expect(convertLines('RULE 5', 'Title', ...lines).paragraphs['rule-5']).toEqual({
    '': 'One two.',
  });
});

test('does not start a paragraph at a wrapped reference', () => {
  const { paragraphs } = convertLines(
    'Rule 8',
    'Long',
    'title',
    '(a) See paragraph',
    '(b) below.',
    '(b) Two.',
  );

  expect(paragraphs['rule-8']).toMatchObject({ '(a)': 'See paragraph (b) below.', '(b)': 'Two.' });
});

test.each([
  [['(a) One.'], 'rule-8: no line starts paragraph (b)'],
  [['(a) One.', '(b) Two.', '(c) Three.'], 'rule-8: unexpected paragraph "(c) Three."'],
])('names and omits only the rule with paragraphs %j', (lines, expectedMessage) => {
  expect(convertLines('Rule 5 - Title', 'One.', 'Rule 8', 'Title', ...lines)).toEqual({
    paragraphs: { 'rule-5': { '': 'One.' } },
    mismatches: [expectedMessage],
  });
});

test('takes the last version of a rule that is printed twice', () => {
  const { paragraphs } = convertLines('Rule 5', 'Title', 'Old.', 'Rule 5', 'Title', 'New.');

  expect(paragraphs['rule-5']).toEqual({ '': 'New.' });
});

test('the title is the first block of lines', () => {
  expect(findEditionTitle('The Rules\r\n2018 edition\r\n\r\nRule 1')).toBe(
    'The Rules 2018 edition',
  );
});

test('the result is independent of where lines wrap', () => {
  const tokens = fc.array(
    fc.tuple(fc.lorem({ maxCount: 1 }), fc.constantFrom(' ', '\n', '\n\n\f')),
    { minLength: 1 },
  );
  assertProperty(
    fc.property(tokens, pairs => {
      const { paragraphs } = convertLines('Rule 5', 'Title', pairs.flat().join(''));

      expect(paragraphs['rule-5']['']).toBe(pairs.map(([word]) => word).join(' '));
    }),
  );
});
