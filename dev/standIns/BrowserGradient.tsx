import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/services/gradient/GradientProps';

export function BrowserGradient({ colors, style, children }: GradientProps) {
  const gradientStyle = { backgroundImage: `linear-gradient(${colors.join(', ')})` } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}
