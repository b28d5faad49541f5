import { DAY_MS } from '../../src/domain/time';
import type {
  AppNotification,
  NotificationEvent,
  NotificationListener,
  NotificationPermission,
  Notifications,
  NotificationTrigger,
} from '../../src/services/notifications/Notifications';

type PendingNotification = AppNotification & NotificationTrigger;

interface FakeNotificationsState {
  permission: NotificationPermission;
  /** The user's answer to the system's prompt. */
  promptAnswer: NotificationPermission;
  shown: Map<string, AppNotification>;
  pending: Map<string, PendingNotification>;
}

interface FakeNotifications extends Notifications {
  /** What the system holds, which outlives the app. */
  state: FakeNotificationsState;
  /** Delivers a pending notification, whatever its time. Nothing else delivers one. */
  deliverNotification(id: string): Promise<void>;
  /** Presses a shown notification or its action button. */
  pressNotification(id: string, type?: 'press' | 'action'): Promise<void>;
}

function getNotification<Value>(notificationsById: Map<string, Value>, id: string): Value {
  const notification = notificationsById.get(id);
  if (!notification) throw new Error(`No notification has id "${id}"`);
  return notification;
}

export function createFakeNotifications(
  initialState: Partial<FakeNotificationsState> = {},
): FakeNotifications {
  const listeners: NotificationListener[] = [];
  const state: FakeNotificationsState = {
    permission: 'granted',
    promptAnswer: 'granted',
    shown: new Map(),
    pending: new Map(),
    ...initialState,
  };

  async function emitEvent(type: NotificationEvent['type'], { id, routeName }: AppNotification) {
    await Promise.all(listeners.map(listener => listener({ type, id, routeName })));
  }

  async function showNotification(notification: AppNotification) {
    if (state.permission === 'granted') state.shown.set(notification.id, notification);
    await emitEvent('delivery', notification);
  }

  return {
    canDeliverLate: true,
    checkPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'denied') state.permission = state.promptAnswer;
    },
    async openSettings() {},
    showNotification,
    async scheduleNotification(notification, trigger) {
      if (trigger.timeMs <= Date.now()) throw new Error(`timeMs ${trigger.timeMs} is in the past`);
      state.pending.set(notification.id, { ...notification, ...trigger });
    },
    listPendingIds: async () => [...state.pending.keys()],
    async dismissNotification(id) {
      state.shown.delete(id);
    },
    async cancelNotification(id) {
      state.shown.delete(id);
      state.pending.delete(id);
    },
    addEventListener: listener => listeners.push(listener),

    state,
    deliverNotification(id) {
      const notification = getNotification(state.pending, id);
      if (notification.isDaily) notification.timeMs += DAY_MS;
      else state.pending.delete(id);
      return showNotification(notification);
    },
    pressNotification(id, type = 'press') {
      const notification = getNotification(state.shown, id);
      if (type === 'press') state.shown.delete(id);
      return emitEvent(type, notification);
    },
  };
}
