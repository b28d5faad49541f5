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
  onError: (error: unknown) => void,
): () => void {
  let clip: AudioClip | undefined;
  let isFinished = false;

  function finishPlayback(status: 'idle' | 'failed') {
    if (isFinished) return;
    isFinished = true;
    clip?.release();
    onStatusChange(status);
  }

  function failPlayback(error: unknown) {
    onError(error);
    finishPlayback('failed');
  }

  async function loadAndPlayClip() {
    clip = await loadClip();
    if (isFinished) return clip.release();
    onStatusChange('playing');
    clip.play(isSuccessful =>
      isSuccessful ? finishPlayback('idle') : failPlayback(new Error('Playback failed')),
    );
  }

  stopLatestPlayback?.();
  stopLatestPlayback = () => finishPlayback('idle');
  onStatusChange('loading');
  loadAndPlayClip().catch(failPlayback);
  return stopLatestPlayback;
}
