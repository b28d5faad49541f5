import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';

const MARKER_WIDTH = 22;

/** A bulleted or numbered list with hanging markers. */
export function ItemList({ isOrdered, items }: { isOrdered: boolean; items: ReactNode[] }) {
  const markerStyle = { minWidth: MARKER_WIDTH * useTextScale() };
  return (
    <View role="list" style={layout.tightColumn}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <AppText variant="reading" weight="bold" color="primary" isCentered style={markerStyle}>
            {isOrdered ? index + 1 : '•'}
          </AppText>
          <AppText variant="reading" style={layout.fill}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.sm },
});
