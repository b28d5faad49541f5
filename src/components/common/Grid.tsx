import { Children, isValidElement, use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/metrics';
import { PaneContext } from '../frame/pane';
import { useIsTextLarge, useTextScale } from './useTextScale';

const GAP = SPACING.md;
/** The narrowest window in which `columnCount` cells hold their longest word at 100% text. */
const MIN_GRID_WIDTH = 280;

interface GridProps {
  /** The columns on a phone. A tablet has one more, and large text fewer. */
  columnCount?: number;
  maxColumnCount?: number;
  children: ReactNode;
}

/** Returns the number of columns that a `Grid` with `columnCount` shows in this window or list pane. */
export function useColumnCount(columnCount = 2): number {
  const windowWidth = useWindowDimensions().width;
  const pane = use(PaneContext);
  const width = pane && pane.role !== 'single' ? pane.width : windowWidth;
  const textScale = useTextScale();
  const isTextLarge = useIsTextLarge();
  const preferredColumnCount =
    columnCount + Number(width >= MAX_CONTENT_WIDTH) - Number(isTextLarge);
  const fittingColumnCount = Math.floor(
    (columnCount * Math.min(width, MAX_CONTENT_WIDTH)) / (MIN_GRID_WIDTH * textScale),
  );
  return Math.max(1, Math.min(preferredColumnCount, fittingColumnCount));
}

/** Equal cells in rows. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({ columnCount, maxColumnCount = Infinity, children }: GridProps) {
  const shownColumnCount = Math.min(useColumnCount(columnCount), maxColumnCount);
  // Rounding down keeps the last cell of a row from wrapping.
  const widthPercent = Math.floor(10_000 / shownColumnCount) / 100;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.cell, { width: `${widthPercent}%` }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
