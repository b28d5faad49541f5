import { nativeAlarmControl } from '../../native/NativeAlarmControlAndroid';
import { nativeWatchService } from '../../native/NativeWatchServiceAndroid';
import { createAndroidWatchRuntime } from './deviceWatchRuntimeAndroid';
import { iosWatchRuntime } from './deviceWatchRuntimeIos';
import type { WatchRuntime } from './WatchRuntime';

export function createDeviceWatchRuntime(): WatchRuntime {
  return nativeWatchService && nativeAlarmControl
    ? createAndroidWatchRuntime(nativeWatchService, nativeAlarmControl)
    : iosWatchRuntime;
}
