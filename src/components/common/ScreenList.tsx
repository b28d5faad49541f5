import type { Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';

/** A virtualized list with a screen's padding, for use in `<Screen isScrollable={false}>`. */
export function ScreenList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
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
