import { View } from 'react-native';
import type { LightColor } from '../../domain/lights/light';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { NAVIGATION_LIGHT_COLORS } from '../../styles/vesselColors';

const RING_WIDTH = 2;

/** A light's colour in a dark ring, which keeps white visible on a white page. */
export function LightSwatch({ color, size }: { color: LightColor; size: number }) {
  const ringStyle = {
    padding: RING_WIDTH,
    borderRadius: RADIUS.round,
    backgroundColor: useTheme().colors.slate,
  };
  const lampStyle = {
    width: size - 2 * RING_WIDTH,
    height: size - 2 * RING_WIDTH,
    borderRadius: RADIUS.round,
    backgroundColor: NAVIGATION_LIGHT_COLORS[color],
  };
  return (
    <View style={ringStyle}>
      <View style={lampStyle} />
    </View>
  );
}
