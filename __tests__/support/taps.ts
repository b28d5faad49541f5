import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './app';

const TAP_INTERVAL_MS = 160;
const TRANSITION_MS = 600;
const TIME_ORIGIN_STEP_MS = 1e12;

// The fake clock restarts with each test, but the timestamps of touches never decrease.
let timeOriginMs = 0;
beforeEach(() => {
  timeOriginMs += TIME_ORIGIN_STEP_MS;
});

/** Returns the event of a touch that occurs now. All touches have one position by default. */
export function createTouchEvent(overrides = {}) {
  const timestamp = timeOriginMs + performance.now();
  return { nativeEvent: { pageX: 200, pageY: 600, timestamp, ...overrides } };
}

/** Presses `element` with a finger, and waits only as long as between the taps of a double tap. */
export async function tapElement(element, overrides = {}) {
  fireEvent.press(element, createTouchEvent(overrides));
  await advanceTime(TAP_INTERVAL_MS);
}

export function tapButton(name, overrides = {}) {
  return tapElement(screen.getByRole('button', { name }), overrides);
}

/** Jest has no layout, so the caller names the control that appears under the second tap. */
export async function doubleTapButton(firstName, secondName = firstName) {
  await tapButton(firstName);
  await tapButton(secondName);
  await advanceTime(TRANSITION_MS);
}
