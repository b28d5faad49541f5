import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from './useEntranceProgress';

/** Fills its parent, and fades in when mounted. */
export function FadeInLayer({ durationMs, children }: { durationMs: number; children: ReactNode }) {
  const progress = useEntranceProgress(durationMs);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>{children}</Animated.View>;
}
