import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Each repeat of an animation loses up to a frame, which would slow a 500 ms period by 3%. */
const PERIODS_PER_REPEAT = 1000;

/** Returns the elapsed time on the UI thread. Modulo `periodMs`, it is the phase of the rhythm. */
export function useRhythmClock(periodMs: number, isRunning: boolean): SharedValue<number> {
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    elapsedMs.set(0);
    if (!isRunning) return undefined;
    const duration = periodMs * PERIODS_PER_REPEAT;
    // The caller follows Reduce Motion through `isRunning`; Reanimated reads it only at launch.
    const reduceMotion = ReduceMotion.Never;
    const timing = withTiming(duration, { duration, easing: Easing.linear, reduceMotion });
    elapsedMs.set(withRepeat(timing, -1, false, undefined, reduceMotion));
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, periodMs, isRunning]);

  return elapsedMs;
}
