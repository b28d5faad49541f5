import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { TimeInterval } from '../../domain/sounds/timeInterval';
import { LAMP_COLOR } from '../../styles/soundColors';
import { useTheme } from '../../styles/theme';
import { useElapsedMs } from '../common/useElapsedMs';
import { useSvgId } from '../diagrams/useSvgId';

const VIEW_BOX = '-50 -50 100 100';
const LENS_RADIUS = 28;
const LENS_RING_RADII = [7, 14, 21, LENS_RADIUS];

interface SignalLampProps {
  label: string;
  size: number;
  flashes: readonly TimeInterval[];
  durationMs: number;
  isPlaying: boolean;
}

export function SignalLamp({ label, size, flashes, durationMs, isPlaying }: SignalLampProps) {
  const frameColor = useTheme().colors.onSlateMuted;
  const haloId = useSvgId();
  const elapsedMs = useElapsedMs(isPlaying, durationMs);
  const lightStyle = useAnimatedStyle(() => {
    const timeMs = elapsedMs.get();
    return {
      opacity: flashes.some(flash => timeMs >= flash.startMs && timeMs < flash.endMs) ? 1 : 0,
    };
  });
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle r={LENS_RADIUS + 5} fill="none" stroke={frameColor} strokeWidth={3} opacity={0.6} />
        {LENS_RING_RADII.map(radius => (
          <Circle key={radius} r={radius} fill={frameColor} opacity={0.08} />
        ))}
      </Svg>
      <Animated.View testID="lamp-light" style={[StyleSheet.absoluteFill, lightStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Defs>
            <RadialGradient id={haloId}>
              <Stop offset={0.5} stopColor={LAMP_COLOR} stopOpacity={0.7} />
              <Stop offset={1} stopColor={LAMP_COLOR} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={50} fill={`url(#${haloId})`} />
          <Circle r={LENS_RADIUS} fill={LAMP_COLOR} />
        </Svg>
      </Animated.View>
    </View>
  );
}
