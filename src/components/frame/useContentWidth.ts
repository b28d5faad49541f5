import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/metrics';
import { useHasTwoColumns, usePane } from './pane';

/** Returns the width of the children of a sheet, or of a `Screen` without a figure column. */
export function useContentWidth(): number {
  const { width, insets } = usePane();
  return Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
}

/** Returns the width of a `Screen`'s figure, or undefined where only a layout can tell it. */
export function useFigureWidth(): number | undefined {
  const contentWidth = useContentWidth();
  return useHasTwoColumns() ? undefined : contentWidth;
}
