import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { nativeAlarmControl } from '../../native/NativeAlarmControlAndroid';
import type { AppNotification, NotificationChannel } from './Notifications';

interface ChannelOptions extends Pick<Notification, 'android' | 'ios'> {
  /** Android fixes a channel's behaviour at its creation, so a change needs a new id. */
  channel: Omit<AndroidChannel, 'name'>;
}

export const CHANNEL_OPTIONS: Record<NotificationChannel, ChannelOptions> = {
  alarm: {
    channel: { id: 'alarm-v1' },
    // Never set lightUpScreen: Notifee does not release the wake locks that it takes.
    android: { category: AndroidCategory.ALARM, loopSound: true },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  },
  status: {
    channel: { id: 'status-v1', importance: AndroidImportance.LOW, vibration: false },
  },
  forecast: {
    channel: { id: 'forecast-v1', importance: AndroidImportance.DEFAULT, sound: 'default' },
    ios: { sound: 'default' },
  },
  study: {
    channel: { id: 'study-v1', importance: AndroidImportance.DEFAULT, sound: 'default' },
    ios: { sound: 'default' },
  },
};

const ACTION_ID = 'action';

/** Registers the Android channel of `notification`, and returns its id. */
export async function registerChannel(notification: AppNotification): Promise<string> {
  const { channel } = CHANNEL_OPTIONS[notification.channel];
  // Notifee's channels always use the notification stream, which silent mode mutes.
  if (notification.channel === 'alarm') {
    await nativeAlarmControl?.createAlarmChannel(channel.id, notification.channelName);
  } else {
    await notifee.createChannel({ ...channel, name: notification.channelName });
  }
  return channel.id;
}

/** Registers the Android channel and the iOS category of a notification, and converts it. */
export async function prepareNotification(notification: AppNotification): Promise<Notification> {
  const { id, title, body, routeName, actionLabel, iosSoundFileName: sound } = notification;
  const { android, ios } = CHANNEL_OPTIONS[notification.channel];
  const channelId = await registerChannel(notification);
  if (actionLabel) {
    // This replaces all categories, which is sufficient while only the alarm has an action.
    const actions = [{ id: ACTION_ID, title: actionLabel }];
    await notifee.setNotificationCategories([{ id, actions }]);
  }
  return {
    id,
    title,
    body,
    data: { routeName },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
      // Without a style, Android truncates the body even when it is expanded.
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Only this id makes a press open the app.
      pressAction: { id: 'default' },
      ...(actionLabel && { actions: [{ title: actionLabel, pressAction: { id: ACTION_ID } }] }),
      ...android,
    },
    ios: { ...(actionLabel && { categoryId: id }), ...ios, ...(sound && { sound }) },
  };
}
