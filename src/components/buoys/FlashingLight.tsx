import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Flash } from '../../domain/buoys/buoy';
import { FLASH_COLORS } from '../../styles/markColors';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../diagrams/SignalScene';
import { useSvgId } from '../diagrams/useSvgId';

const LANTERN_Y = 54;
const REFLECTION_PATH = 'M-3 99h6M-6 102.5h11M-4 106h10M-8 109.5h14M-4 113h9';

interface FlashingLightProps {
  color: Flash['color'];
  /** The flashes of this colour. */
  flashes: Flash[];
  periodMs: number;
  elapsedMs: SharedValue<number>;
}

/** A light with its halo and reflection, as a layer over a `SignalScene`. */
export function FlashingLight({ color, flashes, periodMs, elapsedMs }: FlashingLightProps) {
  const haloId = useSvgId();
  const fill = FLASH_COLORS[color];
  const flashStyle = useAnimatedStyle(() => {
    const phaseMs = elapsedMs.get() % periodMs;
    const isLit = flashes.some(
      ({ startMs, durationMs }) => phaseMs >= startMs && phaseMs < startMs + durationMs,
    );
    return { opacity: isLit ? 1 : 0 };
  });
  return (
    <Animated.View testID={`flash-${color}`} style={[StyleSheet.absoluteFill, flashStyle]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-SCENE_WIDTH / 2} 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Defs>
          <RadialGradient id={haloId}>
            <Stop offset={0} stopColor={fill} stopOpacity={0.9} />
            <Stop offset={0.35} stopColor={fill} stopOpacity={0.3} />
            <Stop offset={1} stopColor={fill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cy={LANTERN_Y} r={24} fill={`url(#${haloId})`} />
        <Circle cy={LANTERN_Y} r={3.6} fill={fill} />
        <Path
          d={REFLECTION_PATH}
          stroke={fill}
          strokeWidth={1.2}
          strokeLinecap="round"
          opacity={0.4}
        />
      </Svg>
    </Animated.View>
  );
}
