/** The anchor alarm's looping sound and vibration. */
export interface Alarm {
  /** While armed, the platform stays able to run timers and start audio with the screen off. */
  setArmed(isArmed: boolean): void;
  /** Returns the volume at which the alarm would play, from 0 to 1. Rejects if it cannot load. */
  checkVolume(): Promise<number>;
  /**
   * Vibrates once and starts the sound, unless it is playing. Call it every second, because the
   * system can stop the sound. Rejects if the sound does not play.
   */
  ensureSounding(): Promise<void>;
  stopSounding(): void;
}
