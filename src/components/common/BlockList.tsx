import { Children, type ReactNode } from 'react';
import { useMountedRange } from './useMountedRange';

interface BlockListProps {
  /** The child to which the page scrolls. */
  initialIndex?: number;
  blockHeight: number;
  children: ReactNode;
}

/** Mounts its children down to the bottom of the viewport first, and the rest in batches. */
export function BlockList({ initialIndex = 0, blockHeight, children }: BlockListProps) {
  const blocks = Children.toArray(children);
  return blocks.slice(
    0,
    useMountedRange({ initialIndex, blockHeight, blockCount: blocks.length }).endIndex,
  );
}
