import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { SECOND_MS } from '../../domain/time';
import { applyTimeout } from '../applyTimeout';
import { prepareNotification } from './deviceNotificationContent';
import type { AppNotification } from './Notifications';

const START_TIMEOUT_MS = 10 * SECOND_MS;

let confirmStart: (() => void) | undefined;
let finishTask: (() => void) | undefined;

/** While this headless task is pending, React Native keeps timers running in the background. */
export function runForegroundTask(): Promise<void> {
  return new Promise(resolve => {
    finishTask = resolve;
    confirmStart?.();
  });
}

export async function startForegroundService(notification: AppNotification): Promise<void> {
  if (Platform.OS !== 'android') return;
  const content = await prepareNotification(notification);
  await notifee.displayNotification({
    ...content,
    android: {
      ...content.android,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    },
  });
  // That call only sends an intent. The task runs once the service has really started.
  if (finishTask) return;
  await applyTimeout(new Promise<void>(resolve => (confirmStart = resolve)), START_TIMEOUT_MS);
}

export async function stopForegroundService(): Promise<void> {
  finishTask?.();
  finishTask = undefined;
  await notifee.stopForegroundService();
}
