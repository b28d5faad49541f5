import { useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { SPACING } from '../../../styles/metrics';

/** A block is the one being read once its top is within this distance of the viewport's top. */
const READING_LINE_OFFSET = 40;

/**
 * Scrolls to `initialBlockKey`, and back to the block being read whenever `contentKey` changes.
 * The blocks must remount with `contentKey`, so that each reports its layout again.
 */
export function useScrollAnchor(initialBlockKey: string | undefined, contentKey: string) {
  const scrollRef = useRef<ScrollView>(null);
  const blockTops = useRef(new Map<string, number>());
  const currentBlockKey = useRef(initialBlockKey);
  const pendingBlockKey = useRef(initialBlockKey);

  useLayoutEffect(() => {
    blockTops.current.clear();
    pendingBlockKey.current = currentBlockKey.current;
  }, [contentKey]);

  return {
    scrollRef,
    getCurrentBlockKey: () => currentBlockKey.current,
    onBlockLayout(blockKey: string, y: number) {
      blockTops.current.set(blockKey, y);
      if (blockKey !== pendingBlockKey.current) return;
      pendingBlockKey.current = undefined;
      scrollRef.current?.scrollTo({ y: Math.max(0, y - SPACING.sm), animated: false });
    },
    onScrollOffsetChange(offsetY: number) {
      if (pendingBlockKey.current !== undefined) return;
      const [currentBlock] = [...blockTops.current]
        .filter(([, y]) => offsetY > 0 && y <= offsetY + READING_LINE_OFFSET)
        .sort((left, right) => right[1] - left[1]);
      currentBlockKey.current = currentBlock?.[0];
    },
    scrollToTop() {
      currentBlockKey.current = undefined;
      pendingBlockKey.current = undefined;
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    },
  };
}
