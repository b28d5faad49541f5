// Runs the real JavaScript of Notifee, with its validators, against a recording of its native calls.
import { installNativeModules } from '../support/nativeModules';

const NOTIFICATION = {
  id: 'sample',
  channel: 'alarm',
  channelName: 'Anchor alarm',
  title: 'Anchor dragging',
  body: 'Check your position.',
  routeName: 'AnchorWatch',
  actionLabel: 'Silence alarm',
};
const EVENT_TASK_KEY = 'app.notifee.notification-event';

function loadNotifications(platformName = 'android', initialNotification = null) {
  const {
    NotifeeApiModule: native,
    AlarmControl: alarmControl,
    WatchService: watchService,
  } = installNativeModules(platformName);
  const { AppRegistry } = require('react-native');
  native.getInitialNotification.mockResolvedValue(initialNotification);
  const taskProviders = {};
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((key, provider) => (taskProviders[key] = provider));

  const notifications =
    require('../../src/services/notifications/deviceNotifications').deviceNotifications;
  const listener = jest.fn();
  require('../../src/services/notifications/deviceNotificationEvents').registerNotificationHandlers(
    async () => notifications.addEventListener(listener),
  );
  const runTask = (key, data = {}) => taskProviders[key]()(data);
  return {
    ...require('@notifee/react-native'),
    notifications,
    native,
    alarmControl,
    watchService,
    listener,
    runTask,
  };
}

test('on Android, a scheduled alarm uses a channel on the alarm stream', async () => {
  const { notifications, native, alarmControl } = loadNotifications();
  const trigger = { timeMs: Date.now() + 1000, isDaily: false };
  await notifications.scheduleNotification(NOTIFICATION, trigger);
  const { android } = native.createTriggerNotification.mock.lastCall[0];
  expect(alarmControl.createAlarmChannel).toHaveBeenCalledWith(android.channelId, 'Anchor alarm');
  expect(android.category).toBe('alarm');
  expect(native.createChannel).not.toHaveBeenCalled();
});

test('on Android, only the body of the alarm opens the app', async () => {
  const { notifications, native } = loadNotifications();
  await notifications.showNotification(NOTIFICATION);
  const { android } = native.displayNotification.mock.lastCall[0];
  expect(android.pressAction.launchActivity).toBe('default');
  expect(android.actions[0].pressAction.launchActivity).toBeUndefined();
});

test('on iOS, the alarm is time-sensitive and has its action category', async () => {
  const { notifications, native } = loadNotifications('ios');
  await notifications.showNotification(NOTIFICATION);
  expect(native.displayNotification.mock.lastCall[0].ios).toMatchObject({
    categoryId: native.setNotificationCategories.mock.lastCall[0][0].id,
    interruptionLevel: 'timeSensitive',
    sound: 'default',
  });
});

test('a daily trigger uses an inexact alarm that passes Doze', async () => {
  const { notifications, native, AlarmType, RepeatFrequency } = loadNotifications();
  const trigger = { timeMs: Date.now() + 1000, isDaily: true };
  await notifications.scheduleNotification({ ...NOTIFICATION, channel: 'forecast' }, trigger);
  expect(native.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a cancellation does not overtake the scheduling before it', async () => {
  const { notifications, native } = loadNotifications();
  await Promise.all([
    notifications.scheduleNotification(NOTIFICATION, { timeMs: Date.now() + 1000, isDaily: false }),
    notifications.cancelNotification(NOTIFICATION.id),
  ]);
  expect(native.cancelAllNotificationsWithIds.mock.invocationCallOrder[0]).toBeGreaterThan(
    native.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

test('on Android, the alarm does not make Notifee take its screen wake locks', async () => {
  const { notifications, native } = loadNotifications();
  await notifications.showNotification(NOTIFICATION);
  expect(native.displayNotification.mock.lastCall[0].android.lightUpScreen).toBe(false);
});

test('a press on a notification of the watch service reports its route', async () => {
  const { listener, watchService } = loadNotifications();
  watchService.onNotificationPress.emit('AnchorWatch');
  await jest.advanceTimersByTimeAsync(0);
  expect(listener.mock.lastCall[0]).toMatchObject({ type: 'press', routeName: 'AnchorWatch' });
});

test('a background event reaches a listener that is added after it', async () => {
  const { listener, runTask, EventType } = loadNotifications();
  const notification = { id: 'sample', data: { routeName: 'AnchorWatch' } };
  await runTask(EVENT_TASK_KEY, { type: EventType.ACTION_PRESS, detail: { notification } });
  expect(listener).toHaveBeenCalledWith({ type: 'action', id: 'sample', routeName: 'AnchorWatch' });
});

test('the notification that launched the app is reported as a press', async () => {
  const notification = { id: 'sample', data: { routeName: 'AnchorWatch' } };
  const { listener } = loadNotifications('android', { notification });
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenCalledWith({ type: 'press', id: 'sample', routeName: 'AnchorWatch' });
});

test('on Android, a refused request turns denied into blocked', async () => {
  const { notifications, native, AuthorizationStatus } = loadNotifications();
  native.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  expect(await notifications.checkPermission('alarm')).toBe('denied');
  await notifications.requestPermission();
  expect(await notifications.checkPermission('alarm')).toBe('blocked');
});

test('a disabled channel is blocked although the app is authorised', async () => {
  const { notifications, native, AuthorizationStatus } = loadNotifications();
  native.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  native.isChannelBlocked.mockResolvedValue(true);
  expect(await notifications.checkPermission('alarm')).toBe('blocked');
});
