import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColumnCount } from '../../../components/common/Grid';
import { ScreenList } from '../../../components/common/ScreenList';
import { Section } from '../../../components/common/Section';
import { createRange, groupItems } from '../../../domain/arrays';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../styles/metrics';

/** The least that the header, the subtitle, the first title and the tab bar take of the window. */
const FRAME_HEIGHT = 186;

interface TileListProps<Item> {
  items: readonly Item[];
  /** The columns on a phone. */
  columnCount?: number;
  /** An estimate, by which the first screenful is mounted. */
  rowHeight?: number;
  header?: ReactElement;
  getSectionTitle(item: Item): string;
  /** True for an item whose row runs left to right in Arabic too. */
  hasFixedSide?(item: Item): boolean;
  /** Returns an element with a key. */
  renderTile(item: Item): ReactElement;
}

/** A virtualized grid of pictures in titled sections, for `<Screen isScrollable={false}>`. */
export function TileList<Item>({
  items,
  columnCount,
  rowHeight = 220,
  header,
  getSectionTitle,
  hasFixedSide,
  renderTile,
}: TileListProps<Item>) {
  const { isRtl } = useLanguage();
  const rowLength = useColumnCount(columnCount);
  const visibleRowCount = Math.max(
    1,
    Math.ceil((useWindowDimensions().height - FRAME_HEIGHT) / rowHeight),
  );
  const rows = [...groupItems(items, getSectionTitle)].flatMap(([title, sectionItems]) =>
    createRange(Math.ceil(sectionItems.length / rowLength)).map(rowIndex => ({
      title: rowIndex === 0 ? title : undefined,
      rowItems: sectionItems.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
    })),
  );
  return (
    <ScreenList
      testID="tile-list"
      data={rows}
      initialNumToRender={visibleRowCount}
      maxToRenderPerBatch={visibleRowCount}
      ListHeaderComponent={header}
      renderItem={({ item: { title, rowItems } }) => {
        const isReversed = isRtl && rowItems.some(item => hasFixedSide?.(item));
        const cells = isReversed ? [...rowItems].reverse() : rowItems;
        const row = (
          <View style={styles.row}>
            {createRange(rowLength).map(index => (
              <View key={index} style={styles.cell}>
                {cells[index] && renderTile(cells[index])}
              </View>
            ))}
          </View>
        );
        return title ? <Section title={title}>{row}</Section> : row;
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.xs },
  cell: { flex: 1 },
});
