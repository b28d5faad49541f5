import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

export function enableReduceMotion() {
  const subscriptions = AccessibilityInfo.addEventListener.mock.calls;
  act(() => {
    for (const [eventName, listener] of subscriptions) {
      if (eventName === 'reduceMotionChanged') listener(true);
    }
  });
}
