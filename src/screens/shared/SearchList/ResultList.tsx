import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { ScreenList } from '../../../components/common/ScreenList';
import { SPACING } from '../../../styles/metrics';

/** The rows in view. They are the list's header, so that they change without rendering the list. */
export const TopRowsContext = createContext<ReactNode>(null);

function TopRows() {
  return use(TopRowsContext);
}

interface ResultListProps<Item> {
  header?: ReactElement;
  emptyState?: ReactElement;
  /** The virtualized rows after those of `TopRowsContext`. */
  lowerRows?: {
    results: Item[];
    getResultId(result: Item): string;
    renderRow(result: Item): ReactNode;
  };
  onDrag(): void;
  ref: Ref<FlatList<Item> | null>;
}

export function ResultList<Item>({
  header,
  emptyState,
  lowerRows,
  onDrag,
  ref,
}: ResultListProps<Item>) {
  return (
    <ScreenList
      ref={ref}
      data={lowerRows?.results ?? []}
      keyExtractor={lowerRows?.getResultId}
      renderItem={({ item }) => <>{lowerRows?.renderRow(item)}</>}
      initialNumToRender={0}
      maxToRenderPerBatch={3}
      onScrollBeginDrag={onDrag}
      ListHeaderComponent={
        <>
          {header}
          <TopRows />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
