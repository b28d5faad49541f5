import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * A repeating timer on a monotonic clock. React Native's timers compare wall-clock dates on iOS, and
 * stop in the background on Android unless a headless task is running.
 */
export interface Spec extends TurboModule {
  startTicks(intervalMs: number): void;
  stopTicks(): void;
  /** Unlike `performance.now`, this clock keeps running while the processor sleeps. */
  getMonotonicMs(): number;
  readonly onTick: CodegenTypes.EventEmitter<void>;
}

export const nativeTicker = TurboModuleRegistry.getEnforcing<Spec>('Ticker');
