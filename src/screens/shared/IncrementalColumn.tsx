import { Children, type ReactNode } from 'react';
import { useMountedRange } from '../../components/common/useMountedRange';

const PHONE_HEIGHT = 844;

interface IncrementalColumnProps {
  /** The number of children that fill a phone's viewport. A larger window mounts more. */
  initialCount: number;
  children: ReactNode;
}

/** Mounts the children in view at once, and those below them in batches. It adds no view. */
export function IncrementalColumn({ initialCount, children }: IncrementalColumnProps) {
  const items = Children.toArray(children);
  const { endIndex } = useMountedRange({
    blockCount: items.length,
    initialIndex: 0,
    blockHeight: Math.ceil(PHONE_HEIGHT / initialCount),
  });
  return items.slice(0, endIndex);
}
