import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  type PanGestureConfig,
  type TapGestureConfig,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useGestureGuard } from '../../../../components/common/tapGuard';
import { useIsMotionReduced } from '../../../../components/common/useIsMotionReduced';
import { MINUTE_MS } from '../../../../domain/time';
import { containsTime, type TimeRange } from '../../../../domain/timeZones';
import type { SceneScale } from './sceneScale';

const DRAG_THRESHOLD = 4;
const TAP_TOLERANCE = 8;
/** A hard fling travels about two days. */
const DECELERATION = 0.995;

interface TimeScrollOptions {
  timeMs: number;
  /** The day of `timeMs`. A scroll that leaves it selects a time without waiting for its end. */
  day: TimeRange;
  limits: TimeRange;
  scale: SceneScale;
  onSelectTime(timeMs: number): void;
}

function roundToMinute(timeMs: number): number {
  'worklet';
  return Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
}

/**
 * Scrolls time under the cursor. `cursorMs` moves on the UI thread, and `shownMs` follows it by the
 * minute. Only the caller renders during a scroll: `onSelectTime` is called at its end.
 */
export function useTimeScroll({ timeMs, day, limits, scale, onSelectTime }: TimeScrollOptions) {
  const cursorMs = useSharedValue(timeMs);
  const isScrolling = useSharedValue(false);
  const [scrolledMs, setScrolledMs] = useState<number | null>(null);
  const [hasScrolled, setHasScrolled] = useState(false);
  const reportedMsRef = useRef<number | null>(null);
  const { touchProps, acceptTouch } = useGestureGuard();
  const isMotionReduced = useIsMotionReduced();
  const { unitsPerMs, cursorX } = scale;
  const minMs = limits.startMs;
  const maxMs = limits.endMs - MINUTE_MS;

  // A time that the scroll did not report itself ends the scroll.
  useEffect(() => {
    if (timeMs === reportedMsRef.current) return;
    reportedMsRef.current = null;
    isScrolling.set(false);
    cursorMs.set(timeMs);
  }, [cursorMs, isScrolling, timeMs]);

  const reportTime = useCallback(
    (minuteMs: number) => {
      reportedMsRef.current = minuteMs;
      setHasScrolled(true);
      onSelectTime(minuteMs);
    },
    [onSelectTime],
  );

  const followScroll = useCallback(
    (minuteMs: number | null) => {
      setScrolledMs(minuteMs);
      if (minuteMs !== null && !containsTime(day, minuteMs)) reportTime(minuteMs);
    },
    [day, reportTime],
  );

  useAnimatedReaction(
    () => (isScrolling.get() ? roundToMinute(cursorMs.get()) : null),
    (minuteMs, previousMs) => {
      if (minuteMs !== previousMs) scheduleOnRN(followScroll, minuteMs);
    },
  );

  // Stable configurations keep each move from reconfiguring the native handlers.
  const configs = useMemo(
    (): { pan: PanGestureConfig; tap: TapGestureConfig } => ({
      pan: {
        activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
        onActivate: () => {
          'worklet';
          cancelAnimation(cursorMs);
          isScrolling.set(true);
          // Stops following the present, whose next minute would end the scroll.
          scheduleOnRN(reportTime, roundToMinute(cursorMs.get()));
        },
        onUpdate: ({ changeX }: { changeX: number }) => {
          'worklet';
          cursorMs.set(clamp(cursorMs.get() - changeX / unitsPerMs, minMs, maxMs));
        },
        onDeactivate: ({ velocityX }) => {
          'worklet';
          const velocity = isMotionReduced ? 0 : -velocityX;
          cursorMs.set(
            withDecay(
              {
                velocity,
                velocityFactor: 1 / unitsPerMs,
                deceleration: DECELERATION,
                clamp: [minMs, maxMs],
              },
              isFinished => {
                if (!isFinished) return;
                scheduleOnRN(reportTime, roundToMinute(cursorMs.get()));
                isScrolling.set(false);
              },
            ),
          );
        },
      },
      tap: {
        disableReanimated: true,
        maxDistance: TAP_TOLERANCE,
        onActivate: ({ x }) => {
          const tappedMs = cursorMs.get() + (x - cursorX) / unitsPerMs;
          if (acceptTouch()) onSelectTime(roundToMinute(clamp(tappedMs, minMs, maxMs)));
        },
      },
    }),
    [
      acceptTouch,
      cursorMs,
      cursorX,
      isMotionReduced,
      isScrolling,
      maxMs,
      minMs,
      onSelectTime,
      reportTime,
      unitsPerMs,
    ],
  );
  const gesture = useCompetingGestures(usePanGesture(configs.pan), useTapGesture(configs.tap));
  return { cursorMs, shownMs: scrolledMs ?? timeMs, hasScrolled, gesture, touchProps };
}
