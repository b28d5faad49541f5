import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  GestureDetector,
  type PanGestureConfig,
  type TapGestureConfig,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { useGestureGuard } from '../../../../components/common/tapGuard';
import { useIsMotionReduced } from '../../../../components/common/useIsMotionReduced';
import { MINUTE_MS } from '../../../../domain/time';
import { containsTime, type TimeRange } from '../../../../domain/timeZones';
import { useTheme } from '../../../../styles/theme';
import type { SceneScale } from './sceneScale';

const DRAG_THRESHOLD = 4;
const TAP_TOLERANCE = 8;
/** A hard fling travels about two days. */
const DECELERATION = 0.995;

interface TimeScrollViewProps {
  /** The selected time. */
  timeMs: number;
  /** The time under the cursor, which a scroll moves on the UI thread. */
  cursorMs: SharedValue<number>;
  /** The day of `timeMs`. A scroll that leaves it selects a time without waiting for its end. */
  day: TimeRange;
  limits: TimeRange;
  scale: SceneScale;
  /** False until the first call of `onScrollStart`. */
  hasScrolled: boolean;
  onScrollStart(): void;
  /** Follows `cursorMs` by the minute during a scroll, and then receives null. */
  onScrollTime(timeMs: number | null): void;
  /** Called on a tap, and at the start and the end of a scroll. */
  onSelectTime(timeMs: number): void;
  children: ReactNode;
}

function roundToMinute(timeMs: number): number {
  'worklet';
  return Math.round(timeMs / MINUTE_MS) * MINUTE_MS;
}

interface ScrollFollowerProps {
  cursorMs: SharedValue<number>;
  isScrolling: SharedValue<boolean>;
  onChange(minuteMs: number | null): void;
}

function ScrollFollower({ cursorMs, isScrolling, onChange }: ScrollFollowerProps) {
  useAnimatedReaction(
    () => (isScrolling.get() ? roundToMinute(cursorMs.get()) : null),
    (minuteMs, previousMs) => {
      if (minuteMs !== previousMs) scheduleOnRN(onChange, minuteMs);
    },
  );
  return null;
}

/** The scene's canvas. A drag on it scrolls time under the cursor. */
export function TimeScrollView(props: TimeScrollViewProps) {
  const { timeMs, cursorMs, day, limits, scale, hasScrolled, children } = props;
  const { onScrollStart, onScrollTime, onSelectTime } = props;
  const isScrolling = useSharedValue(false);
  const reportedMsRef = useRef<number | null>(null);
  const { touchProps, acceptTouch } = useGestureGuard();
  const isMotionReduced = useIsMotionReduced();
  const backgroundColor = useTheme().colors.page;
  const { width, height, unitsPerMs, cursorX } = scale;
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
      onSelectTime(minuteMs);
    },
    [onSelectTime],
  );

  const followScroll = useCallback(
    (minuteMs: number | null) => {
      onScrollTime(minuteMs);
      if (minuteMs !== null && !containsTime(day, minuteMs)) reportTime(minuteMs);
    },
    [day, onScrollTime, reportTime],
  );

  const startScroll = useCallback(
    (minuteMs: number) => {
      onScrollStart();
      // Stops following the present, whose next minute would end the scroll.
      reportTime(minuteMs);
    },
    [onScrollStart, reportTime],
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
          scheduleOnRN(startScroll, roundToMinute(cursorMs.get()));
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
      startScroll,
      unitsPerMs,
    ],
  );
  const gesture = useCompetingGestures(usePanGesture(configs.pan), useTapGesture(configs.tap));
  return (
    <GestureDetector gesture={gesture}>
      {/* On Android, Gesture Handler ignores touches on a view that has no background. */}
      <LeftToRight
        collapsable={false}
        style={[styles.canvas, { width, height, backgroundColor }]}
        {...touchProps}
      >
        {children}
        {hasScrolled && <ScrollFollower {...{ cursorMs, isScrolling }} onChange={followScroll} />}
      </LeftToRight>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
});
