import { loadChapterBlocks } from '../../../src/catalog/books';
import { getBlockPlainText } from '../../../src/domain/books/blocks';
import { readingProgressFormat } from '../../../src/store/books/readingProgressSlice';
import { decodeStoredValue } from '../../../src/store/persistence/storageFormat';

function createProgress(blockIndex) {
  return { position: { blockIndex, blockFraction: 0.5 }, readFraction: 0.4, readAtMs: 1000 };
}

function decodeVersion1(chapterId, blockIndex) {
  const text = JSON.stringify({ version: 1, data: { [chapterId]: createProgress(blockIndex) } });
  return decodeStoredValue(readingProgressFormat, text).value[chapterId];
}

test.each([
  ['before any inserted block', 'weather-tides', 2, 'Why the sea rises and falls'],
  ['directly after inserted blocks', 'weather-tides', 19, 'Worked example: crossing a bar'],
  ['after every inserted block', 'weather-tides', 45, 'Sources'],
  ['in a removed block', 'charts-projections', 38, 'Common exam mistakes'],
  ['after a removed block', 'charts-projections', 39, 'Common exam mistakes'],
])('a version 1 position %s opens at its text', (_, chapterId, blockIndex, expectedText) => {
  const { position } = decodeVersion1(chapterId, blockIndex);
  const block = loadChapterBlocks(chapterId, 'en')[position.blockIndex];
  expect(getBlockPlainText(block)).toBe(expectedText);
});

test('progress in a chapter without shifts keeps its position and share', () => {
  expect(decodeVersion1('handbook-handover-and-standing-orders', 30)).toEqual({
    ...createProgress(30),
    readRanges: [{ startPercent: 0, endPercent: 40 }],
  });
});
