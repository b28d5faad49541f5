import { startTransition, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../../styles/metrics';

export const BATCH_INTERVAL_MS = 50;
const PHONE_WIDTH = 390;

interface MountedRangeOptions {
  blockCount: number;
  /** The first block in view. */
  initialIndex: number;
  /** A low estimate for a phone. Wider lines make a block lower. */
  blockHeight: number;
}

/**
 * Returns the blocks of a long text to mount: those in view at first, and then one window's worth
 * more on each side at a time. Unlike in a virtualized list, every block gets an exact position.
 */
export function useMountedRange({ blockCount, initialIndex, blockHeight }: MountedRangeOptions) {
  const { width, height } = useWindowDimensions();
  const batchSize = Math.ceil(
    (height / blockHeight) * (Math.min(width, MAX_CONTENT_WIDTH) / PHONE_WIDTH),
  );
  const [range, setRange] = useState({
    startIndex: Math.min(initialIndex, blockCount),
    endIndex: initialIndex + batchSize,
  });
  const isComplete = range.startIndex === 0 && range.endIndex >= blockCount;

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
