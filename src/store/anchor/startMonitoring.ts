import {
  applyFix,
  createMonitor,
  evaluateMonitor,
  silenceMonitor,
  type AnchorMonitor,
} from '../../domain/anchor/anchorMonitor';
import { classifyFix } from '../../domain/anchor/anchorWatch';
import { extendTrack } from '../../domain/anchor/swingTrack';
import type { Fix } from '../../domain/location/fix';
import { SECOND_MS } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { selectArmedWatch } from './anchorSelectors';
import { raiseAlarm, silenceAlarm } from './anchorSlice';
import { setSwing } from './liveAnchorSlice';

const EVALUATION_INTERVAL_MS = SECOND_MS;

/**
 * Drives the state machine until the returned function is called. It uses `performance.now`, which
 * does not move when the phone is set to ship's time.
 */
export function startMonitoring(store: AppStore, { locationTracker }: Services): () => void {
  const getAlarmCause = () => selectArmedWatch(store.getState())?.alarmCause ?? null;
  let monitor = createMonitor(getAlarmCause(), performance.now());

  function updateMonitor(nextMonitor: AnchorMonitor): void {
    monitor = nextMonitor;
    const { alarmCause } = monitor;
    if (alarmCause && alarmCause !== getAlarmCause()) store.dispatch(raiseAlarm(alarmCause));
  }

  function handleFix(fix: Fix): void {
    const watch = selectArmedWatch(store.getState());
    if (!watch) return;
    const fixClass = classifyFix(watch, fix);
    updateMonitor(applyFix(monitor, fixClass, performance.now()));
    if (fixClass === 'weak') return;
    const track = extendTrack(store.getState().liveAnchor.swing.track, watch, fix);
    store.dispatch(setSwing({ lastUsableFix: fix, track }));
  }

  const unsubscribe = locationTracker.subscribe({ onFix: handleFix });
  // Only a timer can detect that no fix arrives at all.
  const timer = setInterval(
    () => updateMonitor(evaluateMonitor(monitor, performance.now())),
    EVALUATION_INTERVAL_MS,
  );
  const stopListening = store.startListening({
    actionCreator: silenceAlarm,
    effect: () => updateMonitor(silenceMonitor(monitor, performance.now())),
  });
  const { fix: currentFix } = locationTracker.getSnapshot();
  if (currentFix) handleFix(currentFix);

  return () => {
    unsubscribe();
    clearInterval(timer);
    stopListening();
  };
}
