import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { createObservable } from '../../domain/observable';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { listStrings } from './isolateChildren';
import { useObservedValue } from './useObservable';
import { useTextScale } from './useTextScale';

const MIN_COLUMN_WIDTH = 68;
/** The column width that each character of a plain header needs, to wrap in about five lines. */
const WIDTH_PER_HEADER_CHARACTER = 1.6;
const CHARACTER_WIDTH = 7.5;

interface TableProps {
  /** The first row is the header. */
  rows: readonly (readonly ReactNode[])[];
}

/** A column is as wide as its longest word, and longer cells take more of the remaining width. */
function computeColumnStyle(cells: ReactNode[], textScale: number): ViewStyle {
  const [header = '', ...texts] = cells.map(cell => listStrings(cell).join(''));
  const wordLengths = [header, ...texts]
    .flatMap(text => text.split(/[ -]/))
    .map(word => word.length);
  return {
    flexBasis: Math.max(...wordLengths) * CHARACTER_WIDTH * textScale,
    flexGrow: Math.max(header.length / 3, ...texts.map(text => text.length)),
    flexShrink: 1,
  };
}

/** Where the columns do not fit, each row becomes a list of headers and values. */
export function Table({ rows }: TableProps) {
  const styles = useStyles();
  const [measuredWidth] = useState(() => createObservable(Infinity));
  const textScale = useTextScale();
  const [header = [], ...bodyRows] = rows;
  const minWidth = header
    .map(cell => (typeof cell === 'string' ? cell.length * WIDTH_PER_HEADER_CHARACTER : 0))
    .reduce((total, headerWidth) => total + Math.max(MIN_COLUMN_WIDTH, headerWidth), 0);
  const isStacked = useObservedValue(measuredWidth, width => width < minWidth * textScale);
  const columnStyles = header.map((_, index) =>
    computeColumnStyle(
      rows.map(row => row[index]),
      textScale,
    ),
  );

  function recordWidth({ nativeEvent }: LayoutChangeEvent) {
    // A screen that is covered by another can report a width of 0.
    if (nativeEvent.layout.width > 0) measuredWidth.set(nativeEvent.layout.width);
  }

  return (
    <View role="table" onLayout={recordWidth} style={styles.table}>
      {(isStacked ? bodyRows : rows).map((row, rowIndex) => {
        const isHeader = row === header;
        return (
          <View
            key={rowIndex}
            role="row"
            style={[
              styles.row,
              !isStacked && styles.columns,
              rowIndex > 0 && styles.divider,
              isHeader && styles.header,
            ]}
          >
            {row.map((cell, columnIndex) => (
              <View
                key={columnIndex}
                role={isHeader ? 'columnheader' : 'cell'}
                style={!isStacked && columnStyles[columnIndex]}
              >
                {isStacked && (
                  <AppText variant="micro" color="muted">
                    {header[columnIndex]}
                  </AppText>
                )}
                <AppText
                  variant="caption"
                  weight={isHeader || columnIndex === 0 ? 'semibold' : 'regular'}
                  color={isHeader ? 'primary' : 'text'}
                >
                  {cell}
                </AppText>
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.page,
  },
  row: { gap: SPACING.sm, paddingHorizontal: 10, paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  header: { backgroundColor: colors.tint },
}));
