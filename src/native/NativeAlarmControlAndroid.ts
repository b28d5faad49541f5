import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';

/** Each field is true while that setting could stop or mute the watch. */
type Restrictions = {
  backgroundRestriction: boolean;
  batteryOptimization: boolean;
  batterySaver: boolean;
  doNotDisturb: boolean;
};

export interface Spec extends TurboModule {
  /** Keeps the processor running while the screen is off. */
  setWakeLockHeld(isHeld: boolean): void;
  /** Returns the volume of the alarm stream, from 0 to 1. */
  getAlarmVolume(): Promise<number>;
  getRestrictions(): Promise<Restrictions>;
  /** Vibrates with alarm usage. Battery Saver suppresses React Native's `Vibration`, which has none. */
  playVibration(durationMs: number): void;
  /** Creates a notification channel on the alarm stream, which silent mode does not mute. */
  createAlarmChannel(channelId: string, channelName: string): Promise<void>;
}

export const nativeAlarmControl =
  Platform.OS === 'android' ? TurboModuleRegistry.getEnforcing<Spec>('AlarmControl') : null;
