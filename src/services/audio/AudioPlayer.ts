export interface AudioClip {
  /** Plays from the start, and calls `onEnd` unless the clip is released first. */
  play(onEnd: () => void): void;
  /** Stops playback and frees the clip. */
  release(): void;
}

export interface AudioPlayer {
  /** Loads the result of `require('./file.wav')`. Rejects if it cannot be decoded. */
  loadAsset(assetId: number): Promise<AudioClip>;
}
