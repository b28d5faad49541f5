import { useCallback, useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { SPACING } from '../../../../styles/metrics';

/** A block is the one being read once its top is within this distance of the viewport's top. */
const READING_LINE_OFFSET = 40;

/**
 * Scrolls to `initialBlockKey`, and back to the block being read whenever `contentKey` changes.
 * The blocks must remount with `contentKey`, so that each reports its layout again.
 */
export function useScrollAnchor(initialBlockKey: string | undefined, contentKey: string) {
  const scrollRef = useRef<ScrollView>(null);
  const blockTops = useRef(new Map<string, number>());
  const scrollOffset = useRef(0);
  const pendingBlockKey = useRef(initialBlockKey);

  const findCurrentBlockKey = useCallback((): string | undefined => {
    const offsetY = scrollOffset.current;
    const [currentBlock] = [...blockTops.current]
      .filter(([, y]) => offsetY > 0 && y <= offsetY + READING_LINE_OFFSET)
      .sort((left, right) => right[1] - left[1]);
    return pendingBlockKey.current ?? currentBlock?.[0];
  }, []);

  useLayoutEffect(() => {
    pendingBlockKey.current = findCurrentBlockKey();
    blockTops.current.clear();
  }, [contentKey, findCurrentBlockKey]);

  function scrollToOffset(y: number) {
    pendingBlockKey.current = undefined;
    scrollOffset.current = y;
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return {
    scrollRef,
    findCurrentBlockKey,
    onBlockLayout(blockKey: string, y: number) {
      blockTops.current.set(blockKey, y);
      if (blockKey === pendingBlockKey.current) scrollToOffset(Math.max(0, y - SPACING.sm));
    },
    onScrollOffsetChange(offsetY: number) {
      scrollOffset.current = offsetY;
    },
    scrollToTop: () => scrollToOffset(0),
  };
}
