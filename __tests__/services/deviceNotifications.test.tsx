// Runs the real JavaScript of Notifee, with its validators, against a recording of its native calls.
const NOTIFICATION = {
  id: 'sample',
  channel: 'alarm',
  channelName: 'Anchor alarm',
  title: 'Anchor dragging',
  body: 'Check your position.',
  routeName: 'AnchorWatch',
  actionLabel: 'Silence alarm',
};
const NATIVE_METHOD_NAMES = [
  'addListener',
  'cancelAllNotificationsWithIds',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getInitialNotification',
  'getNotificationSettings',
  'isChannelBlocked',
  'removeListeners',
  'requestPermission',
  'setNotificationCategories',
  'stopForegroundService',
];
const SERVICE_TASK_KEY = 'app.notifee.foreground-service-headless-task';
const EVENT_TASK_KEY = 'app.notifee.notification-event';

function loadNotifications(platformName = 'android', initialNotification = null) {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = require('react-native');
  const native = Object.fromEntries(
    NATIVE_METHOD_NAMES.map(name => [name, jest.fn(async () => ({}))]),
  );
  native.getInitialNotification.mockResolvedValue(initialNotification);
  const taskProviders = {};
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((key, provider) => (taskProviders[key] = provider));
  Platform.OS = platformName;
  NativeModules.NotifeeApiModule = native;
  const alarmControl = { createAlarmChannel: jest.fn(async () => {}) };
  NativeModules.AlarmControl = alarmControl;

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

test('the task of the location service runs until the service is stopped', async () => {
  const { notifications, native, runTask, AndroidForegroundServiceType } = loadNotifications();
  const onTaskEnd = jest.fn();
  const start = notifications.startForegroundService({ ...NOTIFICATION, channel: 'status' });
  await jest.advanceTimersByTimeAsync(500);
  runTask(SERVICE_TASK_KEY).then(onTaskEnd);
  await start;
  expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
  });
  expect(onTaskEnd).not.toHaveBeenCalled();
  await notifications.stopForegroundService();
  expect(onTaskEnd).toHaveBeenCalled();
});

test('a service whose task never runs rejects', async () => {
  const { notifications } = loadNotifications();
  const rejection = expect(notifications.startForegroundService(NOTIFICATION)).rejects.toThrow(
    'Timeout',
  );
  await jest.advanceTimersByTimeAsync(10_000);
  await rejection;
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
