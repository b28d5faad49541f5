import { startTransition, useEffect, useState } from 'react';

const BATCH_INTERVAL_MS = 50;

interface MountedRangeOptions {
  itemCount: number;
  /** The first item in view. */
  initialIndex?: number;
  /** The number of items that fill the viewport. */
  batchSize: number;
}

/**
 * Returns the items of a long page to mount: those in view at first, and then one more batch on each
 * side at a time. Unlike a virtualized list, the page ends up with the exact position of every item.
 */
export function useMountedRange({ itemCount, initialIndex = 0, batchSize }: MountedRangeOptions) {
  const [range, setRange] = useState({
    startIndex: Math.min(initialIndex, itemCount),
    endIndex: initialIndex + batchSize,
  });
  const isComplete = range.startIndex === 0 && range.endIndex >= itemCount;

  useEffect(() => {
    if (isComplete) return undefined;
    const extendRange = () =>
      setRange(({ startIndex, endIndex }) => ({
        startIndex: Math.max(0, startIndex - batchSize),
        endIndex: endIndex + batchSize,
      }));
    const timer = setInterval(() => startTransition(extendRange), BATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isComplete, batchSize]);

  return range;
}
