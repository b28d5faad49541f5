import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A number draws a still, which sends no worklet to the UI thread. */
export type SceneFrame = number | SharedValue<number>;

interface FrameViewProps<Frame> {
  frame: Frame;
  /** A worklet. */
  getStyle(frame: number): ViewStyle;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function MovingView({ frame, getStyle, style, children }: FrameViewProps<SharedValue<number>>) {
  const animatedStyle = useAnimatedStyle(() => getStyle(frame.get()));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

/** A view whose style follows `frame`. */
export function FrameView({ frame, ...props }: FrameViewProps<SceneFrame>) {
  if (typeof frame !== 'number') return <MovingView frame={frame} {...props} />;
  return <View style={[props.style, props.getStyle(frame)]}>{props.children}</View>;
}

interface FramePathProps<Frame> extends PathProps {
  frame: Frame;
  /** A worklet. */
  buildPath(frame: number): string;
}

function MovingPath({ frame, buildPath, ...pathProps }: FramePathProps<SharedValue<number>>) {
  const animatedProps = useAnimatedProps(() => ({ d: buildPath(frame.get()) }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}

/** An SVG path whose outline follows `frame`. */
export function FramePath({ frame, buildPath, ...pathProps }: FramePathProps<SceneFrame>) {
  if (typeof frame !== 'number') return <MovingPath {...{ frame, buildPath }} {...pathProps} />;
  return <Path d={buildPath(frame)} {...pathProps} />;
}
