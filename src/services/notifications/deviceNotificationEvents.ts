import notifee, { EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import { nativeWatchService } from '../../native/NativeWatchServiceAndroid';
import type { NotificationEvent, NotificationListener } from './Notifications';

const EVENT_TYPES: Partial<Record<EventType, NotificationEvent['type']>> = {
  [EventType.DELIVERED]: 'delivery',
  [EventType.PRESS]: 'press',
  [EventType.ACTION_PRESS]: 'action',
};

const listeners: NotificationListener[] = [];

export function addEventListener(listener: NotificationListener): void {
  listeners.push(listener);
}

/**
 * The entry file calls this, because Android delivers events without mounting the app. Each event
 * waits for `ensureListeners`.
 */
export function registerNotificationHandlers(ensureListeners: () => Promise<unknown>): void {
  async function emitEvent(event: NotificationEvent) {
    await ensureListeners();
    await Promise.all(listeners.map(listener => listener(event)));
  }

  async function handleEvent({ type: nativeType, detail: { notification } }: Event) {
    const type = EVENT_TYPES[nativeType];
    if (!type || !notification?.id) return;
    await emitEvent({ type, id: notification.id, routeName: String(notification.data?.routeName) });
  }

  nativeWatchService?.onNotificationPress(routeName =>
    emitEvent({ type: 'press', id: 'watch-service', routeName }),
  );
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS queues the press that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(detail => detail && handleEvent({ type: EventType.PRESS, detail }));
  }
}
