import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';

interface ReadingRowProps {
  label: string;
  value: string;
}

/** A label and its value, as a row of a `ListGroup`. A long value wraps below the label. */
export function ReadingRow({ label, value }: ReadingRowProps) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="muted" style={layout.shrink}>
        {label}
      </AppText>
      <AppText weight="semibold" style={layout.shrink}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    padding: SPACING.md,
  },
});
