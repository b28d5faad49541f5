import type { ReactElement } from 'react';
import { Grid, useColumnCount } from '../../../components/common/Grid';
import { Section } from '../../../components/common/Section';
import { useMountedRange } from '../../../components/common/useMountedRange';
import { groupItems } from '../../../domain/arrays';
import { useLanguage } from '../../../i18n/useLanguage';

interface TileListProps<Item> {
  items: readonly Item[];
  /** The columns on a phone. */
  columnCount?: number;
  /** A row's height with its share of the header and the titles. It sizes the first batch. */
  rowHeight?: number;
  getSectionTitle(item: Item): string;
  /** True for the items of a pair that runs left to right in Arabic too. */
  hasFixedSide?(item: Item): boolean;
  /** Returns an element with a key. */
  renderTile(item: Item): ReactElement;
}

/** Grids of pictures in titled sections. The tiles in view are mounted first. */
export function TileList<Item>({
  items,
  columnCount = 2,
  rowHeight = 285,
  getSectionTitle,
  hasFixedSide,
  renderTile,
}: TileListProps<Item>) {
  const { isRtl } = useLanguage();
  const isRowMirrored = useColumnCount(columnCount) > 1 && isRtl;
  const { endIndex } = useMountedRange({
    blockCount: items.length,
    initialIndex: 0,
    blockHeight: rowHeight / columnCount,
  });
  return [...groupItems(items.slice(0, endIndex), getSectionTitle)].map(([title, sectionItems]) => {
    const tiles = sectionItems.map(renderTile);
    const isReversed = isRowMirrored && sectionItems.some(item => hasFixedSide?.(item));
    return (
      <Section key={title} title={title}>
        <Grid columnCount={columnCount}>{isReversed ? tiles.reverse() : tiles}</Grid>
      </Section>
    );
  });
}
