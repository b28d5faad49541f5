import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { getItemAt } from '../../../../domain/arrays';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

const MAX_FULL_SIZE_COLUMN_COUNT = 5;
/** With its share of the controls above the table. */
const ROW_HEIGHT = 58;

export interface AlmanacColumn {
  title: string;
  flex: number;
}

interface AlmanacRow {
  heading: string;
  subheading?: string;
  values: string[];
}

interface AlmanacTableProps {
  /** The first column holds each row's heading. Widths are proportional to `flex`. */
  columns: AlmanacColumn[];
  rows: AlmanacRow[];
  highlightedRowIndex?: number;
}

interface TableRowProps {
  row: AlmanacRow;
  columns: AlmanacColumn[];
  isStriped: boolean;
  isHighlighted: boolean;
}

function TableRow({ row, columns, isStriped, isHighlighted }: TableRowProps) {
  const styles = useStyles();
  const { heading, subheading, values } = row;
  const valueVariant = columns.length > MAX_FULL_SIZE_COLUMN_COUNT ? 'micro' : 'label';
  const cellLabels = [heading, ...values].map(
    (text, index) => `${getItemAt(columns, index).title} ${text}`,
  );
  return (
    <View
      accessible
      aria-label={cellLabels.join(', ')}
      style={[styles.row, isStriped && styles.striped, isHighlighted && styles.highlighted]}
    >
      <View style={{ flex: getItemAt(columns, 0).flex }}>
        <AppText variant="label" color="primary" isCompact>
          {heading}
        </AppText>
        {subheading !== undefined && (
          <AppText variant="micro" color="muted" isCompact>
            {subheading}
          </AppText>
        )}
      </View>
      {values.map((value, index) => (
        <AppText
          key={index}
          variant={valueVariant}
          weight={isHighlighted ? 'bold' : 'regular'}
          isCentered
          isCompact
          style={{ flex: getItemAt(columns, index + 1).flex }}
        >
          {value}
        </AppText>
      ))}
    </View>
  );
}

/** A dense table of figures. Unlike `Table`, it keeps its columns at every width. */
export function AlmanacTable({ columns, rows, highlightedRowIndex }: AlmanacTableProps) {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {columns.map(({ title, flex }, index) => (
          <AppText
            key={title}
            variant="label"
            color="onSlate"
            isCentered={index > 0}
            isCompact
            style={{ flex }}
          >
            {title}
          </AppText>
        ))}
      </View>
      <BlockList blockHeight={ROW_HEIGHT}>
        {rows.map((row, rowIndex) => (
          <TableRow
            key={row.heading}
            row={row}
            columns={columns}
            isStriped={rowIndex % 2 === 1}
            isHighlighted={rowIndex === highlightedRowIndex}
          />
        ))}
      </BlockList>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  header: { backgroundColor: colors.slate },
  striped: { backgroundColor: colors.card },
  highlighted: { backgroundColor: colors.tint },
}));
