import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

export const FOCUSED_TAG = 42;
const KEY_ACTIONS = { down: 0, up: 1 };

/** Gives `view` the focus of an Android hardware keyboard, under `FOCUSED_TAG`. */
export function focusView(view, target = view) {
  fireEvent(view, 'focus', { target, currentTarget: view, nativeEvent: { target: FOCUSED_TAG } });
}

/** Presses and releases a key while the view `tag` has the focus. */
export function pressHardwareKey(eventType, tag = FOCUSED_TAG) {
  for (const eventKeyAction of Object.values(KEY_ACTIONS))
    act(() => DeviceEventEmitter.emit('onHWKeyEvent', { eventType, eventKeyAction, tag }));
}
