import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  computeScrollPercent,
  convertOffsetToPosition,
  convertPositionToOffset,
  type ReadingPosition,
} from '../../../domain/books/readingPosition';
import type { ReadRange } from '../../../domain/books/readRanges';

/** Scroll events this soon after a reflow or a jump come from it, not from the user. */
const SETTLE_DURATION_MS = 200;
const SCROLL_EVENT_INTERVAL_MS = 50;

/** The user's movement since the previous scroll event or jump. */
export interface ScrollStep {
  position: ReadingPosition;
  /** Reversed for a step backwards. */
  range: ReadRange;
  /** The distance in viewport heights, negative for a step backwards. */
  screenCount: number;
}

interface ChapterScrollOptions {
  blockCount: number;
  initialPosition: ReadingPosition;
  /** Called when the user scrolls, and not for a jump or a reflow. */
  onScrollStep(step: ScrollStep): void;
}

/** Keeps one point of the text at the top of a `ScrollView` while its blocks change height. */
export function useChapterScroll(options: ChapterScrollOptions) {
  const { blockCount, initialPosition, onScrollStep } = options;
  const scrollRef = useRef<ScrollView>(null);
  const blockHeights = useRef(new Array<number>(blockCount).fill(0));
  const contentHeight = useRef(0);
  const viewportHeight = useRef(0);
  const target = useRef({ position: initialPosition, topInset: 0 });
  const lastOffset = useRef(0);
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const scrollFrame = useRef(0);
  const isSettling = useRef(false);

  const cancelRestore = useCallback(() => {
    cancelAnimationFrame(scrollFrame.current);
    clearTimeout(settleTimer.current);
  }, []);

  const restorePosition = useCallback(() => {
    cancelRestore();
    isSettling.current = true;
    const { position, topInset } = target.current;
    const offset = convertPositionToOffset(blockHeights.current, position) - topInset;
    lastOffset.current = Math.max(0, Math.ceil(offset));
    // Android runs a frame's `scrollTo` before it mounts that frame's blocks, and
    // `maintainVisibleContentPosition` would then add their heights to the offset a second time.
    scrollFrame.current = requestAnimationFrame(() => {
      scrollRef.current?.scrollTo({ y: lastOffset.current, animated: false });
      settleTimer.current = setTimeout(() => (isSettling.current = false), SETTLE_DURATION_MS);
    });
  }, [cancelRestore]);

  useEffect(() => cancelRestore, [cancelRestore]);

  const setBlockHeight = useCallback(
    (blockIndex: number, height: number) => {
      // A screen that is covered by another can report a height of 0.
      if (height === 0 || height === blockHeights.current[blockIndex]) return;
      blockHeights.current[blockIndex] = height;
      if (blockIndex <= target.current.position.blockIndex) restorePosition();
    },
    [restorePosition],
  );

  /** Places `position` at `topInset` below the top of the viewport. */
  const scrollToPosition = useCallback(
    (position: ReadingPosition, topInset = 0) => {
      target.current = { position, topInset };
      restorePosition();
    },
    [restorePosition],
  );

  function reportOffset(offset: number) {
    const heights = blockHeights.current;
    const position = convertOffsetToPosition(heights, offset);
    target.current = { position, topInset: 0 };
    // A percentage needs every height. The next step that is reported includes this one.
    if (heights.includes(0)) return;
    onScrollStep({
      position,
      range: {
        startPercent: computeScrollPercent(heights, lastOffset.current, viewportHeight.current),
        endPercent: computeScrollPercent(heights, offset, viewportHeight.current),
      },
      screenCount: (offset - lastOffset.current) / viewportHeight.current,
    });
    lastOffset.current = offset;
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onContentSizeChange(_width, height) {
      const wasOffsetClamped = lastOffset.current + viewportHeight.current > contentHeight.current;
      contentHeight.current = height;
      // Blocks that mount below the viewport must not interrupt the user's scrolling.
      if (wasOffsetClamped) restorePosition();
    },
    onLayout({ nativeEvent }) {
      viewportHeight.current = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent: { contentOffset, contentSize } }) {
      // A reflow can move the offset before its new heights have been reported.
      const isReflowing = Math.abs(contentSize.height - contentHeight.current) > 1;
      if (!isReflowing && !isSettling.current) reportOffset(contentOffset.y);
    },
  };

  const getBlockIndex = () => target.current.position.blockIndex;
  const getTopPosition = () => convertOffsetToPosition(blockHeights.current, lastOffset.current);

  return {
    scrollRef,
    scrollProps,
    initialBlockIndex: initialPosition.blockIndex,
    setBlockHeight,
    scrollToPosition,
    getBlockIndex,
    getTopPosition,
  };
}
