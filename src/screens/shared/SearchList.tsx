import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ScreenList } from '../../components/common/ScreenList';
import { SearchField } from '../../components/common/SearchField';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

const TYPING_PAUSE_MS = 400;
/** The header, the field and the summary. */
const PINNED_HEIGHT = 140;

interface SearchListProps<Item> extends Pick<
  FlatListProps<Item>,
  'keyExtractor' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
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
 * mount when typing pauses, so a keystroke only updates the rows in view.
 */
export function SearchList<Item>(props: SearchListProps<Item>) {
  const { label, autoFocus, onQueryChange, query, results, summary, rowHeight, ...listProps } =
    props;
  const viewportRowCount = Math.ceil((useWindowDimensions().height - PINNED_HEIGHT) / rowHeight);
  const [text, setText] = useState(query);
  const [settledQuery, setSettledQuery] = useState(query);

  useEffect(() => {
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
      <ScreenList
        {...listProps}
        data={query === settledQuery ? results : results.slice(0, viewportRowCount)}
        filterKey={query}
        initialNumToRender={viewportRowCount}
        maxToRenderPerBatch={Math.ceil(viewportRowCount / 2)}
        windowSize={5}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

export const useSearchRowStyles = createThemedStyles(colors => ({
  row: { gap: 6, padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.card },
}));
