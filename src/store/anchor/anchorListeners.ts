import type { AppLifecycle } from '../../services/lifecycle/AppLifecycle';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import type { RootState } from '../rootReducer';
import { ALARM_NOTIFICATION_ID } from './anchorNotifications';
import { selectAlarmKind, selectArmedWatch, selectIsCheckRunning } from './anchorSelectors';
import { silenceAlarm } from './anchorSlice';
import { startAlarmOutput } from './startAlarmOutput';
import { startBackgroundExecution } from './startBackgroundExecution';
import { startMonitoring } from './startMonitoring';
import { startPhoneCheck } from './startPhoneCheck';
import { startWatchdog } from './startWatchdog';

/** Runs a task while the selected key is not null, and restarts it when the key changes. */
function runWhileSelected<Key>(
  store: AppStore,
  selectKey: (state: RootState) => Key | null,
  startTask: (key: Key) => () => void,
): void {
  let currentKey: Key | null = null;
  let stopTask: (() => void) | undefined;

  function updateTask(): void {
    const key = selectKey(store.getState());
    if (key === currentKey) return;
    currentKey = key;
    stopTask?.();
    stopTask = key === null ? undefined : startTask(key);
  }

  store.subscribe(updateTask);
  updateTask();
}

function runOnceInForeground(lifecycle: AppLifecycle, callback: () => void): void {
  if (lifecycle.isInForeground()) return callback();
  const removeListener = lifecycle.addForegroundListener(() => {
    removeListener();
    callback();
  });
}

function selectWatchId(state: RootState): string | null {
  return selectArmedWatch(state)?.id ?? null;
}

function selectCheckKey(state: RootState): string | null {
  return selectIsCheckRunning(state) ? 'check' : null;
}

function selectExecutionKey(state: RootState): string | null {
  return selectWatchId(state) ?? selectCheckKey(state);
}

export function startAnchorListeners(store: AppStore, services: Services): void {
  services.notifications.addEventListener(async ({ type, id }) => {
    if (type !== 'action' || id !== ALARM_NOTIFICATION_ID) return;
    store.dispatch(silenceAlarm());
    // The notification can outlive the process that showed it.
    await services.notifications.cancelNotification(id);
  });

  // A background launch gets no fixes. Resuming there would only withdraw the "stopped" notification.
  runOnceInForeground(services.lifecycle, () => {
    const wasCheckKilled = store.getState().anchor.checkReport?.problems.includes('killed');
    if (wasCheckKilled) void services.watchRuntime.cancelWatchdog();
    runWhileSelected(store, selectAlarmKind, kind => startAlarmOutput(store, services, kind));
    // In this order, a check cancels its watchdog before a new watch schedules one, and the stored
    // track is restored before the first heartbeat stores it.
    runWhileSelected(store, selectCheckKey, () => startPhoneCheck(store, services));
    runWhileSelected(store, selectWatchId, () => startMonitoring(store, services));
    runWhileSelected(store, selectWatchId, () => startWatchdog(store, services));
    runWhileSelected(store, selectExecutionKey, () => startBackgroundExecution(store, services));
  });
}
