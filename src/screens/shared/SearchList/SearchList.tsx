import { Fragment, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { SearchField } from '../../../components/common/SearchField';
import type { ResultSequence } from '../../../domain/search/resultSequence';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { createRowKeyPool } from './createRowKeyPool';
import { ResultList, TopRowsContext } from './ResultList';
import { useResultsInView, type RowMetrics } from './useResultsInView';

const TYPING_PAUSE_MS = 400;

interface SearchListProps<Item> extends RowMetrics<Item> {
  label: string;
  autoFocus?: boolean;
  onQueryChange(query: string): void;
  query: string;
  /** The line below the field. */
  summary: string;
  results: ResultSequence<Item>;
  getResultId(result: Item): string;
  /** A row whose result has left receives a new result, unless its element has a `key`. */
  renderRow(result: Item): ReactNode;
  header?: ReactElement;
  emptyState: ReactElement;
}

/**
 * A search field above its results, for `<Screen isScrollable={false}>`. A keystroke updates only the
 * rows above the keyboard. The others mount when typing pauses or the list is dragged.
 */
export function SearchList<Item>({
  label,
  autoFocus,
  onQueryChange,
  query,
  summary,
  results,
  getResultId,
  renderRow,
  header,
  emptyState,
  rowHeight,
  getCaptionLength,
}: SearchListProps<Item>) {
  const [{ text, isTyping }, setInput] = useState({ text: query, isTyping: false });
  const [assignRowKeys] = useState(createRowKeyPool);
  const listRef = useRef<FlatList<Item>>(null);
  const queryRef = useRef(query);
  const pauseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const topResults = useResultsInView(results, { rowHeight, getCaptionLength }, isTyping);
  const rowKeys = assignRowKeys(topResults.map(getResultId));
  const topRows = topResults.map((result, index) => (
    <Fragment key={rowKeys[index]}>{renderRow(result)}</Fragment>
  ));

  const endTyping = () =>
    setInput(input => (input.isTyping ? { ...input, isTyping: false } : input));

  useEffect(() => () => clearTimeout(pauseTimerRef.current), []);

  function changeText(nextText: string) {
    const nextQuery = nextText.trim();
    const isNewQuery = nextQuery !== queryRef.current;
    queryRef.current = nextQuery;
    setInput(input => ({ text: nextText, isTyping: input.isTyping || isNewQuery }));
    clearTimeout(pauseTimerRef.current);
    pauseTimerRef.current = setTimeout(endTyping, TYPING_PAUSE_MS);
    if (!isNewQuery) return;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onQueryChange(nextQuery);
  }

  return (
    <>
      <View style={[layout.contentWidth, styles.pinned]}>
        <SearchField label={label} autoFocus={autoFocus} value={text} onChangeText={changeText} />
        <AppText variant="label" weight="regular" color="muted" isCompact>
          {summary}
        </AppText>
      </View>
      <TopRowsContext value={topRows}>
        <ResultList
          ref={listRef}
          header={header}
          emptyState={results.length === 0 ? emptyState : undefined}
          lowerRows={
            isTyping
              ? undefined
              : { results: results.slice(topResults.length), getResultId, renderRow }
          }
          onDrag={endTyping}
        />
      </TopRowsContext>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

export const useSearchRowStyles = createThemedStyles(colors => ({
  row: { gap: 6, padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.card },
}));
