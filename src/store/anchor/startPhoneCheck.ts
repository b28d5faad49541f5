import { isUsableFix } from '../../domain/anchor/anchorWatch';
import {
  CHECK_DURATION_MS,
  evaluateRecording,
  type CheckRecording,
} from '../../domain/anchor/phoneCheck';
import type { Fix } from '../../domain/location/fix';
import { SECOND_MS } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { buildAnchorNotification } from './anchorNotifications';
import { addCheckProblem, saveCheckReport, silenceAlarm } from './anchorSlice';
import { setCheckStage } from './liveAnchorSlice';
import { reportOutcome } from './reportOutcome';

/** By this time after locking, a running app has sounded its alarm. */
const CHECK_TIMEOUT_MS = CHECK_DURATION_MS + 15 * SECOND_MS;

interface Lock {
  startMs: number;
  recording: CheckRecording;
}

/** Records what arrives while the phone is locked, then sounds. Returns a function that cancels it. */
export function startPhoneCheck(
  store: AppStore,
  { lifecycle, locationTracker, watchRuntime }: Services,
): () => void {
  const previousReport = store.getState().anchor.checkReport;
  const getFaults = () => store.getState().liveAnchor.faults;
  const isSounding = () => store.getState().liveAnchor.checkStage === 'sounding';
  const getElapsedMs = ({ startMs }: Lock) => watchRuntime.getMonotonicMs() - startMs;
  let lock: Lock | null = null;

  function startRecording(): void {
    const hasServiceFailed = getFaults().service;
    const recording = { usableFixTimesMs: [], weakFixCount: 0, tickTimesMs: [], hasServiceFailed };
    lock = { startMs: watchRuntime.getMonotonicMs(), recording };
    // This report and this notification remain only if the app is killed.
    store.dispatch(saveCheckReport({ timeMs: Date.now(), fixes: null, problems: ['killed'] }));
    const notification = buildAnchorNotification(store.getState(), 'checkStopped');
    const scheduling = watchRuntime.scheduleWatchdog(notification, CHECK_TIMEOUT_MS);
    store.dispatch(reportOutcome('notification', scheduling));
  }

  function finishRecording({ recording }: Lock, durationMs: number): void {
    lock = null;
    void watchRuntime.cancelWatchdog();
    const result = evaluateRecording(recording, durationMs);
    store.dispatch(saveCheckReport({ ...result, timeMs: Date.now() }));
  }

  function discardRecording(): void {
    lock = null;
    void watchRuntime.cancelWatchdog();
    store.dispatch(saveCheckReport(previousReport));
  }

  function handleUnlock(endedLock: Lock): void {
    const durationMs = getElapsedMs(endedLock);
    if (durationMs >= CHECK_TIMEOUT_MS) {
      finishRecording(endedLock, durationMs);
      store.dispatch(setCheckStage(null));
    } else {
      discardRecording();
      store.dispatch(setCheckStage('interrupted'));
    }
  }

  function handleLifecycleChange(): void {
    if (lock && lifecycle.isVisible()) handleUnlock(lock);
    else if (!lock && !lifecycle.isVisible() && !isSounding()) startRecording();
  }

  function handleFix(fix: Fix): void {
    if (!lock) return;
    if (isUsableFix(fix)) lock.recording.usableFixTimesMs.push(getElapsedMs(lock));
    else lock.recording.weakFixCount++;
  }

  function handleTick(): void {
    // A sound that fails while locked can play after unlocking, which clears the fault.
    if (isSounding() && getFaults().sound) store.dispatch(addCheckProblem('sound'));
    if (!lock) return;
    const elapsedMs = getElapsedMs(lock);
    lock.recording.tickTimesMs.push(elapsedMs);
    lock.recording.hasServiceFailed ||= getFaults().service;
    if (elapsedMs < CHECK_DURATION_MS) return;
    finishRecording(lock, elapsedMs);
    store.dispatch(setCheckStage('sounding'));
  }

  function handleSilence(): void {
    if (isSounding()) store.dispatch(setCheckStage(null));
  }

  const removers = [
    lifecycle.addChangeListener(handleLifecycleChange),
    locationTracker.subscribe({ onFix: handleFix }),
    watchRuntime.addTickListener(handleTick),
    store.startListening({ actionCreator: silenceAlarm, effect: handleSilence }),
  ];

  return () => {
    for (const removeListener of removers) removeListener();
    if (lock) discardRecording();
  };
}
