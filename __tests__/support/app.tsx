import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { BATCH_INTERVAL_MS } from '../../src/components/common/useMountedRange';
import { removeDirectionalControls } from '../../src/domain/text/digits';
import { openAppStore } from '../../src/store/openAppStore';
import { updatePreferences } from '../../src/store/preferences/preferencesSlice';
import { createTestServices } from './createTestServices';

const TRANSITION_MS = 600;

/** Advances the fake clock that every screen test runs on. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app as it starts, with whatever `services.storage` holds. */
export async function renderApp(services, storePromise = openAppStore(services)) {
  render(<App services={services} storePromise={storePromise} />);
  await advanceTime(TRANSITION_MS);
  return { services, store: await storePromise };
}

/** Renders the app on the Study tab, past the welcome page. */
export async function launchApp(serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  const storePromise = openAppStore(services);
  (await storePromise).dispatch(updatePreferences({ hasSeenWelcome: true }));
  return renderApp(services, storePromise);
}

/** Kills the app and starts it again, with only its storage carried over. */
export function restartApp({ services }, serviceOverrides = {}) {
  screen.unmount();
  // clearAllTimers also rewinds the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  return renderApp(createTestServices({ storage: services.storage, ...serviceOverrides }));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(TRANSITION_MS);
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

/** Finds text while ignoring the direction marks that the app adds in Arabic. */
export function getByArabicText(text) {
  const normalizer = shownText => removeDirectionalControls(shownText).replaceAll('\u00a0', ' ');
  return screen.getByText(text, { normalizer });
}

/** Presses one of the rows at the foot of Study home, which mount after its first viewport. */
export async function pressStudyHomeRow(name) {
  await advanceTime(BATCH_INTERVAL_MS);
  await pressButton(name);
}
