import { useWindowDimensions } from 'react-native';
import { usePane } from '../../../components/frame/pane';
import { useContentWidth } from '../../../components/frame/useContentWidth';
import { useKeyboardHeight } from '../../../components/frame/useKeyboardHeight';
import type { ResultSequence } from '../../../domain/search/resultSequence';
import { SPACING } from '../../../styles/metrics';
import { TEXT_VARIANTS } from '../../../styles/typography';

/** The header, the field and the summary. */
const PINNED_HEIGHT = 140;
/** These are low for both languages, so that too many rows are counted rather than too few. */
const CAPTION_CHARACTER_WIDTH = 5.5;
const CAPTION_LINE_HEIGHT = TEXT_VARIANTS.caption.lineHeights.en;

export interface RowMetrics<Item> {
  /** The least height of a row and its gap, without the lines of `getCaptionLength`. */
  rowHeight: number;
  /** Returns the number of characters in a row's text of the `caption` variant. */
  getCaptionLength?(result: Item): number;
}

/** Returns the first of `results` that fill the window or, if `isAboveKeyboard`, its uncovered part. */
export function useResultsInView<Item>(
  results: ResultSequence<Item>,
  { rowHeight, getCaptionLength }: RowMetrics<Item>,
  isAboveKeyboard: boolean,
): Item[] {
  const keyboardHeight = useKeyboardHeight() ?? 0;
  const listHeight = useWindowDimensions().height - usePane().insets.top - PINNED_HEIGHT;
  const lineLength = (useContentWidth() - 2 * SPACING.md) / CAPTION_CHARACTER_WIDTH;
  const resultsInView: Item[] = [];
  let remainingHeight = Math.max(1, listHeight - (isAboveKeyboard ? keyboardHeight : 0));
  while (remainingHeight > 0) {
    const [result] = results.slice(resultsInView.length, resultsInView.length + 1);
    if (result === undefined) break;
    resultsInView.push(result);
    const lineCount = Math.ceil((getCaptionLength?.(result) ?? 0) / lineLength);
    remainingHeight -= rowHeight + lineCount * CAPTION_LINE_HEIGHT;
  }
  return resultsInView;
}
