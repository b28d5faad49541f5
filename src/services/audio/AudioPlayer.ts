export interface AudioClip {
  /** Plays from the start. Calls `onEnd` once the sound stops, also if the system pauses it. */
  play(onEnd: (isSuccessful: boolean) => void): void;
  /** Stops playback and frees the clip. */
  release(): void;
}

/** Each method rejects if the audio cannot be loaded. */
export interface AudioPlayer {
  /** Loads the result of `require('./file.wav')`. */
  loadAsset(assetId: number): Promise<AudioClip>;
  loadWav(wavBytes: Uint8Array<ArrayBuffer>): Promise<AudioClip>;
}
