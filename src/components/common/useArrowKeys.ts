import { useEffect, useEffectEvent, useState } from 'react';
import { DeviceEventEmitter, type FocusEvent } from 'react-native';

/** Android's `KeyEvent.ACTION_DOWN`. It repeats while a key is held. */
const KEY_ACTION_DOWN = 0;
const DIRECTIONS_BY_KEY: Partial<Record<string, 1 | -1>> = { left: -1, right: 1 };

/** React Native emits this on Android, with the `tag` of the view that had the focus at the press. */
interface HardwareKeyEvent {
  eventType: string;
  eventKeyAction: number;
  tag?: number;
}

/**
 * Returns the props with which a focusable view takes the left and right keys of an Android hardware
 * keyboard. A view's own `onKeyDown` needs a native feature flag that React Native leaves off.
 */
export function useArrowKeys(onArrowKey: (direction: 1 | -1) => void) {
  const [focusedTag, setFocusedTag] = useState<number>();

  const handleKey = useEffectEvent(({ eventType, eventKeyAction, tag }: HardwareKeyEvent) => {
    const direction = DIRECTIONS_BY_KEY[eventType];
    if (direction && eventKeyAction === KEY_ACTION_DOWN && tag === focusedTag)
      onArrowKey(direction);
  });

  useEffect(() => {
    if (focusedTag === undefined) return undefined;
    const subscription = DeviceEventEmitter.addListener('onHWKeyEvent', handleKey);
    return () => subscription.remove();
  }, [focusedTag]);

  return {
    onFocus({ target, currentTarget, nativeEvent }: FocusEvent) {
      // The event bubbles, and a focused descendant such as a native slider handles its own keys.
      if (target === currentTarget) setFocusedTag(nativeEvent.target);
    },
    onBlur: () => setFocusedTag(undefined),
    // Otherwise these keys would also move the focus. Up, down and Tab still do.
    nextFocusLeft: focusedTag,
    nextFocusRight: focusedTag,
  };
}
