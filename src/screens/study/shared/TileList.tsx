import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Grid, useColumnCount } from '../../../components/common/Grid';
import { ScreenList } from '../../../components/common/ScreenList';
import { Section } from '../../../components/common/Section';
import { createRange, groupItems } from '../../../domain/arrays';
import { SPACING } from '../../../styles/metrics';

/** Fills a phone's screen. */
const INITIAL_ROW_COUNT = 4;

interface TileListProps<Item> {
  items: readonly Item[];
  /** The columns on a phone. */
  columnCount?: number;
  header?: ReactElement;
  getSectionTitle(item: Item): string;
  /** Returns an element with a key. */
  renderTile(item: Item): ReactElement;
}

/** A virtualized grid of pictures in titled sections, for `<Screen isScrollable={false}>`. */
export function TileList<Item>(props: TileListProps<Item>) {
  const { items, columnCount, header, getSectionTitle, renderTile } = props;
  const rowLength = useColumnCount(columnCount);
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
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      ListHeaderComponent={header}
      renderItem={({ item: { title, rowItems } }) => {
        const grid = (
          <View style={{ paddingBottom: SPACING.xs }}>
            <Grid columnCount={columnCount}>{rowItems.map(renderTile)}</Grid>
          </View>
        );
        return title ? <Section title={title}>{grid}</Section> : grid;
      }}
    />
  );
}
