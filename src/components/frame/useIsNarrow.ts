import { useTextScale } from '../common/useTextScale';
import { usePane } from './pane';

/** Between the smallest phone and the next size. */
const DEFAULT_MIN_WIDTH = 340;

/** Tells whether the pane is narrower than `minWidth`, which grows with the text size. */
export function useIsNarrow(minWidth = DEFAULT_MIN_WIDTH): boolean {
  return usePane().width < minWidth * useTextScale();
}
