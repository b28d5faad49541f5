import fc from 'fast-check';
import { parseChapter } from '../../../scripts/books/parseChapter';
import { addQueryToAnchor, parseChapterAnchor } from '../../../src/domain/books/chapterAnchor';
import {
  findChapterMatches,
  findNextMatchIndex,
} from '../../../src/domain/books/findChapterMatches';
import {
  computeScrollPercent,
  convertOffsetToPosition,
  convertPositionToOffset,
  readingPositionSchema,
} from '../../../src/domain/books/readingPosition';
import {
  computeBookFraction,
  selectChapterToRead,
} from '../../../src/domain/books/readingProgress';
import { assertProperty } from '../../support/assertProperty';

describe('reading position', () => {
  const heightsArbitrary = fc.array(fc.integer({ min: 1, max: 900 }), { minLength: 1 });

  test('any offset, overscroll included, gives a valid position at the clamped offset', () => {
    assertProperty(
      fc.property(heightsArbitrary, fc.integer({ min: -500, max: 9000 }), (heights, offset) => {
        const position = readingPositionSchema.parse(convertOffsetToPosition(heights, offset));
        const totalHeight = heights.reduce((total, height) => total + height);
        const expectedOffset = Math.min(Math.max(0, offset), totalHeight);
        expect(convertPositionToOffset(heights, position)).toBeCloseTo(expectedOffset);
      }),
    );
  });

  test.each([
    [-40, 0],
    [600, 50],
    [1200, 100],
    [1400, 100],
  ])(
    'offset %d of a 2000-high chapter in an 800-high viewport is at %d percent',
    (offset, expected) => {
      expect(computeScrollPercent([1000, 1000], offset, 800)).toBe(expected);
    },
  );
});

describe('book progress', () => {
  const chapters = [
    { id: 'a', readingMinutes: 10 },
    { id: 'b', readingMinutes: 20 },
    { id: 'c', readingMinutes: 10 },
  ];
  const createProgress = (readFraction, readAtMs) => ({ readFraction, readAtMs });

  test('weights chapters by reading time', () => {
    expect(computeBookFraction(chapters, { b: createProgress(0.5, 1) })).toBe(0.25);
  });

  test.each([
    ['the first chapter of an unopened book', {}, 'a'],
    ['the chapter read last', { a: createProgress(0.2, 1), c: createProgress(0.2, 2) }, 'c'],
    ['the chapter after a finished one', { b: createProgress(1, 1) }, 'c'],
    ['a skipped chapter after the last', { a: createProgress(1, 1), c: createProgress(1, 2) }, 'b'],
  ])('continues with %s', (_name, progress, expectedId) => {
    expect(selectChapterToRead(chapters, progress).id).toBe(expectedId);
  });
});

describe('in-chapter search', () => {
  const blocks = parseChapter(
    '# Fog\n\nClear\n\n| Fog |\n| - |\n| fog |\n\n#### Why?\n\nFog.\n\nEnd',
  );
  const matches = findChapterMatches(blocks, 'fog');

  test('finds matches in headings, table cells and answers, in reading order', () => {
    expect(matches.map(match => match.position.blockIndex)).toEqual([0, 2, 2, 3]);
  });

  test('finds a phrase that crosses the edge of bold text', () => {
    expect(findChapterMatches(parseChapter('A **safe** speed'), 'safe speed')).toMatchObject([
      { startIndex: 2, endIndex: 12 },
    ]);
  });

  test('locates a match in a formula by its line and column', () => {
    const formula = { kind: 'formula', content: { text: 'Hs 10\nIE 2 + dip' } };
    expect(findChapterMatches([formula], 'dip')).toMatchObject([
      { position: { blockFraction: 0.5 }, columnFraction: 0.85 },
    ]);
  });

  test('starts at the reading position', () => {
    expect(findNextMatchIndex(matches, 1)).toBe(1);
  });

  test('wraps round after the last match', () => {
    expect(findNextMatchIndex(matches, 4)).toBe(0);
  });
});

test('an anchor carries any query unchanged', () => {
  assertProperty(
    fc.property(fc.nat(), fc.string(), (blockIndex, query) => {
      const anchor = addQueryToAnchor(String(blockIndex), query);
      expect(parseChapterAnchor(anchor)).toEqual({ blockIndex, query });
    }),
  );
});
