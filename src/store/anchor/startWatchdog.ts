import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { buildAnchorNotification } from './anchorNotifications';
import { raiseInterruptionAlarm, recordHeartbeat, recordMonitoringGap } from './anchorSlice';
import { reportOutcome } from './reportOutcome';

const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const WATCHDOG_TIMEOUT_MS = 1.5 * MINUTE_MS;

/**
 * Keeps postponing the "stopped" notification, which the system therefore delivers only if the app
 * is killed, suspended or left without its service. Returns a function that cancels it.
 */
export function startWatchdog(store: AppStore, { lifecycle, watchRuntime }: Services): () => void {
  let lastHeartbeat = { monotonicMs: watchRuntime.getMonotonicMs(), wallMs: Date.now() };
  let wasInterrupted = false;

  function sendHeartbeat(): void {
    const state = store.getState();
    lastHeartbeat = { monotonicMs: watchRuntime.getMonotonicMs(), wallMs: Date.now() };
    store.dispatch(recordHeartbeat({ timeMs: Date.now(), track: state.liveAnchor.swing.track }));
    const notification = buildAnchorNotification(state, 'stopped');
    const scheduling = watchRuntime.scheduleWatchdog(notification, WATCHDOG_TIMEOUT_MS);
    store.dispatch(reportOutcome('notification', scheduling));
  }

  function handleTick(): void {
    if (store.getState().liveAnchor.faults.service && !lifecycle.isInForeground()) {
      wasInterrupted = true;
      return;
    }
    const elapsedMs = watchRuntime.getMonotonicMs() - lastHeartbeat.monotonicMs;
    const wasSuspended = elapsedMs >= WATCHDOG_TIMEOUT_MS;
    // Delivering "stopped" resumes a frozen Android process, whose heartbeat then withdraws it.
    if (wasSuspended && !lifecycle.isInForeground()) store.dispatch(raiseInterruptionAlarm());
    const hasGap = wasInterrupted || wasSuspended;
    wasInterrupted = false;
    if (hasGap) store.dispatch(recordMonitoringGap(Date.now()));
    // The stored heartbeat and the iOS notifications are on the wall clock.
    const hasClockChanged = Math.abs(Date.now() - lastHeartbeat.wallMs - elapsedMs) > SECOND_MS;
    if (hasGap || hasClockChanged || elapsedMs >= HEARTBEAT_INTERVAL_MS) sendHeartbeat();
  }

  // A new watch has a current heartbeat, so any other was loaded from storage.
  const heartbeatAgeMs = Date.now() - (store.getState().anchor.watch?.lastHeartbeatAtMs ?? 0);
  if (Math.abs(heartbeatAgeMs) > SECOND_MS) store.dispatch(recordMonitoringGap(Date.now()));
  const removeTickListener = watchRuntime.addTickListener(handleTick);
  sendHeartbeat();

  return () => {
    removeTickListener();
    void watchRuntime.cancelWatchdog();
  };
}
