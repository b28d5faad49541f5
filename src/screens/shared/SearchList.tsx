import {
  createContext,
  memo,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatList,
  type FlatListProps,
} from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { ScreenList } from '../../components/common/ScreenList';
import { SearchField } from '../../components/common/SearchField';
import { useKeyboardHeight } from '../../components/common/useKeyboardHeight';
import { createRange } from '../../domain/arrays';
import type { ResultSequence } from '../../domain/search/resultSequence';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

const TYPING_PAUSE_MS = 400;
/** The header, the field and the summary. */
const PINNED_HEIGHT = 140;

const QueryContext = createContext('');
const RowsContext = createContext<readonly ResultRowProps<unknown>[]>([]);

/** Returns the query of the enclosing `SearchList`, for a row's highlights. */
export function useSearchQuery(): string {
  return use(QueryContext);
}

interface ResultRowProps<Item> {
  result: Item;
  renderRow(result: Item): ReactNode;
}

/** Most keystrokes leave the same result in a row, in a new object. */
const ResultRow = memo(
  ({ result, renderRow }: ResultRowProps<unknown>) => renderRow(result),
  (previous, next) =>
    previous.renderRow === next.renderRow && shallowEqual(previous.result, next.result),
);

/** The list's items are row indexes, so a new result reuses the row and the list does not render. */
function RowSlot({ rowIndex }: { rowIndex: number }) {
  const row = use(RowsContext)[rowIndex];
  return row && <ResultRow {...row} />;
}

type ListParts = Pick<FlatListProps<number>, 'ListHeaderComponent' | 'ListEmptyComponent'>;

interface SlotListProps extends ListParts {
  rowCount: number;
  initialNumToRender: number;
  ref: Ref<FlatList<number> | null>;
}

const SlotList = memo(function SlotList({ rowCount, ...listProps }: SlotListProps) {
  return (
    <ScreenList
      {...listProps}
      data={createRange(rowCount)}
      keyExtractor={rowIndex => String(rowIndex)}
      renderItem={({ item }) => <RowSlot rowIndex={item} />}
      maxToRenderPerBatch={3}
    />
  );
});

interface SearchListProps<Item> extends ListParts {
  label: string;
  autoFocus?: boolean;
  onQueryChange(query: string): void;
  query: string;
  results: ResultSequence<Item>;
  /** The returned element receives other results in turn, unless it has a `key`. */
  renderRow(result: Item): ReactNode;
  /** The line below the field. */
  summary: string;
  /** The height of a short row, which decides how many rows fill the window. */
  rowHeight: number;
}

/**
 * A search field above its results, for `<Screen isScrollable={false}>`. The rows out of view
 * mount when typing pauses, so a keystroke only updates the rows above the keyboard. A row reads the
 * query with `useSearchQuery`: a `renderRow` that depends on it would render every row again.
 */
export function SearchList<Item>({
  label,
  autoFocus,
  onQueryChange,
  query,
  results,
  renderRow,
  summary,
  rowHeight,
  ListHeaderComponent,
  ListEmptyComponent,
}: SearchListProps<Item>) {
  const listHeight = useWindowDimensions().height - PINNED_HEIGHT;
  const uncoveredRowCount = Math.max(1, Math.ceil((listHeight - useKeyboardHeight()) / rowHeight));
  const [text, setText] = useState(query);
  const [settledQuery, setSettledQuery] = useState(query);
  const listRef = useRef<FlatList<number>>(null);
  const rowCount = Math.min(results.length, query === settledQuery ? Infinity : uncoveredRowCount);
  const rows = results.slice(0, rowCount).map(result => ({ result, renderRow }));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    const timer = setTimeout(() => setSettledQuery(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  function changeText(nextText: string) {
    setText(nextText);
    onQueryChange(nextText.trim());
  }

  return (
    <>
      <View style={[layout.contentWidth, styles.pinned]}>
        <SearchField label={label} autoFocus={autoFocus} value={text} onChangeText={changeText} />
        <AppText variant="label" weight="regular" color="muted" isCompact>
          {summary}
        </AppText>
      </View>
      <QueryContext value={query}>
        <RowsContext value={rows}>
          <SlotList
            ref={listRef}
            rowCount={rowCount}
            initialNumToRender={Math.ceil(listHeight / rowHeight)}
            ListHeaderComponent={ListHeaderComponent}
            ListEmptyComponent={ListEmptyComponent}
          />
        </RowsContext>
      </QueryContext>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

export const useSearchRowStyles = createThemedStyles(colors => ({
  row: { gap: 6, padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.card },
}));
