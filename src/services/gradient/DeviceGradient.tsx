import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from './GradientProps';

const HORIZONTAL_AXIS = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

export function DeviceGradient({ isHorizontal, ...props }: GradientProps) {
  return <LinearGradient {...(isHorizontal && HORIZONTAL_AXIS)} {...props} />;
}
