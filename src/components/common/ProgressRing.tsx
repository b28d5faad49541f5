import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { buildGaugePath } from '../diagrams/polarGeometry';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color?: ColorName;
  /** The value as text, shown in the centre. */
  children: ReactNode;
}

export function ProgressRing({ fraction, size, color = 'primary', children }: ProgressRingProps) {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size / 12);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const trackStyle = { borderWidth: strokeWidth, borderColor: colors.track };
  return (
    <View style={[layout.centered, styles.track, trackStyle, { width: size, height: size }]}>
      {fraction > 0 && (
        <Svg width={size} height={size} style={styles.arc}>
          <Path
            d={buildGaugePath({ x: center, y: center }, radius)}
            fill="none"
            stroke={colors[color]}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
          />
        </Svg>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.round },
  arc: { position: 'absolute' },
});
