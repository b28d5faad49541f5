import { useDeferredValue, useMemo, useState } from 'react';
import type { Block } from '../../../domain/books/blocks';
import type { ChapterAnchor } from '../../../domain/books/chapterAnchor';
import { findChapterMatches, findNextMatchIndex } from '../../../domain/books/findChapterMatches';

const NO_SEARCH: ChapterAnchor = { blockIndex: 0, query: '' };

export type ChapterSearch = ReturnType<typeof useChapterSearch>;

/** Finds a query in `blocks`. Stepping begins at the first match in or after the origin's block. */
export function useChapterSearch(blocks: readonly Block[], initialOrigin = NO_SEARCH) {
  const [typedState, setTypedState] = useState({ ...initialOrigin, stepCount: 0 });
  const { query, blockIndex, stepCount } = useDeferredValue(typedState);
  const matches = useMemo(() => findChapterMatches(blocks, query), [blocks, query]);
  const signedIndex = (findNextMatchIndex(matches, blockIndex) + stepCount) % matches.length;
  const currentIndex = matches.length > 0 ? (signedIndex + matches.length) % matches.length : 0;

  return {
    query: typedState.query,
    matches,
    currentIndex,
    currentMatch: matches[currentIndex],
    startSearch: (origin: ChapterAnchor) => setTypedState({ ...origin, stepCount: 0 }),
    stepMatch: (step: 1 | -1) =>
      setTypedState(state => ({ ...state, stepCount: state.stepCount + step })),
  };
}
