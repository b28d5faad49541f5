import { useTextScale } from '../../../components/common/useTextScale';
import { usePane } from '../../../components/frame/pane';
import { MAX_COMPACT_TEXT_SCALE } from '../../../styles/typography';

const MIN_REGULAR_WIDTH = 340;

/** True if the pane is as narrow as the smallest phone, relative to the text of its controls. */
export function useIsNarrow(): boolean {
  return usePane().width / Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE) < MIN_REGULAR_WIDTH;
}
