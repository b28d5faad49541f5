import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { CHANNEL_OPTIONS, prepareNotification } from './deviceNotificationContent';
import { addEventListener } from './deviceNotificationEvents';
import { enqueueOperation } from './enqueueOperation';
import type { NotificationChannel, NotificationPermission, Notifications } from './Notifications';

/** Android does not tell a permission that was refused from one that was never requested. */
let hasRequestedPermission = false;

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
  canDeliverLate: Platform.OS === 'android',
  checkPermission,
  async requestPermission() {
    await notifee.requestPermission();
    hasRequestedPermission = true;
  },
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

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
};
