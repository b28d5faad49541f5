import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attribution } from '../../../../protocol/feeds/envelope';
import { MIN_TOUCH_SIZE, SPACING } from '../../../styles/metrics';
import { AttributionLink } from '../feeds/AttributionLink';

interface SourceRowProps {
  attribution: Attribution;
  /** The data's age or time window. */
  children: ReactNode;
}

/** The last row of a map's readout. */
export function SourceRow({ attribution, children }: SourceRowProps) {
  return (
    <View style={styles.row}>
      <View style={[styles.item, styles.age]}>{children}</View>
      <View style={styles.item}>
        <AttributionLink attribution={attribution} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  age: { paddingVertical: SPACING.xs },
  item: { maxWidth: '100%' },
});
