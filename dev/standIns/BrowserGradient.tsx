import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/services/gradient/GradientProps';

export function BrowserGradient(props: GradientProps) {
  const { colors, locations, isHorizontal, style, children } = props;
  const stops = colors.map((color, index) =>
    locations ? `${color} ${100 * (locations[index] ?? 1)}%` : color,
  );
  const backgroundImage = `linear-gradient(to ${isHorizontal ? 'right' : 'bottom'}, ${stops.join(', ')})`;
  return <View style={[style, { backgroundImage } as ViewStyle]}>{children}</View>;
}
