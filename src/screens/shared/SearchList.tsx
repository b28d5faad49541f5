import { createContext, memo, use, useEffect, useRef, useState, type Ref } from 'react';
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
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

const TYPING_PAUSE_MS = 400;
/** The header, the field and the summary. */
const PINNED_HEIGHT = 140;

const QueryContext = createContext('');

/** Returns the query of the enclosing `SearchList`, for a row's highlights. */
export function useSearchQuery(): string {
  return use(QueryContext);
}

type RowProps<Item> = Pick<
  FlatListProps<Item>,
  'keyExtractor' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
>;

interface ResultListProps<Item> extends RowProps<Item> {
  data: readonly Item[];
  viewportRowCount: number;
  ref: Ref<FlatList<Item> | null>;
}

function ResultList<Item>({ viewportRowCount, ...listProps }: ResultListProps<Item>) {
  return (
    <ScreenList
      {...listProps}
      initialNumToRender={viewportRowCount}
      maxToRenderPerBatch={Math.ceil(viewportRowCount / 2)}
      windowSize={5}
    />
  );
}

/** Most keystrokes leave the same rows in view, in a new array. */
const MemoizedResultList = memo(
  ResultList,
  ({ data, ...props }, { data: nextData, ...nextProps }) =>
    shallowEqual(props, nextProps) &&
    data.length === nextData.length &&
    data.every((item, index) => shallowEqual(item, nextData[index])),
) as typeof ResultList;

interface SearchListProps<Item> extends RowProps<Item> {
  label: string;
  autoFocus?: boolean;
  onQueryChange(query: string): void;
  query: string;
  results: readonly Item[];
  /** The line below the field. */
  summary: string;
  /** The height of a short row, which decides how many rows fill the window. */
  rowHeight: number;
}

/**
 * A search field above its results, for `<Screen isScrollable={false}>`. The rows out of view
 * mount when typing pauses, so a keystroke only updates the rows in view. A row reads the query with
 * `useSearchQuery`: a `renderItem` that depends on it would render every row again.
 */
export function SearchList<Item>(props: SearchListProps<Item>) {
  const { label, autoFocus, onQueryChange, query, results, summary, rowHeight, ...listProps } =
    props;
  const viewportRowCount = Math.ceil((useWindowDimensions().height - PINNED_HEIGHT) / rowHeight);
  const [text, setText] = useState(query);
  const [settledQuery, setSettledQuery] = useState(query);
  const listRef = useRef<FlatList<Item>>(null);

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
        <MemoizedResultList
          {...listProps}
          ref={listRef}
          data={query === settledQuery ? results : results.slice(0, viewportRowCount)}
          viewportRowCount={viewportRowCount}
        />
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
