import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { getItemAt } from '../../../../domain/arrays';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

const MAX_FULL_SIZE_COLUMN_COUNT = 5;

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

/** A dense table of figures. Unlike `Table`, it keeps its columns at every width. */
export function AlmanacTable({ columns, rows, highlightedRowIndex }: AlmanacTableProps) {
  const styles = useStyles();
  const valueVariant = columns.length > MAX_FULL_SIZE_COLUMN_COUNT ? 'micro' : 'label';
  const describeRow = ({ heading, values }: AlmanacRow) =>
    [heading, ...values]
      .map((text, index) => `${getItemAt(columns, index).title} ${text}`)
      .join(', ');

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
      {rows.map((row, rowIndex) => {
        const isHighlighted = rowIndex === highlightedRowIndex;
        return (
          <View
            key={row.heading}
            accessible
            aria-label={describeRow(row)}
            style={[
              styles.row,
              rowIndex % 2 === 1 && styles.striped,
              isHighlighted && styles.highlighted,
            ]}
          >
            <View style={{ flex: getItemAt(columns, 0).flex }}>
              <AppText variant="label" color="primary" isCompact>
                {row.heading}
              </AppText>
              {row.subheading !== undefined && (
                <AppText variant="micro" color="muted" isCompact>
                  {row.subheading}
                </AppText>
              )}
            </View>
            {row.values.map((value, index) => (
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
