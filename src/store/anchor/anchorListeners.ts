import type { AppLifecycle } from '../../services/lifecycle/AppLifecycle';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import type { RootState } from '../rootReducer';
import { ALARM_NOTIFICATION_ID } from './anchorNotifications';
import { selectAlarmKind, selectArmedWatch } from './anchorSelectors';
import { silenceAlarm } from './anchorSlice';
import { startAlarmOutput } from './startAlarmOutput';
import { startBackgroundExecution } from './startBackgroundExecution';
import { startMonitoring } from './startMonitoring';
import { reportMonitoringGap, startWatchdog } from './startWatchdog';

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

export function startAnchorListeners(store: AppStore, services: Services): void {
  services.notifications.addEventListener(async ({ type, id }) => {
    if (type !== 'action' || id !== ALARM_NOTIFICATION_ID) return;
    store.dispatch(silenceAlarm());
    // The notification can outlive the process that showed it.
    await services.notifications.cancelNotification(id);
  });

  // A background launch gets no fixes. Resuming there would only withdraw the "stopped" notification.
  runOnceInForeground(services.lifecycle, () => {
    reportMonitoringGap(store);
    runWhileSelected(store, selectAlarmKind, kind => startAlarmOutput(store, services, kind));
    for (const startTask of [startWatchdog, startMonitoring, startBackgroundExecution]) {
      runWhileSelected(store, selectWatchId, () => startTask(store, services));
    }
  });
}
