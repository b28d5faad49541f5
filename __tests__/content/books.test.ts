import { chapterCatalog, loadChapterBlocks } from '../../src/catalog/books';
import { drawingCatalog } from '../../src/catalog/drawings';
import { DRAWING_WIDTH } from '../../src/domain/drawings/drawing';

test('every chapter has a figure', () => {
  const chaptersWithoutFigure = chapterCatalog
    .listAll()
    .filter(({ id }) => !loadChapterBlocks(id, 'en').some(block => block.kind === 'figure'));
  expect(chaptersWithoutFigure).toEqual([]);
});

test('every drawing label is centred inside its canvas', () => {
  const faults = drawingCatalog
    .listAll()
    .flatMap(({ id, height, labels }) =>
      labels
        .filter(({ x, y }) => x <= 0 || x >= DRAWING_WIDTH || y <= 0 || y >= height)
        .map(({ textEn }) => `${id}: ${textEn}`),
    );
  expect(faults).toEqual([]);
});
