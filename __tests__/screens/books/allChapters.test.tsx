import { render, screen } from '@testing-library/react-native';
import { chapterCatalog, loadChapterBlocks } from '../../../src/catalog/books';
import { drawingCatalog } from '../../../src/catalog/drawings';
import { LanguageScope } from '../../../src/components/common/LanguageScope';
import { listBlockTexts } from '../../../src/domain/books/blocks';
import { removeDirectionalControls } from '../../../src/domain/text/digits';
import { BlockView } from '../../../src/screens/books/ChapterReader/blocks/BlockView';

function collectText(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(collectText).join('');
}

function normalizeText(text) {
  return removeDirectionalControls(text).replaceAll('\u00a0', ' ');
}

describe.each(['en', 'ar'])('in language %s', language => {
  test.each(chapterCatalog.listAll())('$id renders all its text', ({ id }) => {
    const blocks = loadChapterBlocks(id, language);
    render(
      <LanguageScope language={language}>
        {blocks.map((block, index) => (
          <BlockView key={index} block={block} getDrawing={drawingCatalog.getById} />
        ))}
      </LanguageScope>,
    );
    const shownText = normalizeText(collectText(screen.toJSON()));
    const expectedTexts = blocks.flatMap(block => block.question ?? listBlockTexts(block));
    expect(expectedTexts.filter(({ text }) => !shownText.includes(normalizeText(text)))).toEqual(
      [],
    );
  });
});
