import fc from 'fast-check';
import { parseChapter } from '../../scripts/books/parseChapter';
import { validateChapter } from '../../scripts/books/validateChapter';
import { assertProperty } from '../support/assertProperty';

describe('parseChapter', () => {
  test('keeps every word of a block, and emphasizes exactly the marked ones', () => {
    const words = fc.array(
      fc.record({
        text: fc.stringMatching(/^[a-zا-غ]{1,8}$/),
        marker: fc.constantFrom('', '*', '**'),
      }),
      { minLength: 1 },
    );
    assertProperty(
      fc.property(fc.constantFrom('', '## ', '> '), words, (prefix, parts) => {
        const markdown = parts.map(({ text, marker }) => marker + text + marker).join(' ');
        const { text, emphases = [] } = parseChapter(prefix + markdown)[0].content;
        expect(text).toBe(parts.map(part => part.text).join(' '));
        expect(emphases.map(range => text.slice(range.startIndex, range.endIndex))).toEqual(
          parts.filter(part => part.marker).map(part => part.text),
        );
      }),
    );
  });

  test('records emphasis as ranges of the plain text', () => {
    expect(parseChapter("A **safe** ship's\n*speed* & 1 < 2")[0].content).toEqual({
      text: 'A safe ship’s speed & 1 < 2',
      emphases: [
        { startIndex: 2, endIndex: 6 },
        { startIndex: 14, endIndex: 19 },
      ],
    });
  });

  test('curls quotation marks and joins a unit to its number', () => {
    expect(parseChapter('"Stop" at 24 m or 2 miles')[0].content.text).toBe(
      '“Stop” at 24\u00a0m or 2 miles',
    );
  });

  test.each([
    ['## Dip', { kind: 'heading', level: 2, content: { text: 'Dip' } }],
    ['> Look out', { kind: 'keyPoint', content: { text: 'Look out' } }],
    ['```\nHs  31°\nHo  32°\n```', { kind: 'formula', content: { text: 'Hs  31°\nHo  32°' } }],
    ['1. A\n2. B', { kind: 'list', isOrdered: true, items: [{ text: 'A' }, { text: 'B' }] }],
    ['| A |\n| - |\n| 1 |', { kind: 'table', rows: [[{ text: 'A' }], [{ text: '1' }]] }],
    ['![Dip](drawing:dip)', { kind: 'figure', drawingId: 'dip', content: { text: 'Dip' } }],
    ['#### Why?\n\nFog.', { kind: 'review', question: { text: 'Why?' }, answer: { text: 'Fog.' } }],
  ])('parses %j', (markdown, expectedBlock) => {
    expect(parseChapter(markdown)).toEqual([expectedBlock]);
  });

  test.each([
    '[link](https://example.com)',
    'inline `code`',
    '<b>HTML</b>',
    'an &nbsp; entity',
    '**unclosed emphasis',
    '---',
    '##### Level five',
    '- outer\n  - nested',
    '3. starts at three',
    '> one\n>\n> two',
    '![Photo](photo.png)',
    'Text with ![Dip](drawing:dip)',
  ])('rejects %j', markdown => {
    expect(() => parseChapter(markdown)).toThrow('Unsupported');
  });

  test('rejects a review question without an answer', () => {
    expect(() => parseChapter('#### Why?\n\n## Sources')).toThrow('no answer paragraph');
  });
});

describe('validateChapter', () => {
  const validateMarkdown = (english, arabic) =>
    validateChapter({ en: parseChapter(english), ar: parseChapter(arabic) }, new Set(['dip']));

  test.each([
    ['a missing block', 'A\n\nB', 'أ'],
    ['another heading level', '## A', '### أ'],
    ['a missing list item', '- A\n- B', '- أ'],
    ['a missing table row', '| A |\n| - |\n| 1 |', '| أ |\n| - |'],
  ])('rejects a translation with %s', (_name, english, arabic) => {
    expect(() => validateMarkdown(english, arabic)).toThrow(/Block \d differs/);
  });

  test('rejects a figure whose drawing does not exist', () => {
    expect(() => validateMarkdown('![A](drawing:fog)', '![أ](drawing:fog)')).toThrow(
      'Unknown drawing id "fog"',
    );
  });
});
