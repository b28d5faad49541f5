import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Counts from 0 to `durationMs` on the UI thread while `isPlaying`, and is 0 otherwise. */
export function useElapsedMs(isPlaying: boolean, durationMs: number): SharedValue<number> {
  const elapsedMs = useSharedValue(0);
  useEffect(() => {
    if (!isPlaying) return undefined;
    // This is a clock. Under Reduce Motion it would jump to the end, and the lamp would send nothing.
    const config = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    elapsedMs.set(withTiming(durationMs, config));
    return () => elapsedMs.set(0);
  }, [isPlaying, durationMs, elapsedMs]);
  return elapsedMs;
}
