import {
  applyFix,
  createMonitor,
  evaluateMonitor,
  silenceMonitor,
  type AnchorMonitor,
} from '../../domain/anchor/anchorMonitor';
import { isCurrentFix } from '../../domain/anchor/anchorWatch';
import { createFixClassifier } from '../../domain/anchor/createFixClassifier';
import { extendTrack } from '../../domain/anchor/swingTrack';
import type { Fix } from '../../domain/location/fix';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { selectArmedWatch } from './anchorSelectors';
import { raiseAlarm, silenceAlarm } from './anchorSlice';
import { updateSwing } from './liveAnchorSlice';

/** Drives the state machine until the returned function is called. */
export function startMonitoring(
  store: AppStore,
  { locationTracker, watchRuntime }: Services,
): () => void {
  const { getMonotonicMs } = watchRuntime;
  const getAlarmCause = () => selectArmedWatch(store.getState())?.alarmCause ?? null;
  const classifyNextFix = createFixClassifier();
  let monitor = createMonitor(getAlarmCause(), getMonotonicMs());

  function updateMonitor(nextMonitor: AnchorMonitor): void {
    monitor = nextMonitor;
    const { alarmCause } = monitor;
    if (alarmCause && alarmCause !== getAlarmCause()) store.dispatch(raiseAlarm(alarmCause));
  }

  function handleFix(fix: Fix): void {
    const watch = selectArmedWatch(store.getState());
    if (!watch) return;
    const nowMs = getMonotonicMs();
    const fixClass = classifyNextFix(watch, fix, nowMs);
    updateMonitor(applyFix(monitor, fixClass, nowMs));
    if (fixClass === 'jumped') store.dispatch(updateSwing({ isJumped: true }));
    if (fixClass === 'jumped' || fixClass === 'weak') return;
    store.trustedAnchorFix.set(fix);
    const { swing } = store.getState().liveAnchor;
    const track = extendTrack(swing.track, watch, fix);
    if (swing.isJumped || track !== swing.track)
      store.dispatch(updateSwing({ isJumped: false, track }));
  }

  store.dispatch(updateSwing({ track: store.getState().anchor.track }));
  const unsubscribe = locationTracker.subscribe({ onFix: handleFix });
  // Only a tick can detect that no fix arrives at all.
  const removeTickListener = watchRuntime.addTickListener(() =>
    updateMonitor(evaluateMonitor(monitor, getMonotonicMs())),
  );
  const stopListening = store.startListening({
    actionCreator: silenceAlarm,
    effect: () => updateMonitor(silenceMonitor(monitor, getMonotonicMs())),
  });
  const { fix: latestFix } = locationTracker.getSnapshot();
  if (latestFix && isCurrentFix(latestFix, Date.now())) handleFix(latestFix);

  return () => {
    unsubscribe();
    removeTickListener();
    stopListening();
    store.trustedAnchorFix.set(null);
  };
}
