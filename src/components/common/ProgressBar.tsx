import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. The bar is decorative, so state the value in text beside it. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'track',
}: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.round },
});
