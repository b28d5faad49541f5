/** Measured from the start of playback; `endMs` is exclusive. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}
