import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { TideDay } from '../../../../domain/tides/tideDay';
import type { SceneScale } from './sceneScale';

interface DayLayerProps {
  day: TideDay;
  cursorMs: SharedValue<number>;
  scale: SceneScale;
  children: ReactNode;
}

/** Slides one day's children under the cursor, on the UI thread. */
export function DayLayer({ day: { startMs, endMs }, cursorMs, scale, children }: DayLayerProps) {
  const { cursorX, unitsPerMs, height } = scale;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cursorX + (startMs - cursorMs.get()) * unitsPerMs }],
  }));
  const width = (endMs - startMs) * unitsPerMs;
  return (
    <Animated.View style={[styles.layer, { width, height }, scrollStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
