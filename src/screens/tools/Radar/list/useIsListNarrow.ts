import { useTextScale } from '../../../../components/common/useTextScale';
import { usePane } from '../../../../components/frame/pane';
import { MIN_REGULAR_WIDTH } from '../scope/scopeView';

/** True if two texts of a row or of the header need a line each. */
export function useIsListNarrow(): boolean {
  return usePane().width / useTextScale() < MIN_REGULAR_WIDTH;
}
