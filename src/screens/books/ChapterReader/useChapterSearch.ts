import { useDeferredValue, useMemo, useState } from 'react';
import type { Block } from '../../../domain/books/blocks';
import type { ChapterAnchor } from '../../../domain/books/chapterAnchor';
import {
  findChapterMatches,
  findNextMatchIndex,
  MAX_HIGHLIGHT_COUNT,
  selectMatchesNear,
} from '../../../domain/books/findChapterMatches';

const NO_SEARCH: ChapterAnchor = { blockIndex: 0, query: '' };
/** One letter is the start of a query: it would match most words. */
const INCOMPLETE_QUERY = /^\s*[a-z\u0621-\u064a]?\s*$/i;

export type ChapterSearch = ReturnType<typeof useChapterSearch>;

interface SearchState extends ChapterAnchor {
  stepCount: number;
  /** The block to which the user has scrolled since the last step. */
  viewedBlockIndex?: number;
}

/** Finds a query in `blocks`. Stepping begins at the first match in or after the origin's block. */
export function useChapterSearch(blocks: readonly Block[], initialOrigin = NO_SEARCH) {
  const [typedState, setTypedState] = useState<SearchState>({ ...initialOrigin, stepCount: 0 });
  const { query, blockIndex, stepCount, viewedBlockIndex } = useDeferredValue(typedState);
  const isQueryComplete = !INCOMPLETE_QUERY.test(query);
  const searchedQuery = isQueryComplete ? query : '';
  const matches = useMemo(() => findChapterMatches(blocks, searchedQuery), [blocks, searchedQuery]);
  const signedIndex = (findNextMatchIndex(matches, blockIndex) + stepCount) % matches.length;
  const currentIndex = matches.length > 0 ? (signedIndex + matches.length) % matches.length : 0;
  const viewedIndex =
    viewedBlockIndex === undefined
      ? currentIndex
      : matches.filter(({ position }) => position.blockIndex < viewedBlockIndex).length;
  const highlightedMatches = useMemo(
    () => selectMatchesNear(matches, viewedIndex),
    [matches, viewedIndex],
  );

  return {
    query: typedState.query,
    isQueryComplete,
    matches,
    highlightedMatches,
    currentIndex,
    currentMatch: matches[currentIndex],
    startSearch: (origin: ChapterAnchor) => setTypedState({ ...origin, stepCount: 0 }),
    stepMatch: (step: 1 | -1) =>
      setTypedState(state => ({
        ...state,
        stepCount: state.stepCount + step,
        viewedBlockIndex: undefined,
      })),
    setViewedBlock(index: number) {
      if (matches.length <= MAX_HIGHLIGHT_COUNT || index === typedState.viewedBlockIndex) return;
      setTypedState(state => ({ ...state, viewedBlockIndex: index }));
    },
  };
}
