import { lruMemoize } from '@reduxjs/toolkit';
import { useObservable } from '../../../components/common/useObservable';
import type { Block } from '../../../domain/books/blocks';
import type { ChapterAnchor } from '../../../domain/books/chapterAnchor';
import {
  findChapterMatches,
  findNextMatchIndex,
  MAX_HIGHLIGHT_COUNT,
  selectMatchesNear,
} from '../../../domain/books/findChapterMatches';
import { createObservable } from '../../../domain/observable';

const NO_SEARCH: ChapterAnchor = { blockIndex: 0, query: '' };
/** One letter is the start of a query: it would match most words. */
const INCOMPLETE_QUERY = /^\s*[a-z\u0621-\u064a]?\s*$/i;

interface SearchState extends ChapterAnchor {
  stepCount: number;
  /** The block to which the user has scrolled since the last step. */
  viewedBlockIndex?: number;
}

export type ChapterSearch = ReturnType<typeof createChapterSearch>;

/**
 * Holds a search outside React, so that a keystroke renders only the field and the matched blocks.
 * Stepping begins at the first match in or after the origin's block.
 */
export function createChapterSearch(initialOrigin = NO_SEARCH) {
  const state = createObservable<SearchState>({ ...initialOrigin, stepCount: 0 });
  const findMatches = lruMemoize((blocks: readonly Block[], query: string) =>
    INCOMPLETE_QUERY.test(query) ? [] : findChapterMatches(blocks, query),
  );
  return {
    state,
    findMatches,
    startSearch: (origin: ChapterAnchor) => state.set({ ...origin, stepCount: 0 }),
    stepMatch(step: 1 | -1) {
      const { query, blockIndex, stepCount } = state.get();
      state.set({ query, blockIndex, stepCount: stepCount + step });
    },
    setViewedBlock(blocks: readonly Block[], index: number) {
      const { query, viewedBlockIndex } = state.get();
      if (index === viewedBlockIndex || findMatches(blocks, query).length <= MAX_HIGHLIGHT_COUNT)
        return;
      state.set({ ...state.get(), viewedBlockIndex: index });
    },
  };
}

export function useChapterMatches(search: ChapterSearch, blocks: readonly Block[]) {
  const { query, blockIndex, stepCount, viewedBlockIndex } = useObservable(search.state);
  const matches = search.findMatches(blocks, query);
  const signedIndex = (findNextMatchIndex(matches, blockIndex) + stepCount) % matches.length;
  const currentIndex = matches.length > 0 ? (signedIndex + matches.length) % matches.length : 0;
  const viewedIndex =
    viewedBlockIndex === undefined
      ? currentIndex
      : matches.filter(({ position }) => position.blockIndex < viewedBlockIndex).length;
  return {
    query,
    isQueryComplete: !INCOMPLETE_QUERY.test(query),
    matches,
    highlightedMatches: selectMatchesNear(matches, viewedIndex),
    currentIndex,
    currentMatch: matches[currentIndex],
  };
}
