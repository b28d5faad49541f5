import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from './GradientProps';

export function DeviceGradient(props: GradientProps) {
  return <LinearGradient {...props} />;
}
