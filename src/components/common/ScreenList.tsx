import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';

/** Without this prop, which `FlatListProps` omits, a change of `data` renders every mounted row. */
const ROW_MEMOIZATION = { strictMode: true };
/**
 * Each scroll step visits every mounted row, so the list keeps one list height on each side, not the
 * default ten. A fast scroll renders without waiting for a batch within half of `onEndReachedThreshold`
 * of the last mounted row, which must therefore be less than that margin.
 */
const VIRTUALIZATION = { windowSize: 3, onEndReachedThreshold: 1 };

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
      {...VIRTUALIZATION}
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
