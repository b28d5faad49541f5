// A tap often replaces what is under the finger, so the second tap of a double tap would press a
// control that the user has not seen. Every control passes its taps through this module.
import { useMemo, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** From release to release: Android's 300 ms between two taps, and the duration of the second. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** In points. Less than `MIN_TOUCH_SIZE`, so that a tap on a neighbouring control is accepted. */
const DOUBLE_TAP_RADIUS = 36;

interface Tap {
  x: number;
  y: number;
  /** The system's monotonic time of the touch, which a busy JavaScript thread does not delay. */
  timestampMs: number;
  isRepeatable: boolean;
}

/** Shared by all controls, since the two taps can land on different screens or modals. */
let lastAcceptedTap: Tap | undefined;

/** Returns undefined for a press by a keyboard or a screen reader, which has no position. */
function readTap(event: GestureResponderEvent | undefined, isRepeatable: boolean): Tap | undefined {
  if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) return undefined;
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { x: pageX, y: pageY, timestampMs: timestamp, isRepeatable };
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  const intervalMs = second.timestampMs - first.timestampMs;
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return intervalMs >= 0 && intervalMs < DOUBLE_TAP_TIMEOUT_MS && distance <= DOUBLE_TAP_RADIUS;
}

/** A rejected tap does not extend the timeout, so that continued tapping never locks a control. */
function acceptTap(tap: Tap | undefined): boolean {
  if (!tap) return true;
  const isRepetition = tap.isRepeatable && lastAcceptedTap?.isRepeatable;
  if (lastAcceptedTap && !isRepetition && isDoubleTap(lastAcceptedTap, tap)) return false;
  lastAcceptedTap = tap;
  return true;
}

/**
 * Returns a handler that calls `onPress` except for the second tap of a double tap. With
 * `isRepeatable`, that tap counts too if the first was also on a repeatable control.
 */
export function guardPress<Args extends [event?: GestureResponderEvent]>(
  onPress: (...args: Args) => void,
  isRepeatable = false,
): (...args: Args) => void {
  return (...args) => {
    if (acceptTap(readTap(args[0], isRepeatable))) onPress(...args);
  };
}

interface GestureGuard {
  /** For a view that contains the gesture's surface. They record the start of each touch. */
  touchProps: Pick<ViewProps, 'onStartShouldSetResponderCapture'>;
  /** Returns false if the latest touch is the second tap of a double tap on another control. */
  acceptTouch(): boolean;
}

/** Guards a tap gesture or a native control, whose events carry no timestamp. It is repeatable. */
export function useGestureGuard(): GestureGuard {
  const latestTapRef = useRef<Tap>(undefined);
  return useMemo(
    () => ({
      touchProps: {
        onStartShouldSetResponderCapture(event) {
          latestTapRef.current = readTap(event, true);
          return false;
        },
      },
      acceptTouch: () => acceptTap(latestTapRef.current),
    }),
    [],
  );
}
