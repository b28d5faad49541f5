import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../../styles/metrics';

interface ReadoutRowProps {
  symbol: ReactNode;
  caption: string;
  children: ReactNode;
}

/** The first row of a map's readout: the value at the selected position. */
export function ReadoutRow({ symbol, caption, children }: ReadoutRowProps) {
  return (
    <View accessible style={layout.tightRow}>
      <View style={styles.symbol}>{symbol}</View>
      <View style={layout.fill}>
        {children}
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
