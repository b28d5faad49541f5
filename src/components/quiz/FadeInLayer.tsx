import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useTransitionValue } from '../common/useTransitionValue';

/** Fills its parent, and fades in when mounted. */
export function FadeInLayer({ durationMs, children }: { durationMs: number; children: ReactNode }) {
  const opacity = useTransitionValue(1, durationMs, 0);
  return <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>{children}</Animated.View>;
}
