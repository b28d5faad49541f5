import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Keeps the processor, and so JavaScript timers, running while the screen is off. */
  setWakeLockHeld(isHeld: boolean): void;
  /** Returns the volume of the alarm stream, from 0 to 1. */
  getAlarmVolume(): Promise<number>;
}

export const nativeAlarmControl =
  Platform.OS === 'android' ? TurboModuleRegistry.getEnforcing<Spec>('AlarmControl') : null;
