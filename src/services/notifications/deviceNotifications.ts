import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { startForegroundService, stopForegroundService } from './deviceForegroundService';
import { CHANNEL_OPTIONS, prepareNotification } from './deviceNotificationContent';
import { addEventListener } from './deviceNotificationEvents';
import type { NotificationChannel, NotificationPermission, Notifications } from './Notifications';

const SERVICE_QUEUE_ID = 'foreground-service';

const queuesById = new Map<string, Promise<unknown>>();

/** Android does not tell a permission that was refused from one that was never requested. */
let hasRequestedPermission = false;

/** Notifee uses a thread pool, in which a cancellation could overtake the preceding call. */
async function enqueueOperation(id: string, operation: () => Promise<unknown>): Promise<void> {
  const result = (queuesById.get(id) ?? Promise.resolve()).then(operation, operation);
  queuesById.set(id, result);
  await result;
}

async function checkPermission(channel: NotificationChannel): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'denied';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return Platform.OS === 'android' && !hasRequestedPermission ? 'denied' : 'blocked';
  }
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_OPTIONS[channel].channel.id);
  return isChannelBlocked ? 'blocked' : 'granted';
}

export const deviceNotifications: Notifications = {
  checkPermission,
  async requestPermission() {
    await notifee.requestPermission();
    hasRequestedPermission = true;
  },
  isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
  openSettings(page) {
    if (Platform.OS !== 'android') return Linking.openSettings();
    return page === 'battery'
      ? notifee.openBatteryOptimizationSettings()
      : notifee.openNotificationSettings();
  },

  showNotification: notification =>
    enqueueOperation(notification.id, async () =>
      notifee.displayNotification(await prepareNotification(notification)),
    ),
  scheduleNotification: (notification, { timeMs, isDaily }) =>
    enqueueOperation(notification.id, async () =>
      notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: timeMs,
        repeatFrequency: isDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
        // Doze defers the default WorkManager, and the exact types need a permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }),
    ),
  listPendingIds: () => notifee.getTriggerNotificationIds(),
  dismissNotification: id => enqueueOperation(id, () => notifee.cancelDisplayedNotification(id)),
  cancelNotification: id => enqueueOperation(id, () => notifee.cancelNotification(id)),
  addEventListener,

  startForegroundService: notification =>
    enqueueOperation(SERVICE_QUEUE_ID, () => startForegroundService(notification)),
  stopForegroundService: () => enqueueOperation(SERVICE_QUEUE_ID, stopForegroundService),
};
