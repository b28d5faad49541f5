import { MIN_CLOCK_SHIFT_MS } from '../../domain/clockReading';
import { isReckoningSuperseded } from '../../domain/location/deadReckoning';
import type { ObservedFix } from '../../domain/location/observedFix';
import { createObservedFix, resolveReceiverFix } from '../../domain/location/ownFix';
import { MINUTE_MS } from '../../domain/time';
import type { Services } from '../../services/Services';
import { applyClockShift } from '../clock/clockSlice';
import type { AppStore } from '../createAppStore';
import { saveGoodFix } from './ownPositionSlice';
import { chooseGpsPosition } from './positionChoiceSlice';
import { readOwnFixInputs } from './readOwnFix';
import { endReckoning } from './reckoningActions';
import { startInterferenceMonitor } from './startInterferenceMonitor';

/** Limits the writes while fixes arrive. The last one before a loss is stored at once. */
const SAVE_INTERVAL_MS = MINUTE_MS;

/** Keeps the last good fix, and returns to the receivers when they can be trusted again. */
export function startPositionListeners(store: AppStore, services: Services): void {
  const readClockOffsetMs = () => Date.now() - services.watchRuntime.getMonotonicMs();
  let clockOffsetMs = readClockOffsetMs();
  let unsavedFix: ObservedFix | null = null;

  function saveLatestFix(): void {
    if (unsavedFix) store.dispatch(saveGoodFix(unsavedFix));
    unsavedFix = null;
  }

  /** Keeps the age of a fix and the run of the DR when the wall clock is set, in either direction. */
  function correctClockShift(): void {
    const shiftMs = Math.round(readClockOffsetMs() - clockOffsetMs);
    if (Math.abs(shiftMs) < MIN_CLOCK_SHIFT_MS) return;
    clockOffsetMs += shiftMs;
    saveLatestFix();
    store.dispatch(applyClockShift({ shiftMs }));
  }

  function handleReceiverChange(): void {
    correctClockShift();
    const state = store.getState();
    const fix = resolveReceiverFix(readOwnFixInputs(state, services));
    if (!fix || fix.isSuspect) {
      saveLatestFix();
      return;
    }
    const { lastGoodFix, reckoning } = state.ownPosition;
    unsavedFix = createObservedFix(fix);
    if (!lastGoodFix || Math.abs(fix.timeMs - lastGoodFix.timeMs) >= SAVE_INTERVAL_MS)
      saveLatestFix();
    if (reckoning && isReckoningSuperseded(reckoning, fix)) store.dispatch(endReckoning());
    if (state.positionChoice.source === 'fallback') store.dispatch(chooseGpsPosition());
  }

  // The monitor subscribes first, so that it has judged each fix before the fix is trusted here.
  startInterferenceMonitor(store, services);
  services.lifecycle.addChangeListener(correctClockShift);
  services.locationTracker.observe(handleReceiverChange);
  services.shipData.subscribe({ onChange: handleReceiverChange });
}
