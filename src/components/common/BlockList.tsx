import { Children, type ReactNode } from 'react';
import { useMountedRange } from './useMountedRange';

interface BlockListProps {
  /** The child to which the page scrolls. */
  initialIndex: number;
  blockHeight: number;
  children: ReactNode;
}

/** Mounts its children down to the bottom of the viewport first, and the rest in batches. */
export function BlockList({ children, ...options }: BlockListProps) {
  const blocks = Children.toArray(children);
  return blocks.slice(0, useMountedRange({ ...options, blockCount: blocks.length }).endIndex);
}
