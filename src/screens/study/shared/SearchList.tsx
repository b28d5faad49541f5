import { memo, startTransition, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ScreenList } from '../../../components/common/ScreenList';
import { SearchField } from '../../../components/common/SearchField';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';

const TYPING_PAUSE_MS = 400;
/** The header, the field and the summary. */
const PINNED_HEIGHT = 140;

interface QueryFieldProps {
  label: string;
  autoFocus?: boolean;
  onQueryChange(query: string): void;
}

/** Shows a keystroke at once. The search is a transition, which the next keystroke interrupts. */
const QueryField = memo(function QueryField({ onQueryChange, ...fieldProps }: QueryFieldProps) {
  const [text, setText] = useState('');

  function changeText(nextText: string) {
    setText(nextText);
    startTransition(() => onQueryChange(nextText.trim()));
  }

  return <SearchField {...fieldProps} value={text} onChangeText={changeText} />;
});

interface SearchListProps<Item>
  extends QueryFieldProps, Pick<FlatListProps<Item>, 'renderItem' | 'ListEmptyComponent'> {
  query: string;
  results: readonly Item[];
  /** The line below the field. */
  summary: string;
  /** The height of a short row, which decides how many rows fill the window. */
  rowHeight: number;
}

/**
 * A search field above its results, for `<Screen isScrollable={false}>`. Rows are keyed by index and
 * those out of view mount when typing pauses, so a keystroke only updates the rows in view.
 */
export function SearchList<Item>(props: SearchListProps<Item>) {
  const { label, autoFocus, onQueryChange, query, results, summary, rowHeight, ...listProps } =
    props;
  const viewportRowCount = Math.ceil((useWindowDimensions().height - PINNED_HEIGHT) / rowHeight);
  const [settledQuery, setSettledQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <>
      <View style={[layout.contentWidth, styles.pinned]}>
        <QueryField label={label} autoFocus={autoFocus} onQueryChange={onQueryChange} />
        <AppText variant="label" weight="regular" color="muted" isCompact>
          {summary}
        </AppText>
      </View>
      <ScreenList
        {...listProps}
        data={query === settledQuery ? results : results.slice(0, viewportRowCount)}
        filterKey={query}
        keyExtractor={(_item, index) => String(index)}
        initialNumToRender={viewportRowCount}
        windowSize={5}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
