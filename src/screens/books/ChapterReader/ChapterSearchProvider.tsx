import { createContext, use, useMemo, useState, type ReactNode } from 'react';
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

const ChapterSearchContext = createContext<ReturnType<typeof useSearchState> | null>(null);

interface SearchState extends ChapterAnchor {
  stepCount: number;
  /** The block to which the user has scrolled since the last step. */
  viewedBlockIndex?: number;
}

/** Finds a query in `blocks`. Stepping begins at the first match in or after the origin's block. */
function useSearchState(blocks: readonly Block[], initialOrigin = NO_SEARCH) {
  const [searchState, setSearchState] = useState<SearchState>({ ...initialOrigin, stepCount: 0 });
  const { query, blockIndex, stepCount, viewedBlockIndex } = searchState;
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
    query,
    isQueryComplete,
    matches,
    highlightedMatches,
    currentIndex,
    currentMatch: matches[currentIndex],
    startSearch: (origin: ChapterAnchor) => setSearchState({ ...origin, stepCount: 0 }),
    stepMatch: (step: 1 | -1) =>
      setSearchState(state => ({
        ...state,
        stepCount: state.stepCount + step,
        viewedBlockIndex: undefined,
      })),
    setViewedBlock(index: number) {
      if (matches.length <= MAX_HIGHLIGHT_COUNT || index === viewedBlockIndex) return;
      setSearchState(state => ({ ...state, viewedBlockIndex: index }));
    },
  };
}

interface ChapterSearchProviderProps {
  blocks: readonly Block[];
  initialOrigin: ChapterAnchor | undefined;
  children: ReactNode;
}

/** Holds the search, so that a keystroke renders the field and the text, and not the frame. */
export function ChapterSearchProvider({
  blocks,
  initialOrigin,
  children,
}: ChapterSearchProviderProps) {
  return (
    <ChapterSearchContext value={useSearchState(blocks, initialOrigin)}>
      {children}
    </ChapterSearchContext>
  );
}

export function useChapterSearch() {
  const search = use(ChapterSearchContext);
  if (!search) throw new Error('useChapterSearch was called outside a ChapterSearchProvider');
  return search;
}
