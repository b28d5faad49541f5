import { installNativeModules } from '../support/nativeModules';

const NOTIFICATION = {
  id: 'sample',
  channel: 'alarm',
  channelName: 'Anchor alarm',
  title: 'Anchor watch has stopped',
  body: 'Open Rubban.',
  routeName: 'AnchorWatch',
};

function loadAndroidRuntime() {
  const native = installNativeModules('android');
  const runtime = require('../../src/services/alarm/deviceWatchRuntime').createDeviceWatchRuntime();
  const onEnd = jest.fn();
  runtime.addServiceEndListener(onEnd);
  return { ...native, runtime, onEnd };
}

test('a service that is refused the foreground rejects, and does not count as ended', async () => {
  const { runtime, onEnd, WatchService } = loadAndroidRuntime();
  WatchService.canStart = false;
  await expect(runtime.startService(NOTIFICATION)).rejects.toThrow('startForeground failed');
  expect(onEnd).not.toHaveBeenCalled();
});

test('a service that never reports its state times out', async () => {
  const { runtime, WatchService } = loadAndroidRuntime();
  WatchService.startService = async () => {};
  const rejection = expect(runtime.startService(NOTIFICATION)).rejects.toThrow('Timeout');
  await jest.advanceTimersByTimeAsync(10_000);
  await rejection;
});

test('the late end of a stopped service does not end the next one', async () => {
  const { runtime, onEnd, WatchService } = loadAndroidRuntime();
  const startService = jest.spyOn(WatchService, 'startService');
  await runtime.startService(NOTIFICATION);
  runtime.stopService();
  await runtime.startService(NOTIFICATION);
  WatchService.onServiceState.emit({ runId: startService.mock.calls[0][0], isRunning: false });
  expect(onEnd).not.toHaveBeenCalled();
});

test('a stop during a start leaves no service', async () => {
  const { runtime, WatchService } = loadAndroidRuntime();
  const start = runtime.startService(NOTIFICATION);
  runtime.stopService();
  await start;
  expect(WatchService.isRunning).toBe(false);
});

test('the watchdog uses the channel on the alarm stream', async () => {
  const { runtime, AlarmControl, WatchService } = loadAndroidRuntime();
  await runtime.scheduleWatchdog(NOTIFICATION, 1000);
  const { channelId } = WatchService.watchdog;
  expect(AlarmControl.createAlarmChannel).toHaveBeenCalledWith(channelId, 'Anchor alarm');
});

test('cancelling the watchdog does not overtake its scheduling', async () => {
  const { runtime, WatchService } = loadAndroidRuntime();
  await Promise.all([runtime.scheduleWatchdog(NOTIFICATION, 1000), runtime.cancelWatchdog()]);
  expect(WatchService.watchdog).toBeNull();
});

test('only the active restrictions are listed', async () => {
  const { runtime, AlarmControl } = loadAndroidRuntime();
  AlarmControl.getRestrictions.mockResolvedValue({ batterySaver: true, doNotDisturb: false });
  expect(await runtime.listRestrictions()).toEqual(['batterySaver']);
});
