import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';

/** Without this prop, which `FlatListProps` omits, a change of `data` renders every mounted row. */
const ROW_MEMOIZATION = { strictMode: true };
/** In list heights. Each scroll step visits every mounted row, so the default of 21 is slow. */
const WINDOW_SIZE = 4;

interface ScreenListProps<Item> extends FlatListProps<Item> {
  /** Identifies the query or filter behind `data`. The list returns to its top when it changes. */
  filterKey?: string;
  ref?: Ref<FlatList<Item> | null>;
}

/** A virtualized list with a screen's padding, for use in `<Screen isScrollable={false}>`. */
export function ScreenList<Item>({ filterKey, ref, ...props }: ScreenListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useImperativeHandle<FlatList<Item> | null, FlatList<Item> | null>(ref, () => listRef.current);
  useEffect(() => {
    if (filterKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlatList
      ref={listRef}
      {...ROW_MEMOIZATION}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.contentWidth, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
});
