// Runs the real JavaScript of react-native-sound against a stand-in for its native module.
import { installNativeModules } from '../support/nativeModules';

jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/documents' },
  FileSystem: { exists: async () => false, writeFile: jest.fn(async () => {}) },
}));

function loadAlarm(platformName = 'ios') {
  const { RNSound: native, AlarmControl: alarmControl } = installNativeModules(platformName);
  const { Vibration } = require('react-native');
  const { writeFile } = require('react-native-file-access').FileSystem;
  const { playingKeys } = native;
  native.prepare.mockImplementation((_uri, _key, _options, onLoad) => {
    const error = writeFile.mock.calls.length > 0 ? null : { message: 'resource not found' };
    void Promise.resolve(error).then(onLoad);
  });
  const alarm = require('../../src/services/alarm/deviceAlarm').createDeviceAlarm({
    logError: jest.fn(),
  });
  return { alarm, alarmControl, native, playingKeys, Vibration };
}

test('on Android, it loops on the alarm stream', async () => {
  const { alarm, native, playingKeys } = loadAlarm('android');
  await alarm.ensureSounding();
  expect(native.setCategory).toHaveBeenLastCalledWith('Alarm', true);
  expect(native.setLooping).toHaveBeenCalledWith(...playingKeys, true);
});

test('on Android, it holds the wake lock only while armed', () => {
  const { alarm, alarmControl } = loadAlarm('android');
  alarm.setArmed(true);
  alarm.setArmed(false);
  expect(alarmControl.setWakeLockHeld.mock.calls).toEqual([[true], [false]]);
});

test('on Android, each call vibrates with alarm usage', async () => {
  const { alarm, alarmControl } = loadAlarm('android');
  await alarm.ensureSounding();
  await alarm.ensureSounding();
  expect(alarmControl.playVibration).toHaveBeenCalledTimes(2);
});

test('on Android, its volume is that of the alarm stream', async () => {
  expect(await loadAlarm('android').alarm.checkVolume()).toBe(0.8);
});

test('on iOS, arming activates the audio session', () => {
  const { alarm, native } = loadAlarm();
  alarm.setArmed(true);
  expect(native.setActive).toHaveBeenCalledWith(true);
});

test('on iOS, it loops in the mixable playback category', async () => {
  const { alarm, native, playingKeys } = loadAlarm();
  await alarm.ensureSounding();
  expect(native.setCategory).toHaveBeenLastCalledWith('Playback', true);
  expect(native.setNumberOfLoops).toHaveBeenCalledWith(...playingKeys, -1);
});

test('on iOS, its volume is the output volume', async () => {
  expect(await loadAlarm().alarm.checkVolume()).toBe(0.75);
});

test('a player that was paused without an event is restarted', async () => {
  const { alarm, playingKeys } = loadAlarm();
  await alarm.ensureSounding();
  playingKeys.clear();
  await alarm.ensureSounding();
  expect(playingKeys.size).toBe(1);
});

test('a player that does not start rejects, and the phone still vibrates', async () => {
  const { alarm, native, Vibration } = loadAlarm();
  native.play.mockImplementation(() => {});
  await expect(alarm.ensureSounding()).rejects.toThrow('Alarm playback failed');
  expect(Vibration.vibrate).toHaveBeenCalled();
});

test('a load that never completes times out, and the next call succeeds', async () => {
  const { alarm, native, playingKeys } = loadAlarm();
  native.prepare.mockImplementationOnce(() => {});
  const rejection = expect(alarm.ensureSounding()).rejects.toThrow('Timeout');
  await jest.advanceTimersByTimeAsync(5000);
  await rejection;
  await alarm.ensureSounding();
  expect(playingKeys.size).toBe(1);
});

test('stopping during the load plays nothing', async () => {
  const { alarm, native } = loadAlarm();
  const start = alarm.ensureSounding();
  alarm.stopSounding();
  await start;
  expect(native.play).not.toHaveBeenCalled();
});
