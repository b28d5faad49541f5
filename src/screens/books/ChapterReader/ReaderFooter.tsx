import { useState } from 'react';
import type { Block } from '../../../domain/books/blocks';
import type { Chapter } from '../../../domain/books/book';
import { useAppSelector } from '../../../hooks/useStore';
import { InstructorSheet } from '../shared/instructor/InstructorSheet';
import type { ChapterSearch } from './chapterSearch';
import { ChapterSearchBar } from './ChapterSearchBar';
import { ContentsSheet } from './ContentsSheet';
import { ReaderToolbar, type ReaderTool } from './ReaderToolbar';
import { TextSizeBar } from './TextSizeBar';

interface ReaderFooterProps {
  chapter: Chapter;
  blocks: readonly Block[];
  search: ChapterSearch;
  initialTool: ReaderTool | null;
  /** Returns the index of the block at the top of the screen. */
  getBlockIndex(): number;
  onSelectBlock(blockIndex: number): void;
  onCloseSearch(): void;
}

/** The reader's controls. Search and text size replace the toolbar, so the text stays in view. */
export function ReaderFooter(props: ReaderFooterProps) {
  const { chapter, blocks, search, initialTool, getBlockIndex, onSelectBlock } = props;
  const [openTool, setOpenTool] = useState(initialTool);
  const readFraction = useAppSelector(
    state => state.readingProgress[chapter.id]?.readFraction ?? 0,
  );
  const [blockIndex, setBlockIndex] = useState(0);
  const closeTool = () => setOpenTool(null);

  function selectTool(tool: ReaderTool) {
    setBlockIndex(getBlockIndex());
    setOpenTool(tool);
  }

  function closeSearch() {
    props.onCloseSearch();
    closeTool();
  }

  function renderBar() {
    if (openTool === 'textSize') return <TextSizeBar onClose={closeTool} />;
    if (openTool === 'search') {
      return <ChapterSearchBar {...{ search, blocks, getBlockIndex }} onClose={closeSearch} />;
    }
    return <ReaderToolbar chapter={chapter} readFraction={readFraction} onOpenTool={selectTool} />;
  }

  return (
    <>
      {renderBar()}
      <ContentsSheet
        isVisible={openTool === 'contents'}
        chapter={chapter}
        isFinished={readFraction === 1}
        blocks={blocks}
        currentBlockIndex={blockIndex}
        onSelectBlock={onSelectBlock}
        onClose={closeTool}
      />
      <InstructorSheet
        chapter={chapter}
        isVisible={openTool === 'instructor'}
        onClose={closeTool}
      />
    </>
  );
}
