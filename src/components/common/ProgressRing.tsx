import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** The value as text, shown in the centre. */
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  color = 'primary',
  trackColor = 'track',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const strokeWidth = size / 12;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const ringProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[layout.centered, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ringProps} stroke={colors[trackColor]} />
        {fraction > 0 && (
          <Circle
            {...ringProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
