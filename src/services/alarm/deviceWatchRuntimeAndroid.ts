import { AppRegistry, Linking } from 'react-native';
import { SECOND_MS } from '../../domain/time';
import type { Spec as AlarmControlSpec } from '../../native/NativeAlarmControlAndroid';
import type {
  NotificationContent,
  Spec as WatchServiceSpec,
} from '../../native/NativeWatchServiceAndroid';
import { applyTimeout } from '../applyTimeout';
import { registerChannel } from '../notifications/deviceNotificationContent';
import { enqueueOperation } from '../notifications/enqueueOperation';
import type { AppNotification } from '../notifications/Notifications';
import { addTickListener, getMonotonicMs } from './deviceTicks';
import { RESTRICTIONS, type WatchRuntime } from './WatchRuntime';

/** Started and finished by WatchService.kt. */
const HEADLESS_TASK_KEY = 'WatchService';
const START_TIMEOUT_MS = 10 * SECOND_MS;
const WATCHDOG_QUEUE_ID = 'watchdog';
const SETTINGS_ACTIONS = {
  batteryOptimization: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  batterySaver: 'android.settings.BATTERY_SAVER_SETTINGS',
  doNotDisturb: 'android.settings.ZEN_MODE_PRIORITY_SETTINGS',
};

async function prepareContent(notification: AppNotification): Promise<NotificationContent> {
  const { title, body, routeName } = notification;
  return { channelId: await registerChannel(notification), title, body, routeName };
}

export function createAndroidWatchRuntime(
  watchService: WatchServiceSpec,
  alarmControl: AlarmControlSpec,
): WatchRuntime {
  const endListeners = new Set<() => void>();
  const startResolvers: ((isRunning: boolean) => void)[] = [];
  /** Each stop increments it, so that the late events of a stopped service are ignored. */
  let currentRunId = 1;
  let isServiceRunning = false;

  // While this task is pending, React Native keeps its timers running in the background.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}));

  watchService.onServiceState(({ runId, isRunning }) => {
    if (runId !== currentRunId) return;
    const hasEnded = isServiceRunning && !isRunning;
    isServiceRunning = isRunning;
    for (const resolve of startResolvers.splice(0)) resolve(isRunning);
    if (hasEnded) endListeners.forEach(listener => listener());
  });

  return {
    addTickListener,
    getMonotonicMs,

    async startService(notification) {
      const runId = currentRunId;
      const content = await prepareContent(notification);
      if (runId !== currentRunId) return;
      const statePromise = new Promise<boolean>(resolve => startResolvers.push(resolve));
      await watchService.startService(runId, content);
      const isRunning = await applyTimeout(statePromise, START_TIMEOUT_MS);
      if (!isRunning && runId === currentRunId) throw new Error('startForeground failed');
    },
    stopService() {
      currentRunId++;
      isServiceRunning = false;
      for (const resolve of startResolvers.splice(0)) resolve(false);
      watchService.stopService();
    },
    addServiceEndListener(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },

    scheduleWatchdog: (notification, timeoutMs) =>
      enqueueOperation(WATCHDOG_QUEUE_ID, async () =>
        watchService.scheduleWatchdog(await prepareContent(notification), timeoutMs),
      ),
    cancelWatchdog: () =>
      enqueueOperation(WATCHDOG_QUEUE_ID, async () => watchService.cancelWatchdog()),

    async listRestrictions() {
      const isActiveByRestriction = await alarmControl.getRestrictions();
      return RESTRICTIONS.filter(restriction => isActiveByRestriction[restriction]);
    },
    openSettings: restriction =>
      restriction === 'backgroundRestriction'
        ? Linking.openSettings()
        : Linking.sendIntent(SETTINGS_ACTIONS[restriction]),
  };
}
