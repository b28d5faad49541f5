import type { AudioClip } from './AudioPlayer';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'failed';

let stopLatestPlayback: (() => void) | undefined;

/**
 * Stops the clip that this function last started, and no other, then loads and plays a new one.
 * Returns an idempotent function that stops the new clip, even while it is loading.
 */
export function startExclusivePlayback(
  loadClip: () => Promise<AudioClip>,
  onStatusChange: (status: PlaybackStatus) => void,
): () => void {
  let clip: AudioClip | undefined;
  let isFinished = false;

  function finishPlayback(status: 'idle' | 'failed') {
    if (isFinished) return;
    isFinished = true;
    clip?.release();
    onStatusChange(status);
  }

  async function loadAndPlayClip() {
    clip = await loadClip();
    if (isFinished) return clip.release();
    onStatusChange('playing');
    clip.play(isSuccessful => finishPlayback(isSuccessful ? 'idle' : 'failed'));
  }

  stopLatestPlayback?.();
  stopLatestPlayback = () => finishPlayback('idle');
  onStatusChange('loading');
  loadAndPlayClip().catch(() => finishPlayback('failed'));
  return stopLatestPlayback;
}
