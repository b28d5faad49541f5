import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/metrics';
import { useIsTextLarge } from './useTextScale';

const GAP = SPACING.md;

interface GridProps {
  /** The columns on a phone. A tablet has one more, and large text one fewer. */
  columnCount?: number;
  children: ReactNode;
}

/** Equal cells in rows. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({ columnCount = 2, children }: GridProps) {
  const isTablet = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const isTextLarge = useIsTextLarge();
  const shownColumnCount = Math.max(1, columnCount + Number(isTablet) - Number(isTextLarge));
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
