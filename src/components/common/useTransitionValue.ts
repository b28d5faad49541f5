import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsMotionReduced } from './useIsMotionReduced';

/**
 * Returns a value that eases to each `toValue` on the UI thread, for an opacity or a transform. It uses
 * React Native's `Animated`, so that the first screen does not load Reanimated.
 */
export function useTransitionValue(
  toValue: number,
  durationMs: number,
  initialValue?: number,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue ?? toValue));
  const previousToValueRef = useRef(initialValue ?? toValue);
  const duration = useIsMotionReduced() ? 0 : durationMs;

  useEffect(() => {
    if (previousToValueRef.current === toValue) return;
    previousToValueRef.current = toValue;
    const easing = Easing.out(Easing.quad);
    Animated.timing(value, { toValue, duration, easing, useNativeDriver: true }).start();
  }, [duration, toValue, value]);

  return value;
}
