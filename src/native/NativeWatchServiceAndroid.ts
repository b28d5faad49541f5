import { Platform, TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NotificationContent = {
  channelId: string;
  title: string;
  body: string;
  routeName: string;
};

type ServiceState = { runId: number; isRunning: boolean };

export interface Spec extends TurboModule {
  /** Resolves once the start is requested. `onServiceState` reports the result with `runId`. */
  startService(runId: number, content: NotificationContent): Promise<void>;
  stopService(): void;
  /** Posts `content` after `timeoutMs`, a reboot or an update, without JavaScript. */
  scheduleWatchdog(content: NotificationContent, timeoutMs: number): Promise<void>;
  cancelWatchdog(): void;
  readonly onServiceState: CodegenTypes.EventEmitter<ServiceState>;
  /** Reports the `routeName` of a pressed notification, if the activity already existed. */
  readonly onNotificationPress: CodegenTypes.EventEmitter<string>;
}

export const nativeWatchService =
  Platform.OS === 'android' ? TurboModuleRegistry.getEnforcing<Spec>('WatchService') : null;
