import { createFakeWatchRuntime } from '../../dev/standIns/fakeWatchRuntime';
import { computeDestination } from '../../src/domain/geodesy/greatCircle';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { armWatch } from '../../src/store/anchor/anchorSlice';
import { openAppStore } from '../../src/store/openAppStore';
import { createTestServices } from './createTestServices';

export const ANCHOR_CIRCLE = { lat: 25.35, lon: 55.1, radiusM: 50 };

/** Delivers fixes east of the anchor. No time passes, so no timer runs. */
export function emitFixes({ location }, distanceM, { fixCount = 1, accuracyM = 5 } = {}) {
  const position = computeDestination(ANCHOR_CIRCLE, 90, distanceM);
  for (let index = 0; index < fixCount; index++) location.emitFix({ ...position, accuracyM });
}

/** Delivers one fix a second. */
export async function holdPosition(services, distanceM, durationMs, options) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
    emitFixes(services, distanceM, options);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }
}

/** Passes `durationMs` with the processor asleep, so no timer runs. */
export function suspendProcess({ watchRuntime }, durationMs) {
  watchRuntime.state.sleepDurationMs += durationMs;
  jest.setSystemTime(Date.now() + durationMs);
}

/** Kills the app and starts it after `delayMs`. Storage and the watchdog are carried over. */
export async function restartStore(
  { storage, watchRuntime },
  { delayMs = 10 * MINUTE_MS, ...serviceOverrides } = {},
) {
  const restartMs = Date.now() + delayMs;
  jest.clearAllTimers();
  jest.setSystemTime(restartMs);
  const services = createTestServices({
    storage,
    watchRuntime: createFakeWatchRuntime({ watchdog: watchRuntime.state.watchdog }),
    ...serviceOverrides,
  });
  const store = await openAppStore(services);
  await jest.advanceTimersByTimeAsync(0);
  return { services, store };
}

/** Arms a watch without rendering anything. */
export async function openArmedStore(serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  const store = await openAppStore(services);
  store.dispatch(armWatch(ANCHOR_CIRCLE));
  await jest.advanceTimersByTimeAsync(0);
  return { services, store };
}

export async function dragAnchor(services) {
  emitFixes(services, 80, { fixCount: 3 });
  await jest.advanceTimersByTimeAsync(0);
}
