import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { buildAnchorNotification, STOPPED_NOTIFICATION_ID } from './anchorNotifications';
import { selectArmedWatch } from './anchorSelectors';
import { recordHeartbeat } from './anchorSlice';
import { setMonitoringGap } from './liveAnchorSlice';
import { reportOutcome } from './reportOutcome';

const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const WATCHDOG_TIMEOUT_MS = 1.5 * MINUTE_MS;

/** Reports the time since the last heartbeat of an armed watch as unmonitored. */
export function reportMonitoringGap(store: AppStore): void {
  const watch = selectArmedWatch(store.getState());
  if (!watch) return;
  store.dispatch(setMonitoringGap({ startMs: watch.lastHeartbeatAtMs, endMs: Date.now() }));
}

/**
 * Keeps postponing the "stopped" notification, which the system therefore delivers only if the app
 * is killed or suspended. Returns a function that cancels it.
 */
export function startWatchdog(store: AppStore, { notifications }: Services): () => void {
  let previousHeartbeatMs = performance.now();

  async function postponeNotification(): Promise<void> {
    await notifications.scheduleNotification(buildAnchorNotification(store.getState(), 'stopped'), {
      timeMs: Date.now() + WATCHDOG_TIMEOUT_MS,
      isDaily: false,
    });
    await notifications.dismissNotification(STOPPED_NOTIFICATION_ID);
  }

  function sendHeartbeat(): void {
    if (performance.now() - previousHeartbeatMs > WATCHDOG_TIMEOUT_MS) reportMonitoringGap(store);
    previousHeartbeatMs = performance.now();
    store.dispatch(recordHeartbeat(Date.now()));
    store.dispatch(reportOutcome('notification', postponeNotification()));
  }

  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  sendHeartbeat();

  return () => {
    clearInterval(timer);
    void notifications.cancelNotification(STOPPED_NOTIFICATION_ID);
  };
}
