/** `alarm` is urgent and insistent, `status` is silent, and the others are ordinary alerts. */
export type NotificationChannel = 'alarm' | 'status' | 'forecast' | 'study';

/** `denied` can be requested. Only the system's settings can change `blocked`. */
export type NotificationPermission = 'granted' | 'denied' | 'blocked';

export interface AppNotification {
  /** Showing or scheduling an id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  /** The translated name of the channel in Android's settings. */
  channelName: string;
  title: string;
  body: string;
  /** The route that a press opens: `StudyHome`, or one of the Tools tab. */
  routeName: string;
  /** The label of a button that reports an `action` event without opening the app. */
  actionLabel?: string;
  /** A file in the iOS bundle that replaces the default sound. */
  iosSoundFileName?: string;
}

export interface NotificationTrigger {
  /** Must be in the future. Android can deliver late. */
  timeMs: number;
  /** Android repeats every 24 hours. iOS repeats at the local time of day and ignores the date. */
  isDaily: boolean;
}

export interface NotificationEvent {
  /** iOS reports the `delivery` of a scheduled notification only in the foreground. */
  type: 'delivery' | 'press' | 'action';
  id: string;
  routeName: string;
}

/** In the background, Android keeps the app running until the result settles, for at most 60 s. */
export type NotificationListener = (event: NotificationEvent) => Promise<void> | void;

/** Local notifications. Operations on one id take effect in the order of the calls. */
export interface Notifications {
  /** True on Android, whose triggers are inexact. It reports each delivery, even to a closed app. */
  canDeliverLate: boolean;
  checkPermission(channel: NotificationChannel): Promise<NotificationPermission>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;

  showNotification(notification: AppNotification): Promise<void>;
  scheduleNotification(notification: AppNotification, trigger: NotificationTrigger): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Removes the shown notification and keeps the pending one. */
  dismissNotification(id: string): Promise<void>;
  /** Removes both the shown and the pending notification. */
  cancelNotification(id: string): Promise<void>;
  /** A listener that is added as the store opens also receives the event that launched the app. */
  addEventListener(listener: NotificationListener): void;
}
